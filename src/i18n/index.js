import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatDay, formatDayAndTime } from '../lib/dates';
import { formatMoney, formatNumber } from '../lib/money';
import { catalogues } from './catalogues';

/** Each language in its own script. */
export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  interpolation: { escapeValue: false },
});

for (const area of catalogues) {
  for (const [language, messages] of Object.entries(area)) {
    i18next.addResourceBundle(language, 'translation', messages, true);
  }
}

// Used in a message as `{{amount, money}}`.
const FORMATTERS = { money: formatMoney, grouped: formatNumber, day: formatDay, daytime: formatDayAndTime };
for (const [name, format] of Object.entries(FORMATTERS)) {
  i18next.services.formatter.add(name, (value) => format(value));
}

export { i18next };
