import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { Text, useTextStyle } from '../../../components/Text';
import { Card, Row } from '../../../components/layout';
import { toIndiaTime } from '../../../lib/dates';
import { toPercent } from '../../../lib/yard';
import { colors, tones } from '../../../theme';

const HEIGHT = 150;
const PLOT = { left: 40, top: 10, bottom: HEIGHT - 24 };
const PERCENT_STEP = 25;
const MAX_GRID_COUNT = 4;

/** Multiples of 25% that span `percents`. */
function listGridPercents(percents) {
  const high = Math.max(PERCENT_STEP, Math.ceil(Math.max(...percents) / PERCENT_STEP) * PERCENT_STEP);
  const low = Math.min(high - PERCENT_STEP, Math.floor(Math.min(...percents) / PERCENT_STEP) * PERCENT_STEP);
  const step = Math.ceil((high - low) / PERCENT_STEP / MAX_GRID_COUNT) * PERCENT_STEP;
  return Array.from({ length: Math.ceil((high - low) / step) + 1 }, (_, index) => low + index * step);
}

/** @param {{ insights: import('../../../api/generated/client').YardInsights }} props */
export function OccupancyChart({ insights: { occupancy, forecast, capacityTeu } }) {
  const { t } = useTranslation();
  const { fontFamily } = useTextStyle();
  const [width, setWidth] = useState(0);
  const days = [...occupancy, ...forecast];
  const percents = days.map(({ teu }) => (teu / capacityTeu) * 100);
  const grid = listGridPercents(percents);
  const todayIndex = occupancy.length - 1;
  const toX = (index) => PLOT.left + (index / (days.length - 1)) * (width - PLOT.left - 2);
  const toY = (percent) =>
    PLOT.bottom - ((percent - grid[0]) / (grid.at(-1) - grid[0])) * (PLOT.bottom - PLOT.top);
  const points = percents.map((percent, index) => `${toX(index)} ${toY(percent)}`);
  const history = `M${points.slice(0, todayIndex + 1).join('L')}`;
  const label = { fontFamily, fontSize: 11, fill: colors.secondary };
  const line = { fill: 'none', stroke: colors.accent, strokeWidth: 2, strokeLinejoin: 'round' };
  const summary = t('insights.forecastSummary', { percent: toPercent(forecast.at(-1).teu, capacityTeu) });
  return (
    <Card gap="sm">
      <Row>
        <Text weight="bold" isFlexible>
          {t('insights.occupancy')}
        </Text>
        <Svg width={16} height={2} aria-hidden>
          <Path d="M0 1H16" {...line} strokeDasharray={[4, 2]} />
        </Svg>
        <Text variant="caption">{t('insights.forecast')}</Text>
      </Row>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Path d={`${history}V${PLOT.bottom}H${PLOT.left}Z`} fill={tones.info.backgroundColor} />
            {grid.map((percent) => (
              <Fragment key={percent}>
                <Line x1={PLOT.left} x2={width} y1={toY(percent)} y2={toY(percent)} stroke={colors.border} />
                <SvgText x={0} y={toY(percent) + 4} {...label}>{`${percent}%`}</SvgText>
              </Fragment>
            ))}
            <Path d={history} {...line} />
            <Path d={`M${points.slice(todayIndex).join('L')}`} {...line} strokeDasharray={[4, 3]} />
            <Circle cx={toX(todayIndex)} cy={toY(percents[todayIndex])} r={4.5} fill={colors.accent} />
            {[0, Math.round(todayIndex / 2), todayIndex].map((index) => (
              <SvgText
                key={index}
                x={toX(index)}
                y={HEIGHT - 5}
                textAnchor={index === 0 ? 'start' : 'middle'}
                {...label}
              >
                {index === todayIndex ? t('dates.today') : toIndiaTime(days[index].date).format('D MMM')}
              </SvgText>
            ))}
          </Svg>
        )}
      </View>
      <Text variant="caption">{summary}</Text>
    </Card>
  );
}
