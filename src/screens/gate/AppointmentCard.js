import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { ContainerLabel, PlateLabel, StatusTag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { formatDayAndTime } from '../../lib/dates';
import { describePurpose } from '../../lib/gate';

/** @typedef {{ appointment: import('../../api/generated/client').Appointment }} Props */

/** @param {Props} props */
export function AppointmentTag({ appointment: { status, departedAt } }) {
  return <StatusTag type="appointment" status={departedAt ? 'departed' : status} />;
}

/**
 * A row of a list. The gate sees whose truck it is, and a fleet sees the yard.
 * @param {Props} props
 */
export function AppointmentCard({ appointment, isForGate, onPress }) {
  const { t } = useTranslation();
  const party = isForGate ? (appointment.orgName ?? t('gate.walkIn')) : appointment.yardName;
  return (
    <Card gap="sm" onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <PlateLabel plate={appointment.plate} />
        <AppointmentTag appointment={appointment} />
      </Row>
      <Row justify="space-between" isWrapping>
        <Text variant="heading">{formatDayAndTime(appointment.slotStart)}</Text>
        {appointment.containerNo && <ContainerLabel number={appointment.containerNo} />}
      </Row>
      <Text variant="caption">{`${party} · ${describePurpose(appointment)}`}</Text>
    </Card>
  );
}
