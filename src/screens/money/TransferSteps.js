import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CopyRow } from '../../components/CopyRow';
import { runMutation, showError, showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { IdentifierField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { RowGroup, Section } from '../../components/rows';
import { useCancelPayment, useSubmitBankReference } from '../../hooks/money';

/**
 * What the payer of a direct transfer does: pay from a bank or UPI app, then enter the bank's reference.
 * @param {{ payment: import('../../api/generated/client').Payment }} props
 */
export function TransferSteps({ payment, children }) {
  const { t } = useTranslation();
  const { account, upiLink } = payment.instructions;
  const submitReference = useSubmitBankReference(payment.id);
  const cancelPayment = useCancelPayment(payment.id);
  const form = useApiForm({
    defaultValues: { bankReference: '' },
    onSubmit: submitReference.mutateAsync,
    onSuccess: () => showSuccess(t('payment.reported')),
  });
  const question = {
    title: t('payment.cancelTitle'),
    message: t('payment.cancelMessage'),
    confirmLabel: t('payment.cancel'),
    isDestructive: true,
  };
  return (
    <FormBody
      form={form}
      submitLabel={t('payment.report')}
      secondaryAction={{ label: t('common.cancel'), onPress: () => runMutation(cancelPayment, { question }) }}
    >
      {children}
      <Section title={t('payment.transferStep')}>
        <RowGroup>
          <CopyRow label={t('payout.holderName')} value={account.holderName} />
          <CopyRow label={t('payout.accountNumber')} value={account.accountNumber} />
          <CopyRow label={t('payout.ifsc')} value={account.ifsc} />
          {account.upiId && <CopyRow label={t('payout.upiId')} value={account.upiId} />}
        </RowGroup>
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('payment.openUpi')}
          onPress={() => openURL(upiLink).catch(() => showError({ code: 'no_app_for_link' }))}
        />
      </Section>
      <Section title={t('payment.referenceStep')}>
        <IdentifierField
          form={form}
          name="bankReference"
          label={t('payment.bankReference')}
          hint={t('payment.bankReferenceHint')}
        />
      </Section>
    </FormBody>
  );
}
