import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { ContainerLabel, Facts, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { formatEquipment } from '../../lib/labels';
import { describeUrgency } from '../../lib/shipments';
import { describeArrival } from './arrival';

/** @param {{ shipment: import('../../api/generated/client').ShipmentSummary }} props */
export function ShipmentCard({ shipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { containerNo, carrier, equipment, lastFreeDay } = shipment;
  return (
    <Card gap="sm" onPress={() => navigation.push('TrackContainer', { reference: containerNo })}>
      <Row justify="space-between" isWrapping>
        <ContainerLabel number={containerNo} variant="body" />
        <Tag {...describeUrgency(shipment)} />
      </Row>
      <Text variant="heading">{describeArrival(shipment)}</Text>
      <Facts
        items={[
          carrier?.name,
          equipment && formatEquipment(equipment),
          lastFreeDay && t('track.freeUntil', { date: lastFreeDay }),
        ]}
      />
    </Card>
  );
}
