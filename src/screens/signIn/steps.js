import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { CodeField, IdentifierField, PhoneField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { useRequestCode, useVerifyCode } from '../../hooks/account';
import { useNow } from '../../hooks/time';
import { useSessionStore } from '../../session/sessionStore';

const RESEND_DELAY_MS = 30_000;

export function PhoneStep({ phone, onSent }) {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const requestCode = useRequestCode();
  const form = useApiForm({
    defaultValues: { phone },
    onSubmit: (values) => requestCode.mutateAsync(values.phone).then(() => values.phone),
    onSuccess: onSent,
  });
  return (
    <>
      {hasExpired && <Notice message={t('errors.unauthenticated')} />}
      <PhoneField
        form={form}
        name="phone"
        label={t('common.mobileNumber')}
        autoComplete="tel-national"
        onSubmitEditing={() => form.submit()}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
      <Text variant="caption" align="center">
        {t('signIn.phoneHint')}
      </Text>
    </>
  );
}

export function CodeStep({ phone, sentAt, onResent, onBack }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const secondsLeft = Math.ceil((sentAt + RESEND_DELAY_MS - useNow(1000)) / 1000);
  const form = useApiForm({
    defaultValues: { code: '', taxId: '' },
    onSubmit: ({ code, taxId }) => verifyCode.mutateAsync({ phone, code, taxId: omitBlank(taxId) }),
  });
  const needsTaxId = verifyCode.error?.code === 'tax_id_required' || form.watch('taxId') !== '';

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  async function resendCode() {
    if (await runMutation(requestCode, { input: phone, successMessage: t('signIn.codeResent') }))
      onResent(phone);
  }

  return (
    <>
      <CodeField
        form={form}
        name="code"
        label={t('common.code')}
        hint={t('signIn.codeHint', { phone })}
        onSubmitEditing={() => form.submit()}
      />
      {needsTaxId && <IdentifierField form={form} name="taxId" label={t('profile.taxId')} isOptional />}
      <SubmitButton form={form} label={t('signIn.title')} />
      <Row justify="space-between" isWrapping>
        <LinkButton label={t('signIn.changeNumber')} onPress={onBack} />
        {secondsLeft > 0 ? (
          <Text variant="caption">{t('signIn.resendIn', { count: secondsLeft })}</Text>
        ) : (
          <LinkButton label={t('signIn.resend')} isDisabled={requestCode.isPending} onPress={resendCode} />
        )}
      </Row>
    </>
  );
}
