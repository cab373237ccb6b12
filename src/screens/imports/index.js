import { ImportLoadsScreen, ImportStockScreen, ImportVehiclesScreen } from './ImportScreens';

export const importScreens = {
  ImportLoads: ImportLoadsScreen,
  ImportStock: ImportStockScreen,
  ImportVehicles: ImportVehiclesScreen,
};
