import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/form/FormBody';
import { IdentifierField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useValidateReading } from '../../hooks/gate';
import { TYPED_FIELDS } from './useGateReadings';

/** Takes a plate or container number by keyboard, in place of its photo. */
export function TypingSheet({ appointmentId, scanType, readings, onClose }) {
  const { t } = useTranslation();
  const validate = useValidateReading(appointmentId);
  const field = TYPED_FIELDS[scanType];
  const form = useApiForm({
    defaultValues: { [field]: readings.entries[scanType]?.typed ?? '' },
    async onSubmit(values) {
      await validate.mutateAsync({ direction: readings.request.direction, ...values });
      readings.saveTyped(scanType, values[field]);
    },
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('scan.type')} onClose={onClose}>
      <IdentifierField
        form={form}
        name={field}
        label={t(`check.${scanType}`)}
        hint={t('scan.typeHint')}
        autoFocus
        onSubmitEditing={() => form.submit()}
      />
      <SubmitButton form={form} label={t('common.done')} />
    </Sheet>
  );
}
