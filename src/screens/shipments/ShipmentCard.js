import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { ContainerLabel, Facts, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { formatEquipment } from '../../lib/labels';
import { describeUrgency, getPortName, hasLanded } from '../../lib/shipments';

/** @param {{ shipment: import('../../api/generated/client').ShipmentSummary }} props */
export function ShipmentCard({ shipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { containerNo, carrier, equipment, eta, lastFreeDay } = shipment;
  const arrival = { port: getPortName(shipment), date: eta };
  return (
    <Card gap="sm" onPress={() => navigation.push('TrackContainer', { reference: containerNo })}>
      <Row justify="space-between" isWrapping>
        <ContainerLabel number={containerNo} variant="body" />
        <Tag {...describeUrgency(shipment)} />
      </Row>
      <Text variant="heading">
        {eta ? t(hasLanded(shipment) ? 'track.arrivedOn' : 'track.arrivesOn', arrival) : t('track.noEta')}
      </Text>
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
