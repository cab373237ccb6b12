import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { CodeField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';

/**
 * Asks for a contact in the field that `renderField` draws, then for the code sent to it. `name` is the request's
 * field, `phone` or `email`, and selects the messages under `contact.<name>`.
 */
export function ContactSheet({ name, renderField, requestCode, confirmCode, onConfirmed, onClose }) {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const contactForm = useApiForm({
    defaultValues: { [name]: '' },
    onSubmit: requestCode.mutateAsync,
    onSuccess: () => setIsCodeSent(true),
  });
  const contact = contactForm.watch(name);
  const codeForm = useApiForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => confirmCode.mutateAsync({ [name]: contact, code }),
    onSuccess() {
      showSuccess(t(`contact.${name}.confirmed`));
      onConfirmed?.();
      onClose();
    },
  });
  return (
    <Sheet title={t(`contact.${name}.title`)} onClose={onClose}>
      {isCodeSent ? (
        <>
          <CodeField
            form={codeForm}
            name="code"
            label={t('common.code')}
            hint={t(`contact.${name}.codeSent`, { contact })}
          />
          <SubmitButton form={codeForm} label={t('common.confirm')} />
          <Button
            variant="secondary"
            label={t(`contact.${name}.change`)}
            onPress={() => setIsCodeSent(false)}
          />
        </>
      ) : (
        <>
          {renderField({
            form: contactForm,
            name,
            label: t(`contact.${name}.label`),
            hint: t(`contact.${name}.hint`),
            autoFocus: true,
          })}
          <SubmitButton form={contactForm} label={t('signIn.sendCode')} />
        </>
      )}
    </Sheet>
  );
}
