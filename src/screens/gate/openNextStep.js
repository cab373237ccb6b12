import { findNextDirection } from '../../lib/gate';

/** Opens the check that the truck needs next, or else its appointment. */
export function openNextStep(navigation, appointment, plateScanId) {
  const direction = findNextDirection(appointment);
  if (direction) navigation.navigate('GateCheck', { appointmentId: appointment.id, direction, plateScanId });
  else navigation.navigate('Appointment', { appointmentId: appointment.id });
}
