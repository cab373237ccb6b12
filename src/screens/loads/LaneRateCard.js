import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Card, Row } from '../../components/layout';
import { useLaneRate } from '../../hooks/matches';
import { formatMoney } from '../../lib/money';
import { colors } from '../../theme';

const MARKER_SIZE = 16;

/** The range fills the middle half of the track. */
function computeMarkerPercent({ low, high }, amount) {
  const offset = (amount - (low + high) / 2) / Math.max(high - low, 1);
  return Math.min(100, Math.max(0, 50 + offset * 50));
}

/** The usual range for the lane and equipment of `load`, with `amount` marked. Nothing when data is thin. */
export function LaneRateCard({ load, amount }) {
  const { t } = useTranslation();
  const range = useLaneRate(load).data?.range;
  if (!range) return null;
  const position = amount < range.low ? 'below' : amount > range.high ? 'above' : 'within';
  return (
    <Card gap="sm">
      <Row>
        <Text weight="semibold" isFlexible>
          {t(`laneRate.basis.${range.basis}`)}
        </Text>
        <Text variant="caption">{t('laneRate.tripCount', { count: range.tripCount })}</Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={styles.range} />
        {amount > 0 && <View style={[styles.marker, { left: `${computeMarkerPercent(range, amount)}%` }]} />}
      </View>
      <Row justify="space-around">
        <Text variant="caption" weight="semibold" color="ink">
          {formatMoney(range.low)}
        </Text>
        <Text variant="caption" weight="semibold" color="ink">
          {formatMoney(range.high)}
        </Text>
      </Row>
      {amount > 0 && (
        <Text variant="caption" align="center" color={position === 'within' ? 'success' : 'warning'}>
          {t(`laneRate.${position}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    marginVertical: 4,
    borderRadius: 3,
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  range: { height: 6, width: '50%', alignSelf: 'center', opacity: 0.45, backgroundColor: colors.success },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
});
