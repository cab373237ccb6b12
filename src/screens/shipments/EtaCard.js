import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { HeadlineCard } from '../../components/figures';
import { Tag } from '../../components/labels';
import { Column, Row } from '../../components/layout';
import { formatAge, toIndiaDate, toIndiaTime } from '../../lib/dates';
import { describeUrgency, describeVoyage, getPortName, hasLanded } from '../../lib/shipments';
import { colors, spacing } from '../../theme';

function VoyageBar({ ports, fraction }) {
  return (
    <Column gap="sm" style={styles.voyage}>
      <Row gap="xs" aria-hidden>
        <View style={[styles.line, styles.sailed, { flex: fraction }]} />
        <Icon name="boat" size={22} color="brand" />
        <View style={[styles.line, { flex: 1 - fraction }]} />
      </Row>
      <Row justify="space-between" isWrapping>
        {ports.map((port) => (
          <Text key={port} variant="caption" color="inverseSecondary" isMono>
            {port}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** @param {{ tracking: import('../../api/generated/client').Tracking }} props */
export function EtaCard({ tracking }) {
  const { t } = useTranslation();
  const [shipment] = tracking.containers;
  const { eta, firstEta, updatedAt } = shipment;
  const voyage = describeVoyage(tracking.events);
  const hasMoved = eta && toIndiaDate(eta) !== toIndiaDate(firstEta);
  const notes = [
    hasMoved && t('track.wasDue', { date: firstEta }),
    t('track.updated', { age: formatAge(updatedAt) }),
  ];
  const port = getPortName(shipment);
  return (
    <HeadlineCard
      label={
        port ? t(hasLanded(shipment) ? 'track.arrivedAt' : 'track.arrivesAt', { port }) : t('track.arrival')
      }
      value={eta ? toIndiaTime(eta).format('ddd, D MMM') : t('track.noEta')}
      note={notes.filter(Boolean).join(' · ')}
      tag={<Tag {...describeUrgency(shipment)} />}
    >
      {voyage && <VoyageBar {...voyage} />}
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  voyage: { marginTop: spacing.sm },
  line: { height: 3, borderRadius: 2, backgroundColor: colors.inkRaised },
  sailed: { backgroundColor: colors.inverse },
});
