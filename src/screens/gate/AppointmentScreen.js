import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { CardRow, Section } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useAppointment, useAppointmentEvents, useShareInterchangeReceipt } from '../../hooks/appointments';
import { canCarryLoads } from '../../lib/roles';
import { canOperateGate } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { GateEventCard } from './GateEventCard';
import { GatePass } from './GatePass';
import { FleetActions, GateActions } from './appointmentActions';
import { DropSlot } from './containerRows';

/** An appointment for its fleet, its driver or the yard's staff, each with their own actions. */
export function AppointmentDetails({ query: { data: appointment, refetch }, isAfterDecision, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const events = useAppointmentEvents(appointment.id).data?.items ?? [];
  const shareReceipt = useShareInterchangeReceipt(appointment);
  const isFleet = canCarryLoads(user) && user.org.id === appointment.orgId;
  const isYard = user.org?.id === appointment.yardOrgId;
  const addFace = {
    label: t('common.add'),
    onPress: () => navigation.navigate('Face', { driverId: appointment.driverId }),
  };
  return (
    <>
      <Body onRefresh={refetch}>
        <GatePass appointment={appointment} />
        {isFleet && appointment.status === 'booked' && !appointment.isFaceEnrolled && (
          <Notice icon="person-circle-outline" message={t('face.fleetPrompt')} action={addFace} />
        )}
        {isYard && appointment.container && appointment.containerId && (
          <DropSlot containerId={appointment.containerId} navigation={navigation} />
        )}
        {appointment.containerId && (
          <CardRow
            icon="document-text-outline"
            title={t('gate.receipt')}
            isDisabled={shareReceipt.isPending}
            onPress={() => runMutation(shareReceipt, {})}
          />
        )}
        {isFleet && appointment.tripId && (
          <CardRow
            icon="navigate-outline"
            title={t('appointment.viewTrip')}
            onPress={() => navigation.navigate('Trip', { tripId: appointment.tripId })}
          />
        )}
        {events.length > 0 && (
          <Section title={t('gate.atTheGate')}>
            {events.map((event) => (
              <GateEventCard key={event.id} event={event} />
            ))}
          </Section>
        )}
      </Body>
      {isFleet && <FleetActions appointment={appointment} navigation={navigation} />}
      {isYard && canOperateGate(user) && (
        <GateActions appointment={appointment} isAfterDecision={isAfterDecision} navigation={navigation} />
      )}
    </>
  );
}

export function AppointmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAppointment(route.params.appointmentId);
  return (
    <Screen title={t('appointment.title')}>
      <QueryView query={query} skeleton={<Skeleton hasBanner cardCount={2} />}>
        {() => <AppointmentDetails query={query} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
