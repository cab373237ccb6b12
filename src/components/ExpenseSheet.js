import { useTranslation } from 'react-i18next';
import { formatAmount, parseAmount } from '../lib/money';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ChipGroup } from './choices';
import { SubmitButton } from './form/FormBody';
import { PhotosField } from './form/PhotosField';
import { AmountField, TextField } from './form/textFields';
import { useApiForm } from './form/useApiForm';

const COMMON_KINDS = ['toll', 'weighbridge', 'parking', 'labour', 'repair'];

/** Edits `{ kind, amount, receiptUrl }`, where the receipt may be a file on the phone. */
export function ExpenseSheet({ expense, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: {
      kind: expense?.kind ?? '',
      amount: expense ? formatAmount(expense.amount) : '',
      receipts: expense?.receiptUrl ? [expense.receiptUrl] : [],
    },
    onSubmit: async ({ kind, amount, receipts }) =>
      onSave({ ...expense, kind: kind.trim(), amount: parseAmount(amount), receiptUrl: receipts[0] }),
    onSuccess: onClose,
  });
  const options = COMMON_KINDS.map((kind) => t(`expenseKind.${kind}`)).map((label) => ({
    value: label,
    label,
  }));
  return (
    <Sheet title={t(expense ? 'expenses.edit' : 'expenses.add')} isDirty={form.isDirty} onClose={onClose}>
      <ChipGroup
        label={t('expenses.commonKinds')}
        options={options}
        value={form.watch('kind')}
        onChange={(kind) => form.setValue('kind', kind, { shouldValidate: true })}
      />
      <TextField form={form} name="kind" label={t('expenses.kind')} maxLength={120} />
      <AmountField form={form} name="amount" label={t('common.amount')} isPositive />
      <PhotosField form={form} name="receipts" label={t('expenses.receipt')} isOptional />
      <SubmitButton form={form} label={t('expenses.save')} />
      {onRemove && <Button variant="danger" label={t('common.remove')} onPress={onRemove} />}
    </Sheet>
  );
}
