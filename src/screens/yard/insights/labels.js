import i18next from 'i18next';

/** `3–6 days` for a band that starts at `minDays` and ends before `maxDays`. */
export function formatAgeingBand({ minDays, maxDays }) {
  return maxDays
    ? i18next.t('insights.dayRange', { first: minDays, last: maxDays - 1 })
    : i18next.t('insights.daysOrMore', { first: minDays });
}
