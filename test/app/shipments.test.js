import fc from 'fast-check';
import '../../src/i18n';
import {
  buildTimeline,
  compactReference,
  describeUrgency,
  describeVoyage,
  toLoadDraft,
} from '../../src/lib/shipments';
import { describeArrival } from '../../src/screens/shipments/arrival';

const NOW = new Date('2026-06-15T04:30:00Z');

function buildEvent(code, locationCode, day, classifier = 'actual') {
  const localTime = `2026-06-${day}T04:30:00`;
  return {
    code,
    carrierCode: code,
    classifier,
    locationCode,
    mode: 'vessel',
    localTime,
    occurredAt: `${localTime}Z`,
  };
}

test.each([
  [{ eta: '2026-06-19T19:00:00Z' }, '2 days late'],
  [{ lastFreeDay: '2026-06-15' }, 'Last free day'],
  [{ lastFreeDay: '2026-06-14' }, 'Free days over'],
  [{ lastFreeDay: '2026-06-14', stage: 'returned' }, 'Returned'],
])('the tag of %j reads %s', (overrides, expected) => {
  const eta = '2026-06-18T04:30:00Z';
  expect(describeUrgency({ stage: 'at_sea', eta, firstEta: eta, ...overrides }, NOW).label).toBe(expected);
});

test('the vessel is drawn between the port that it left and the next', () => {
  const events = [
    buildEvent('DEPA', 'CNSHA', '01'),
    buildEvent('DEPA', 'SGSIN', '10'),
    buildEvent('ARRI', 'INNSA', '20', 'estimated'),
  ];
  expect(describeVoyage(events, NOW.getTime())).toEqual({
    ports: ['CNSHA', 'SGSIN', 'INNSA'],
    fraction: 0.75,
  });
});

test('sea and land events share one order, and an unknown code keeps its text', () => {
  const unknown = { ...buildEvent(null, 'INNSA', '14'), carrierCode: 'ZZ', description: 'Held for survey' };
  const gateIn = {
    source: 'yard',
    kind: 'gate_in',
    place: 'CFS',
    city: { name: 'Uran' },
    occurredAt: '2026-06-13T00:00:00Z',
  };
  const tracking = {
    events: [buildEvent('DISC', 'INNSA', '12'), unknown],
    landEvents: [gateIn],
    ports: {},
    containers: [],
  };
  expect(buildTimeline(tracking).map(({ title }) => title)).toEqual([
    'Discharged',
    'Entered the yard',
    'Held for survey',
  ]);
});

test.each([
  ['2026-06-18T04:30:00Z', '2026-06-19'],
  ['2026-06-10T04:30:00Z', '2026-06-16'],
  [null, '2026-06-16'],
])('a trailer for the ETA %s is booked for %s', (eta, expected) => {
  expect(toLoadDraft({ containers: [{ eta }] }, NOW).pickupDate).toBe(expected);
});

test('an ETA with no port still reads as a sentence', () => {
  const shipment = { stage: 'at_sea', eta: '2020-06-18T04:30:00Z', dischargeCity: null, dischargePort: null };
  expect(describeArrival(shipment)).toBe('Due at the port: 18 Jun 2020');
});

test('a reference typed with any case and separators is the same reference', () => {
  const characters = fc.array(
    fc.tuple(fc.stringMatching(/^[A-Z0-9]$/), fc.constantFrom('', ' ', '-', '.', '/')),
  );
  fc.assert(
    fc.property(characters, (pairs) => {
      const typed = pairs.flat().join('').toLowerCase();
      expect(compactReference(typed)).toBe(pairs.map(([character]) => character).join(''));
    }),
    { seed: 1 },
  );
});
