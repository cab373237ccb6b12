import i18next from 'i18next';
import { formatArrivalWindow } from '../../lib/gate';
import { TYPED_FIELDS } from './useGateReadings';

/** @typedef {import('../../api/generated/client').GateCheck} GateCheck */

const REASONS_BY_CHECK = {
  arrival: ['roadJam', 'breakdown', 'heldAtTerminal'],
  face: ['licenceSeen'],
  plate: ['truckChanged'],
  container: ['containerChanged'],
  appointment: ['customerConfirmed'],
};

/** @param {GateCheck} check */
function listReasonKeys({ kind, outcome }) {
  return kind in TYPED_FIELDS && outcome === 'not_checked' ? ['numbersSeen'] : REASONS_BY_CHECK[kind];
}

/**
 * The usual reasons for letting a truck through despite `failedChecks`.
 * @param {GateCheck[]} failedChecks
 */
export function listOverrideReasons(failedChecks) {
  return [...new Set(failedChecks.flatMap(listReasonKeys))].map((key) =>
    i18next.t(`override.reasons.${key}`),
  );
}

function describeCause(appointment, failedKinds) {
  if (failedKinds.includes('arrival')) return i18next.t('override.window', formatArrivalWindow(appointment));
  if (!failedKinds.includes('appointment')) return i18next.t('override.checks');
  return i18next.t(appointment.orgId ? 'override.lapsed' : 'override.walkIn');
}

/**
 * Why a reason is needed, and what allowing a different container would record.
 * @param {import('../../api/generated/client').Appointment} appointment
 * @param {GateCheck[]} failedChecks
 */
export function describeOverride(appointment, failedChecks) {
  const isOtherContainer = failedChecks.some(
    ({ kind, outcome }) => kind === 'container' && outcome === 'mismatch',
  );
  return [
    describeCause(
      appointment,
      failedChecks.map(({ kind }) => kind),
    ),
    i18next.t('override.prompt'),
    isOtherContainer && i18next.t('override.otherContainer'),
  ]
    .filter(Boolean)
    .join(' ');
}
