import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { PhoneField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useUnlockAccount } from '../../hooks/admin';

export function UnlockSheet({ onClose }) {
  const { t } = useTranslation();
  const unlockAccount = useUnlockAccount();
  const form = useApiForm({
    defaultValues: { phone: '', reason: '' },
    onSubmit: unlockAccount.mutateAsync,
    onSuccess() {
      showSuccess(t('admin.unlocked'));
      onClose();
    },
  });
  return (
    <Sheet title={t('admin.unlock')} isDirty={form.isDirty} onClose={onClose}>
      <PhoneField form={form} name="phone" label={t('common.mobileNumber')} hint={t('admin.unlockHint')} />
      <TextField form={form} name="reason" label={t('admin.unlockReason')} multiline maxLength={1000} />
      <SubmitButton form={form} label={t('common.confirm')} />
    </Sheet>
  );
}
