import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recordLegStep, recordStep } from '../hooks/driving';
import { getCityName } from '../lib/labels';
import { getNextLegStep } from '../lib/legs';
import { getCurrentLeg } from '../lib/trips';
import { Button } from './Button';
import { askConfirmation, showError, showSuccess } from './feedback';

function describeStep(t, step, leg) {
  if (step !== 'started' && step !== 'completed' && leg.mode === 'road')
    return {
      label: t(`driver.step.${step}`),
      title: t(`driver.question.${step}`),
      message: t(`driver.questionNote.${step}`),
    };
  const values = { from: getCityName(leg.from), to: getCityName(leg.to) };
  const label = t(`legs.step.${step === 'in_transit' ? 'started' : step}`, values);
  return { label, title: t('legs.question', { label }), message: t('legs.questionNote') };
}

/**
 * Takes the next step on the trip's current leg, for its driver or, by rail and sea, the office. It works offline.
 * @param {{ trip: import('../api/generated/client').Trip }} props
 */
export function LegStepButton({ trip, onDeparture, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = getNextLegStep(trip);
  const { label, ...question } = describeStep(t, step, getCurrentLeg(trip));

  async function takeStep() {
    if (step === 'delivered' && trip.pods.length === 0)
      return navigation.navigate('PodCapture', { tripId: trip.id });
    if (!(await askConfirmation({ ...question, confirmLabel: t('common.yes') }))) return;
    const [record, eventName] =
      step === 'started' || step === 'completed' ? [recordLegStep, `leg_${step}`] : [recordStep, step];
    await record(trip, step).then(() => showSuccess(t(`timeline.${eventName}`)), showError);
    if (step === 'in_transit' || step === 'started') await onDeparture?.();
  }

  return <Button {...buttonProps} label={label} onPress={takeStep} />;
}
