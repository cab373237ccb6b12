import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EwayBillNotice } from '../../components/EwayBillNotice';
import { OutboxNotice } from '../../components/OutboxNotice';
import { Body, Footer } from '../../components/Screen';
import { TripTimeline } from '../../components/TripTimeline';
import { askConfirmation, showError, showSuccess } from '../../components/feedback';
import { Card } from '../../components/layout';
import { recordStep } from '../../hooks/driving';
import { getNextStep, isDrivenBy } from '../../lib/trips';
import { useLocationAccess } from '../../location/tracking';
import { useUser } from '../../session/sessionStore';
import { DriverActions } from './DriverActions';
import { askLocationConsent, LocationNotice } from './LocationNotice';
import { StopCard } from './StopCard';

function StepButton({ trip, step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canTrack } = useLocationAccess();

  async function takeStep() {
    if (step === 'delivered' && trip.pods.length === 0)
      return navigation.navigate('PodCapture', { tripId: trip.id });
    const question = {
      title: t(`driver.question.${step}`),
      message: t(`driver.questionNote.${step}`),
      confirmLabel: t('common.yes'),
    };
    if (!(await askConfirmation(question))) return;
    await recordStep(trip, step).then(() => showSuccess(t(`timeline.${step}`)), showError);
    if (step === 'in_transit' && !canTrack) await askLocationConsent();
  }

  return <Button variant="accent" isLarge label={t(`driver.step.${step}`)} onPress={takeStep} />;
}

/**
 * A trip as its driver works it. Everything here works with no network.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function DriverTrip({ trip, isInTab, onRefresh, children }) {
  const user = useUser();
  const step = getNextStep(trip);
  return (
    <>
      <Body onRefresh={onRefresh}>
        <OutboxNotice />
        {trip.status === 'in_transit' && isDrivenBy(trip, user) && <LocationNotice />}
        <EwayBillNotice trip={trip} />
        <StopCard trip={trip} />
        <Card>
          <TripTimeline trip={trip} />
        </Card>
        <DriverActions trip={trip} />
        {children}
      </Body>
      {step && (
        <Footer isInTab={isInTab}>
          <StepButton trip={trip} step={step} />
        </Footer>
      )}
    </>
  );
}
