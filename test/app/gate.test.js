import { classifyArrival } from '../../src/lib/gate';

const SLOT_START = '2026-06-15T10:00:00+05:30';

test.each([
  [-7201, 'early'],
  [-7200, 'onTime'],
  [7200, 'onTime'],
  [7201, 'late'],
])('a truck %i seconds from its slot is %s', (seconds, expected) => {
  expect(classifyArrival({ slotStart: SLOT_START }, Date.parse(SLOT_START) + seconds * 1000)).toBe(expected);
});
