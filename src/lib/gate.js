import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatTime } from './dates';
import { formatContainerKind } from './yard';

/** @typedef {import('../api/generated/client').Appointment} Appointment */

const ARRIVAL_TOLERANCE_HOURS = 2;

/** @param {Appointment} appointment */
function getArrivalWindow({ slotStart }) {
  const start = dayjs(slotStart);
  return {
    opensAt: start.subtract(ARRIVAL_TOLERANCE_HOURS, 'hour'),
    closesAt: start.add(ARRIVAL_TOLERANCE_HOURS, 'hour'),
  };
}

/** The `from` and `to` of a message about the arrival window. */
export function formatArrivalWindow(appointment) {
  const { opensAt, closesAt } = getArrivalWindow(appointment);
  return { from: formatTime(opensAt), to: formatTime(closesAt) };
}

/** `early`, `late`, or `onTime` within the window, whose ends count. The server has the last word. */
export function classifyArrival(appointment, now) {
  const { opensAt, closesAt } = getArrivalWindow(appointment);
  if (opensAt.isAfter(now)) return 'early';
  return closesAt.isBefore(now) ? 'late' : 'onTime';
}

/** @param {Appointment} appointment */
export function isInside({ status, departedAt }) {
  return status === 'admitted' && !departedAt;
}

/**
 * The passage that the gate can check next, or null. A drop leaves with nothing to check.
 * @param {Appointment} appointment
 */
export function findNextDirection(appointment) {
  if (isInside(appointment)) return appointment.appointmentType === 'pickup' ? 'exit' : null;
  return ['admitted', 'cancelled'].includes(appointment.status) ? null : 'entry';
}

/**
 * `Dropping 40 ft dry`, `Picking up` or `Picking up an empty`.
 * @param {Appointment} appointment
 */
export function describePurpose({ container, containerNo }) {
  if (container) return i18next.t('appointment.dropping', { kind: formatContainerKind(container) });
  return i18next.t(containerNo ? 'appointment.pickingUp' : 'appointment.pickingUpEmpty');
}
