import fc from 'fast-check';
import { formatAmount, formatMoney, MAX_PAISE, parseAmount } from '../../src/lib/money';

test.each([
  ['40000', 4_000_000],
  ['40,000', 4_000_000],
  ['₹ 40,000.50', 4_000_050],
  ['Rs. 1,86,400/-', 18_640_000],
  ['४०,०००', 4_000_000],
  ['0.5', 50],
])('%s is read as %d paise', (text, paise) => {
  expect(parseAmount(text)).toBe(paise);
});

test.each(['', 'forty', '-5', '40,50', '1.234', '1e5'])('"%s" is not an amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('money is grouped the Indian way', () => {
  expect([18_640_000, 99_900, 3_000_000_005].map(formatMoney)).toEqual([
    '₹1,86,400',
    '₹999',
    '₹3,00,00,000.05',
  ]);
});

test('a formatted amount parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PAISE }),
      (paise) => parseAmount(formatAmount(paise)) === paise,
    ),
    { seed: 1 },
  );
});
