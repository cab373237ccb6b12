import { DriverTripScreen } from './DriverTripScreen';
import { PodCaptureScreen } from './PodCaptureScreen';

export const driverScreens = {
  DriverTrip: DriverTripScreen,
  PodCapture: PodCaptureScreen,
};
