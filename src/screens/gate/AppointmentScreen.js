import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { PlacementOffer } from '../../components/SuggestionCard';
import { runMutation } from '../../components/feedback';
import { Row } from '../../components/layout';
import { CardRow, Section } from '../../components/rows';
import { QueryView } from '../../components/states';
import {
  useAppointment,
  useAppointmentEvents,
  useCancelAppointment,
  useShareInterchangeReceipt,
} from '../../hooks/appointments';
import { useRecordDeparture } from '../../hooks/gate';
import { useContainer, useSlotSuggestions } from '../../hooks/yards';
import { findNextDirection, isInside } from '../../lib/gate';
import { canCarryLoads } from '../../lib/roles';
import { canOperateGate, canPlanYard, findReleaseObstacle, formatSlot } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { GateEventCard } from './GateEventCard';
import { GatePass } from './GatePass';

/** @typedef {{ appointment: import('../../api/generated/client').Appointment }} Props */

/**
 * Where a container to pick up stands, and what keeps it in.
 * @param {{ container: import('../../api/generated/client').Container }} props
 */
export function PickupStatus({ container }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = findReleaseObstacle(container);
  return (
    <CardRow
      icon="layers-outline"
      tone={obstacle ? 'error' : 'success'}
      title={container.slot ? formatSlot(container.slot) : t('container.needsSlot')}
      subtitle={obstacle ? t(`errors.${obstacle}`) : t('gate.freeToLeave')}
      onPress={() => navigation.navigate('Container', { containerId: container.id })}
    />
  );
}

/** The slot of a container that has come in, or the one suggested for it. */
function DropSlot({ containerId, navigation }) {
  const { t } = useTranslation();
  const isPlanner = canPlanYard(useUser());
  const container = useContainer(containerId).data;
  const isWaiting = container && !container.slot && !container.gateOutAt;
  const suggestions = useSlotSuggestions(isWaiting ? containerId : undefined);
  const openScreen = (name) => () => navigation.navigate(name, { containerId });
  if (container?.slot)
    return (
      <CardRow
        icon="layers-outline"
        title={formatSlot(container.slot)}
        subtitle={t('history.placed')}
        onPress={openScreen('Container')}
      />
    );
  if (suggestions.isError) return <Notice tone="warning" message={describeError(suggestions.error)} />;
  if (!suggestions.data) return null;
  return (
    <PlacementOffer
      container={container}
      suggestion={suggestions.data.items[0]}
      onOtherSlot={isPlanner && openScreen('PlaceContainer')}
    />
  );
}

/** @param {Props} props */
function FleetActions({ appointment: { id, status }, navigation }) {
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
function GateActions({ appointment, isAfterDecision, navigation }) {
  const { t } = useTranslation();
  const depart = useRecordDeparture(appointment.id);
  const direction = findNextDirection(appointment);
  const question = direction && {
    title: t('gate.leftEmptyTitle'),
    message: t('gate.leftEmptyMessage'),
    confirmLabel: t('common.yes'),
  };
  const buttons = [
    isInside(appointment) && {
      variant: direction || isAfterDecision ? 'secondary' : 'primary',
      label: t(direction ? 'gate.leftEmpty' : 'gate.truckLeft'),
      isPending: depart.isPending,
      onPress: () => runMutation(depart, { question, successMessage: t('gate.departureRecorded') }),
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
      <QueryView query={query}>
        {() => <AppointmentDetails query={query} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
