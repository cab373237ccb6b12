import { AppointmentScreen } from './AppointmentScreen';
import { AppointmentsScreen } from './AppointmentsScreen';
import { BookAppointmentScreen } from './BookAppointmentScreen';
import { FaceScreen } from './FaceScreen';
import { GateCheckScreen } from './GateCheckScreen';
import { GateLogScreen } from './GateLogScreen';
import { WalkInScreen } from './WalkInScreen';

export const gateScreens = {
  Appointment: AppointmentScreen,
  Appointments: AppointmentsScreen,
  BookAppointment: BookAppointmentScreen,
  Face: FaceScreen,
  GateCheck: GateCheckScreen,
  GateLog: GateLogScreen,
  WalkIn: WalkInScreen,
};
