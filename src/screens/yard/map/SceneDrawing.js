import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useTextStyle } from '../../../components/Text';
import { colors } from '../../../theme';

/** In a large block, labels and dashes shrink with the stacks and do not overlap them. */
const MAX_MARK_UNIT = 1.4;

const serializeDrawing = ({ stack: { fills, lines, isCovering } }) =>
  [fills, lines, Boolean(isCovering)].join();

/** Memoized by its paths, so that a new highlight draws only the stacks that it changes. */
const StackDrawing = memo(
  function StackDrawing({ stack: { fills, light, shade, lines, isCovering } }) {
    return (
      <G opacity={isCovering ? 0.15 : 1}>
        {fills.map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
        <Path d={light} fill={colors.surface} fillOpacity={0.28} />
        <Path d={shade} fill={colors.ink} fillOpacity={0.3} />
        {lines ? (
          <Path d={lines} fill="none" stroke={colors.ink} strokeOpacity={0.28} strokeWidth={0.7} />
        ) : null}
      </G>
    );
  },
  (previous, next) => serializeDrawing(previous) === serializeDrawing(next),
);

/** `unit` is the scene length of one point on screen before any zoom. Gestures move it without drawing it again. */
export const SceneDrawing = memo(function SceneDrawing({ scene, width, height, unit }) {
  const { t } = useTranslation();
  const { fontFamily } = useTextStyle({ weight: 'medium' });
  const { bounds } = scene;
  const markUnit = Math.min(unit, MAX_MARK_UNIT);
  const highlight = scene.stacks.find((stack) => stack.highlight)?.highlight.path;
  return (
    <Svg width={width} height={height} viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}>
      <Path d={scene.ground} fill={colors.inset} stroke={colors.inputBorder} strokeWidth={0.7} />
      {scene.axisLabels.map(({ axis, number, point: [x, y] }) => (
        <SvgText
          key={axis + number}
          x={x}
          y={y + 4 * markUnit}
          fontFamily={fontFamily}
          fontSize={10 * markUnit}
          fill={colors.secondary}
          textAnchor="middle"
        >
          {t(`map.axis.${axis}`, { number })}
        </SvgText>
      ))}
      {scene.stacks.map((stack) => (
        <Fragment key={`${stack.row}-${stack.bay}`}>
          {stack.boxes.length > 0 && <StackDrawing stack={stack} />}
          {stack.highlight && <Path d={stack.highlight.path} fill={colors.surface} fillOpacity={0.85} />}
        </Fragment>
      ))}
      {highlight && (
        <Path
          d={highlight}
          fill="none"
          stroke={colors.ink}
          strokeWidth={1.5 * markUnit}
          strokeDasharray={[4 * markUnit, 3 * markUnit]}
        />
      )}
    </Svg>
  );
});
