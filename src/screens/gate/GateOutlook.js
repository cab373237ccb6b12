import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { CardRow, Section } from '../../components/rows';
import { useGateList, useGateSummary } from '../../hooks/gate';
import { canOperateGate } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { AppointmentCard } from './AppointmentCard';
import { TurnaroundTile } from './TurnaroundTile';
import { openNextStep } from './openNextStep';

const TRUCK_COUNT = 3;

/** The gate's figures on the yard's Home. */
export function GateFigures({ yardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useGateSummary(yardId).data;
  return (
    <Row gap="md" align="stretch">
      <FigureTile
        label={t('gate.expected')}
        icon="calendar-outline"
        value={summary?.expectedCount ?? '—'}
        note={summary && t('gate.insideCount', { count: summary.insideCount })}
        onPress={canOperateGate(useUser()) ? () => navigation.navigate('Gate') : undefined}
      />
      <TurnaroundTile summary={summary} onPress={() => navigation.navigate('GateLog')} />
    </Row>
  );
}

/** The next trucks due, on the yard's Home. */
export function NextTrucks({ yardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGateOperator = canOperateGate(useUser());
  const { items, isSuccess } = useGateList(yardId, { isInside: false });
  const due = items.filter(({ status }) => ['booked', 'arrived'].includes(status)).slice(0, TRUCK_COUNT);
  if (!isSuccess) return null;
  return (
    <Section title={t('gate.nextTrucks')}>
      {due.length === 0 && <CardRow icon="bus-outline" title={t('gate.empty.expected')} />}
      {due.map((appointment) => (
        <AppointmentCard
          key={appointment.id}
          appointment={appointment}
          isForGate
          onPress={() =>
            isGateOperator
              ? openNextStep(navigation, appointment)
              : navigation.navigate('Appointment', { appointmentId: appointment.id })
          }
        />
      ))}
    </Section>
  );
}
