import { DriverScreen } from './DriverScreen';
import { FleetScreen } from './FleetScreen';
import { VehicleScreen } from './VehicleScreen';

export const fleetScreens = {
  Driver: DriverScreen,
  Fleet: FleetScreen,
  Vehicle: VehicleScreen,
};
