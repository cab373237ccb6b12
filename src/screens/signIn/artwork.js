import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const [LENGTH, WIDTH, HEIGHT, GAP] = [58, 24, 25, 4];
const RIB_COUNT = 9;

/** Each stack is its bay, its row, and its containers' colours from the ground up. Far stacks come first. */
const STACKS = [
  [0, 0, ['inkRaised', 'inverseSecondary', 'inkRaised']],
  [1, 0, ['brand', 'inkRaised']],
  [0, 1, ['inkRaised', 'brand']],
  [2, 0, ['inverseSecondary', 'inkRaised']],
  [1, 1, ['accent', 'border']],
  [0, 2, ['inkRaised']],
  [2, 1, ['brand']],
  [1, 2, ['inkRaised']],
];

export function BrandMark() {
  return (
    <Svg width={30} height={30} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={colors.brand} />
      <Path d="M24 26h17v17h18V26h17v48H59V57H41v17H24z" fill={colors.ink} />
    </Svg>
  );
}

function Container({ bay, row, tier, color }) {
  const project = ([along, across, up]) => {
    const [x, y] = [bay * (LENGTH + GAP) + along * LENGTH, row * (WIDTH + GAP) + across * WIDTH];
    return `${(x - y) * 0.866} ${(x + y) / 2 - (tier + up) * HEIGHT}`;
  };
  const buildPath = (...corners) => `M${corners.map(project).join('L')}Z`;
  const top = buildPath([0, 0, 1], [1, 0, 1], [1, 1, 1], [0, 1, 1]);
  const side = buildPath([0, 1, 0], [1, 1, 0], [1, 1, 1], [0, 1, 1]);
  const end = buildPath([1, 0, 0], [1, 1, 0], [1, 1, 1], [1, 0, 1]);
  const ribs = Array.from({ length: RIB_COUNT }, (_, index) => (index + 1) / (RIB_COUNT + 1)).map((along) =>
    buildPath([along, 1, 0.12], [along, 1, 0.88]),
  );
  return (
    <G>
      {[top, side, end].map((face) => (
        <Path key={face} d={face} fill={colors[color]} />
      ))}
      <Path d={top} fill={colors.surface} opacity={0.25} />
      <Path d={end} fill={colors.ink} opacity={0.3} />
      <Path d={ribs.join('')} stroke={colors.ink} strokeWidth={0.7} opacity={0.3} />
    </G>
  );
}

export function ContainerStacks({ height }) {
  return (
    <Svg width="100%" height={height} viewBox="-75 -78 238 200" aria-hidden>
      {STACKS.flatMap(([bay, row, stack]) =>
        stack.map((color, tier) => (
          <Container key={`${bay}-${row}-${tier}`} bay={bay} row={row} tier={tier} color={color} />
        )),
      )}
    </Svg>
  );
}
