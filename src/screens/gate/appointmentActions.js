import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { Row } from '../../components/layout';
import { useCancelAppointment } from '../../hooks/appointments';
import { useRecordDeparture } from '../../hooks/gate';
import { findNextDirection, isInside } from '../../lib/gate';

/** @typedef {{ appointment: import('../../api/generated/client').Appointment }} Props */

/** @param {Props} props */
export function FleetActions({ appointment: { id, status }, navigation }) {
  const { t } = useTranslation();
  const cancel = useCancelAppointment(id);
  if (!['booked', 'no_show', 'denied'].includes(status)) return null;
  const question = {
    title: t('appointment.cancelTitle'),
    message: t('appointment.cancelMessage'),
    confirmLabel: t('appointment.cancel'),
    isDestructive: true,
  };
  return (
    <Footer>
      <Row align="stretch">
        <Button
          flex={1}
          variant="danger"
          label={t('appointment.cancel')}
          isPending={cancel.isPending}
          onPress={() => runMutation(cancel, { question })}
        />
        <Button
          flex={1}
          label={t('appointment.reschedule')}
          onPress={() => navigation.navigate('BookAppointment', { appointmentId: id })}
        />
      </Row>
    </Footer>
  );
}

/** @param {Props} props */
export function GateActions({ appointment, isAfterDecision, navigation }) {
  const { t } = useTranslation();
  const depart = useRecordDeparture(appointment.id);
  const direction = findNextDirection(appointment);
  const question = direction && {
    title: t('gate.leftEmptyTitle'),
    message: t('gate.leftEmptyMessage'),
    confirmLabel: t('common.yes'),
  };

  async function recordDeparture() {
    if (await runMutation(depart, { question, successMessage: t('gate.departureRecorded') }))
      navigation.popToTop();
  }

  const buttons = [
    isInside(appointment) && {
      variant: direction || isAfterDecision ? 'secondary' : 'primary',
      label: t(direction ? 'gate.leftEmpty' : 'gate.truckLeft'),
      isPending: depart.isPending,
      onPress: recordDeparture,
    },
    isAfterDecision && { label: t('gate.nextTruck'), onPress: navigation.popToTop },
    !isAfterDecision &&
      direction && {
        label: t(`gate.start.${direction}`),
        onPress: () =>
          navigation.navigate('GateCheck', { appointmentId: appointment.id, direction }, { pop: true }),
      },
  ].filter(Boolean);
  if (buttons.length === 0) return null;
  return (
    <Footer>
      <Row align="stretch">
        {buttons.map((button) => (
          <Button key={button.label} flex={1} {...button} />
        ))}
      </Row>
    </Footer>
  );
}
