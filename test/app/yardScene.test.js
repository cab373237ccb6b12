import fc from 'fast-check';
import { i18next } from '../../src/i18n';
import { buildColoring, COLOR_MODES } from '../../src/screens/yard/map/colorModes';
import { buildScene, findAtPoint } from '../../src/screens/yard/map/scene';

/** A block of `bayCount` bays whose stacks have `heights`, row by row. */
function buildMap(heights, bayCount, maxTier = 5) {
  const containers = heights.flatMap((height, index) =>
    Array.from({ length: Math.min(height, maxTier) }, (_, tierIndex) => ({
      id: `${index}-${tierIndex}`,
      row: Math.floor(index / bayCount) + 1,
      bay: (index % bayCount) + 1,
      tier: tierIndex + 1,
      shippingLine: `Line ${index}`,
      examination: 'none',
      gateInAt: new Date(Date.now() - index * 5 * 86_400_000).toISOString(),
    })),
  );
  return { block: { rowCount: heights.length / bayCount, bayCount, maxTier, containerSize: 40 }, containers };
}

const getColor = () => 'blue';
const findCentre = (polygon) =>
  [0, 1].map((axis) => polygon.reduce((sum, point) => sum + point[axis], 0) / polygon.length);

test.each([0, 1, 2, 3])('a tap on a roof finds its container after %i quarter turns', (quarterTurns) => {
  const scene = buildScene(buildMap(Array(12).fill(3), 4), { quarterTurns, getColor });
  const roofs = scene.stacks.map(({ boxes }) => boxes.at(-1));
  expect(roofs.map(({ top }) => findAtPoint(scene, findCentre(top)).container)).toEqual(
    roofs.map((box) => box.container),
  );
});

test('a slice by bay uncovers a container that the next bay hides', () => {
  const map = buildMap([1, 5, 0, 5], 2);
  const findAtFirstEnd = (slice) => {
    const scene = buildScene(map, { slice, getColor });
    return findAtPoint(scene, findCentre(scene.stacks[0].boxes[0].rightFace)).container.id;
  };
  expect(findAtFirstEnd({})).not.toBe('0-0');
  expect(findAtFirstEnd({ bay: 1 })).toBe('0-0');
});

test('a tap on bare ground finds the empty stack', () => {
  const scene = buildScene(buildMap([0, 0], 2), { getColor });
  expect(findAtPoint(scene, findCentre(scene.stacks[1].ground))).toEqual({ row: 1, bay: 2 });
});

test('every container has a legend colour in every mode', () => {
  const heights = fc.array(fc.nat(5), { minLength: 9, maxLength: 9 });
  const property = fc.property(
    heights,
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom(...COLOR_MODES),
    (values, maxTier, mode) => {
      const map = buildMap(values, 3, maxTier);
      const coloring = buildColoring(i18next.t, mode, map);
      return map.containers.every((container) =>
        coloring.legend.some(({ color }) => color === coloring.getColor(container)),
      );
    },
  );
  fc.assert(property, { seed: 6346 });
});
