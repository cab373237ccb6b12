import { AssignTruckScreen } from './AssignTruckScreen';
import { LiveMapScreen } from './LiveMapScreen';
import { PodScreen } from './PodScreen';
import { TripDocumentsScreen } from './TripDocumentsScreen';
import { TripScreen } from './TripScreen';

export const tripScreens = {
  AssignTruck: AssignTruckScreen,
  LiveMap: LiveMapScreen,
  Pod: PodScreen,
  Trip: TripScreen,
  TripDocuments: TripDocumentsScreen,
};
