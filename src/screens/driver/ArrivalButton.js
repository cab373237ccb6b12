import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { askConfirmation, showError, showSuccess } from '../../components/feedback';
import { recordReport } from '../../hooks/driving';
import { getNextLegStep } from '../../lib/legs';

/**
 * Starts the wait for unloading, from which halting is billed. It shows on the last leg, until it is used.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function ArrivalButton({ trip }) {
  const { t } = useTranslation();
  const hasArrived = trip.events.some((event) => event.kind === 'reached_destination');
  if (hasArrived || getNextLegStep(trip) !== 'delivered') return null;

  async function reportArrival() {
    const question = {
      title: t('driver.question.reached_destination'),
      message: t('driver.questionNote.reached_destination'),
      confirmLabel: t('common.yes'),
    };
    if (!(await askConfirmation(question))) return;
    await recordReport(trip, 'reached_destination').then(
      () => showSuccess(t('timeline.reached_destination')),
      showError,
    );
  }

  return (
    <Button
      variant="secondary"
      icon="flag-outline"
      label={t('driver.reachedDestination')}
      onPress={reportArrival}
    />
  );
}
