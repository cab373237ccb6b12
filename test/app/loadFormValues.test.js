import fc from 'fast-check';
import { toFormValues, toLoadInput } from '../../src/screens/loads/loadFormValues';
import { buildLoad } from '../support/records';

// The server withdraws a load's bids when an edit changes any term but the price.
test('saving an untouched edit form sends the load’s own terms', () => {
  const termsArbitrary = fc.record({
    targetPrice: fc.integer({ min: 1, max: 10_000_000_000 }),
    haltingRate: fc.nat(10_000_000),
    weightT: fc.integer({ min: 1, max: 1000 }).map((tenths) => tenths / 10),
    advancePercent: fc.nat(100),
    count: fc.integer({ min: 1, max: 100 }),
    broadcast: fc.boolean(),
    isHighCube: fc.boolean(),
  });
  fc.assert(
    fc.property(termsArbitrary, (terms) => {
      expect(toLoadInput(toFormValues(buildLoad(terms)))).toMatchObject(terms);
    }),
    { seed: 1 },
  );
});

test('a repost leaves out the bill of lading and the empty-return date', () => {
  const load = buildLoad({ shipmentReference: 'MAEU260455120', emptyReturnDate: '2099-01-08' });
  expect(toLoadInput(toFormValues(load, { isRepost: true }))).toMatchObject({
    shipmentReference: undefined,
    emptyReturnDate: null,
  });
});
