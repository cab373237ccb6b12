import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { runMutation, showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { NumberField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useSubscribe, useUnsubscribe } from '../../hooks/shipments';
import { parseDecimal } from '../../lib/money';

/** @param {{ tracking: import('../../api/generated/client').Tracking }} props */
export function AlertsSheet({ tracking, onClose }) {
  const { t } = useTranslation();
  const subscribe = useSubscribe();
  const unsubscribe = useUnsubscribe();
  const watched = tracking.containers.filter(({ id }) => id);
  const form = useApiForm({
    defaultValues: { freeDays: String(watched[0]?.freeDays ?? '') },
    onSubmit: ({ freeDays }) =>
      subscribe.mutateAsync({
        containerNo: tracking.reference,
        carrierId: tracking.carrier?.id,
        freeDays: parseDecimal(freeDays),
      }),
    onSuccess() {
      showSuccess(t('track.alertsSaved'));
      onClose();
    },
  });
  async function turnOffAlerts() {
    if (
      await runMutation(unsubscribe, {
        input: watched.map(({ id }) => id),
        successMessage: t('track.alertsOff'),
      })
    )
      onClose();
  }
  return (
    <Sheet title={t('track.alerts')} onClose={onClose}>
      <Text color="secondary">{t('track.alertsMessage')}</Text>
      <NumberField
        form={form}
        name="freeDays"
        label={t('track.freeDays')}
        hint={t('track.freeDaysHint')}
        inputMode="numeric"
        isOptional
      />
      <SubmitButton form={form} label={t(watched.length > 0 ? 'common.save' : 'track.turnOn')} />
      {watched.length > 0 && (
        <Button
          variant="danger"
          label={t('track.turnOff')}
          isPending={unsubscribe.isPending}
          onPress={turnOffAlerts}
        />
      )}
    </Sheet>
  );
}
