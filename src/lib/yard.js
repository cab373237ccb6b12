import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatEquipment } from './labels';
import { hasAnyRole } from './roles';

export const EXAMINATIONS = ['none', 'pending', 'done'];

export function canPlanYard(user) {
  return hasAnyRole(user, 'yard_operator');
}

export function canOperateGate(user) {
  return hasAnyRole(user, 'gate_operator');
}

/** @param {import('../api/generated/client').YardSlot} slot */
export function formatSlot({ block, row, bay, tier }) {
  return i18next.t('yard.slot', { block, row, bay, tier });
}

/** `40 ft dry`, for a container or its details. */
export function formatContainerKind({ size, type }) {
  return formatEquipment({ containerSize: size, containerType: type });
}

export function toPercent(part, whole) {
  return whole > 0 ? Math.round((part / whole) * 100) : 0;
}

/** Whole days in the yard, up to now for a container that has not left. */
export function countDwellDays({ gateInAt, gateOutAt }) {
  return dayjs(gateOutAt ?? undefined).diff(gateInAt, 'day');
}

/** `6 days`, for a container's time in the yard. */
export function formatStay(container) {
  const count = countDwellDays(container);
  return count === 0 ? i18next.t('container.underADay') : i18next.t('dates.days', { count });
}

export function formatDwell(days) {
  return i18next.t('yard.dwellDays', { days: days.toFixed(1) });
}

/** `9 am`, for an hour from 0 to 24. */
export function formatHour(hour) {
  return dayjs('2000-01-01').hour(hour).locale(i18next.language).format('h a');
}

export function formatOpeningHours({ openingHour, closingHour }) {
  if (openingHour === closingHour % 24) return i18next.t('yard.alwaysOpen');
  return `${formatHour(openingHour)} – ${formatHour(closingHour)}`;
}

/**
 * Why the slot is suggested, in a sentence or two.
 * @param {import('../api/generated/client').SlotSuggestion} suggestion
 */
export function describeSuggestion({ lineFit, lacksReeferPlug, reason, rehandleRisk, tier }) {
  return [
    i18next.t(`suggestion.${lineFit}`),
    lacksReeferPlug && i18next.t('suggestion.noPlug'),
    i18next.t(`suggestion.${reason}`, { count: tier - 1, percent: toPercent(rehandleRisk, 1) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * The error code of what keeps a container from leaving, or null.
 * @param {import('../api/generated/client').Container} container
 */
export function findReleaseObstacle({ holdReason, examination, blockerCount }) {
  if (holdReason) return 'container_on_hold';
  if (examination === 'pending') return 'examination_pending';
  return blockerCount > 0 ? 'container_blocked' : null;
}
