import { AssignTruckScreen } from './AssignTruckScreen';
import { PodScreen } from './PodScreen';
import { TripDocumentsScreen } from './TripDocumentsScreen';
import { TripScreen } from './TripScreen';

export const tripScreens = {
  AssignTruck: AssignTruckScreen,
  Pod: PodScreen,
  Trip: TripScreen,
  TripDocuments: TripDocumentsScreen,
};
