import { i18next } from '../../src/i18n';
import { describeAlert } from '../../src/lib/alerts';

const PARAMS = { origin: 'Nhava Sheva', originHi: 'न्हावा शेवा', destination: 'Vapi', destinationHi: null };

test.each([
  ['en', 'Nhava Sheva → Vapi'],
  ['hi', 'न्हावा शेवा → Vapi'],
])('an alert in %s names its lane as %s', async (language, expected) => {
  await i18next.changeLanguage(language);
  expect(describeAlert({ kind: 'load_matched', params: { ...PARAMS, amount: 100, price: 100 } })).toContain(
    expected,
  );
});
