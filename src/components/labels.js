import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatContainerNumber, formatPlate } from '../lib/identifiers';
import { colors, radii, spacing, tones } from '../theme';
import { Text } from './Text';
import { Row } from './layout';

/** An outlined status tag. */
export function Tag({ label, tone = 'neutral' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor, borderColor: color }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const STATUS_TONES = {
  appointment: { booked: 'info', arrived: 'warning', admitted: 'success', denied: 'error', no_show: 'error' },
  load: { open: 'info', matched: 'warning', booked: 'success' },
  commission: { due: 'warning', received: 'success' },
  contract: { proposed: 'warning', active: 'success', declined: 'error' },
  delivery: { pending: 'warning', delivered: 'success', failed: 'error' },
  fleetPost: { available: 'success', booked: 'info' },
  leg: { moving: 'info', done: 'success' },
  bid: { active: 'info', accepted: 'success', rejected: 'error' },
  trip: {
    assigned: 'warning',
    at_pickup: 'warning',
    loaded: 'info',
    in_transit: 'info',
    delivered: 'success',
    cancelled: 'error',
  },
  invoice: { submitted: 'warning', approved: 'info', paid: 'success', disputed: 'error' },
  payment: { created: 'warning', captured: 'success', failed: 'error' },
  verification: { pending: 'warning', verified: 'success', rejected: 'error' },
};

/** The tag for the `status` of a record of `type`, worded by `status.<type>.<status>`. */
export function StatusTag({ type, status }) {
  const { t } = useTranslation();
  return <Tag label={t(`status.${type}.${status}`)} tone={STATUS_TONES[type][status]} />;
}

/** Short facts on grey. Empty entries are skipped. */
export function Facts({ items }) {
  return (
    <Row isWrapping style={styles.facts}>
      {items.filter(Boolean).map((fact) => (
        <Text key={fact} variant="caption" weight="medium" color="ink" style={styles.fact}>
          {fact}
        </Text>
      ))}
    </Row>
  );
}

export function PlateLabel({ plate }) {
  return (
    <View style={styles.plate}>
      <Text variant="caption" color="ink" isMono numberOfLines={1}>
        {formatPlate(plate)}
      </Text>
    </View>
  );
}

export function ContainerLabel({ number, variant = 'caption', color = 'ink' }) {
  return (
    <Text variant={variant} color={color} isMono>
      {formatContainerNumber(number)}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.tag,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  facts: { gap: 6 },
  fact: {
    backgroundColor: colors.inset,
    borderRadius: 6,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  plate: {
    alignSelf: 'flex-start',
    backgroundColor: colors.plate,
    borderColor: colors.ink,
    borderWidth: 1,
    borderRadius: radii.tag,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
});
