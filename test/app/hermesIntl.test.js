import { i18next } from '../../src/i18n';
import { formatDayAndTime } from '../../src/lib/dates';
import { formatMoney } from '../../src/lib/money';

// Hermes has no Intl.PluralRules, and its other Intl classes depend on the phone's own data.
beforeAll(() => jest.replaceProperty(globalThis, 'Intl', {}));

test('plurals need no Intl', () => {
  expect([0, 1, 2].map((count) => i18next.t('wallet.tripCount', { count }))).toEqual([
    '0 trips',
    '1 trip',
    '2 trips',
  ]);
});

test('money needs no Intl', () => {
  expect(formatMoney(18_640_000)).toBe('₹1,86,400');
});

test('India’s time needs no Intl', () => {
  expect(formatDayAndTime('2020-03-31T19:00:00.123456Z')).toBe('1 Apr 2020, 12:30\u00a0am');
});
