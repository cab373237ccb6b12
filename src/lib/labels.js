import i18next from 'i18next';
import { formatNumber } from './money';

/** @param {import('../api/generated/client').City} city */
export function getCityName(city) {
  return (i18next.language === 'hi' && city.nameHi) || city.name;
}

export function formatLane({ origin, destination }) {
  return `${getCityName(origin)} → ${getCityName(destination)}`;
}

/** `40 ft dry`, or `2 × 40 ft dry` with a count. */
export function formatEquipment({ containerSize, containerType, isHighCube }, count) {
  const size = i18next.t(isHighCube ? 'units.feetHighCube' : 'units.feet', { size: containerSize });
  const equipment = `${size} ${i18next.t(`containerType.${containerType}`).toLowerCase()}`;
  return count ? `${count} × ${equipment}` : equipment;
}

export function formatDistance(km) {
  return i18next.t('units.km', { distance: formatNumber(km) });
}
