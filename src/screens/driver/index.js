import { DriverTripScreen } from './DriverTripScreen';
import { OutboxScreen } from './OutboxScreen';
import { PodCaptureScreen } from './PodCaptureScreen';

export const driverScreens = {
  DriverTrip: DriverTripScreen,
  Outbox: OutboxScreen,
  PodCapture: PodCaptureScreen,
};
