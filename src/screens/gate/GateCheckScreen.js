import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { MatchingLineOrders } from '../../components/LineOrderCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showSuccess } from '../../components/feedback';
import { Card, Row } from '../../components/layout';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useAppointment } from '../../hooks/appointments';
import { useGateChecks } from '../../hooks/gate';
import { formatDayAndTime } from '../../lib/dates';
import { describePurpose, findNextDirection } from '../../lib/gate';
import { AppointmentTag } from './AppointmentCard';
import { AppointmentDetails } from './AppointmentScreen';
import { CheckRows } from './CheckRows';
import { DecisionForm } from './DecisionForm';
import { ScanSheet } from './ScanSheet';
import { TypingSheet } from './TypingSheet';
import { PickupStatus } from './containerRows';
import { TYPED_FIELDS, useGateReadings } from './useGateReadings';

/** @typedef {{ appointment: import('../../api/generated/client').Appointment }} Props */

/** @param {Props} props */
function AppointmentHeader({ appointment, navigation }) {
  const { t } = useTranslation();
  return (
    <Card gap="xs" onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}>
      <Row justify="space-between" isWrapping>
        <Text variant="label">{`${t('appointment.title')} ${appointment.reference}`}</Text>
        <AppointmentTag appointment={appointment} />
      </Row>
      <Text variant="figure">{formatDayAndTime(appointment.slotStart)}</Text>
      <Text variant="caption">
        {[appointment.orgName ?? t('gate.walkIn'), appointment.driverName, describePurpose(appointment)].join(
          ' · ',
        )}
      </Text>
    </Card>
  );
}

/** @param {Props} props */
function GateCheck({ appointment, direction, plateScanId, onDecided, navigation }) {
  const { t } = useTranslation();
  const readings = useGateReadings(appointment, direction, plateScanId);
  const checks = useGateChecks(appointment.id, readings.request);
  const [typingType, setTypingType] = useState(null);
  const { cameraType } = readings;

  function startTyping(scanType) {
    readings.setCameraType(undefined);
    setTypingType(scanType);
  }

  if (checks.error?.fieldErrors?.[0]?.field === 'scanIds')
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title={describeError(checks.error)}
        action={{ label: t('scan.retake'), onPress: readings.clear }}
      />
    );
  const renderChecks = (result) => (
    <DecisionForm
      appointment={appointment}
      result={result}
      readings={readings}
      isChecking={checks.isPlaceholderData}
      onRecheck={checks.refetch}
      onDecided={onDecided}
    >
      <AppointmentHeader appointment={appointment} navigation={navigation} />
      <CheckRows result={result} appointment={appointment} readings={readings} onType={startTyping} />
      <MatchingLineOrders yardId={appointment.yardId} containerNo={appointment.containerNo} />
      {result.pickupContainer && <PickupStatus container={result.pickupContainer} />}
      {!result.pickupContainer && appointment.appointmentType === 'pickup' && appointment.containerNo && (
        <Notice tone="warning" message={t('errors.container_not_in_yard')} />
      )}
    </DecisionForm>
  );
  return (
    <>
      <QueryView query={checks}>{renderChecks}</QueryView>
      {cameraType && (
        <ScanSheet
          key={cameraType}
          scanType={cameraType}
          onCapture={readings.scanPhoto}
          onClose={() => readings.setCameraType(undefined)}
          onType={cameraType in TYPED_FIELDS && (() => startTyping(cameraType))}
        />
      )}
      {typingType && (
        <TypingSheet
          appointmentId={appointment.id}
          scanType={typingType}
          readings={readings}
          onClose={() => setTypingType(null)}
        />
      )}
    </>
  );
}

/** Checks one passage, then shows the appointment with what follows from the decision. */
export function GateCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { appointmentId, direction, plateScanId } = route.params;
  const query = useAppointment(appointmentId);
  const [isDecided, setIsDecided] = useState(false);
  function showDecision({ decision }) {
    showSuccess(t(`gate.decided.${decision}`));
    setIsDecided(true);
  }
  return (
    <Screen title={t('gate.check')} subtitle={t(`gate.direction.${direction}`)}>
      <QueryView query={query} hasStaleNotice={false} isFreshRequired skeleton={<Skeleton />}>
        {(appointment) =>
          isDecided || findNextDirection(appointment) !== direction ? (
            <AppointmentDetails query={query} navigation={navigation} isAfterDecision />
          ) : (
            <GateCheck
              appointment={appointment}
              direction={direction}
              plateScanId={plateScanId}
              onDecided={showDecision}
              navigation={navigation}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
