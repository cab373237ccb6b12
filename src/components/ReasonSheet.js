import { useTranslation } from 'react-i18next';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ChipGroup } from './choices';
import { SubmitButton } from './form/FormBody';
import { TextField } from './form/textFields';
import { useApiForm } from './form/useApiForm';

/** Asks for a reason, with common ones as `suggestions`, and passes `{ reason }` to `onSubmit`. */
export function ReasonSheet({
  title,
  message,
  suggestions = [],
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useApiForm({ defaultValues: { reason: '' }, onSubmit, onSuccess: onClose });
  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('common.commonReasons')}
          options={suggestions.map((label) => ({ value: label, label }))}
          value={form.watch('reason')}
          onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
        />
      )}
      <TextField form={form} name="reason" label={t('common.reason')} multiline maxLength={1000} />
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
    </Sheet>
  );
}
