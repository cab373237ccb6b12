import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { CodeField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useConfirmEmail, useRequestEmailCode } from '../../hooks/account';

/** Asks for an address, then for the code sent to it. */
export function EmailSheet({ onConfirmed, onClose }) {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requestCode = useRequestEmailCode();
  const confirmEmail = useConfirmEmail();
  const addressForm = useApiForm({
    defaultValues: { email: '' },
    onSubmit: ({ email }) => requestCode.mutateAsync(email),
    onSuccess: () => setIsCodeSent(true),
  });
  const email = addressForm.watch('email');
  const codeForm = useApiForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => confirmEmail.mutateAsync({ email, code }),
    onSuccess() {
      showSuccess(t('alertSettings.emailConfirmed'));
      onConfirmed();
    },
  });
  return (
    <Sheet title={t('alertSettings.address')} onClose={onClose}>
      {isCodeSent ? (
        <>
          <CodeField
            form={codeForm}
            name="code"
            label={t('common.code')}
            hint={t('alertSettings.codeSent', { email })}
          />
          <SubmitButton form={codeForm} label={t('common.confirm')} />
          <Button
            variant="secondary"
            label={t('alertSettings.changeAddress')}
            onPress={() => setIsCodeSent(false)}
          />
        </>
      ) : (
        <>
          <TextField
            form={addressForm}
            name="email"
            label={t('alertSettings.address')}
            isLabelHidden
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoFocus
          />
          <SubmitButton form={addressForm} label={t('signIn.sendCode')} />
        </>
      )}
    </Sheet>
  );
}
