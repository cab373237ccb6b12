import { useTranslation } from 'react-i18next';
import { useConfirmPayment, useRejectPayment } from '../hooks/money';
import { Button } from './Button';
import { runMutation } from './feedback';
import { Row } from './layout';

/** Confirms or rejects a reported transfer. `confirmTitle` and `confirmLabel` word the confirmation dialog. */
export function TransferDecision({ paymentId, confirmTitle, confirmLabel }) {
  const { t } = useTranslation();
  const confirmPayment = useConfirmPayment(paymentId);
  const rejectPayment = useRejectPayment(paymentId);
  const confirmQuestion = { title: confirmTitle, message: t('payment.confirmMessage'), confirmLabel };
  const rejectQuestion = {
    title: t('payment.rejectTitle'),
    message: t('payment.rejectMessage'),
    confirmLabel: t('payment.reject'),
    isDestructive: true,
  };
  return (
    <Row align="stretch">
      <Button
        flex={2}
        variant="danger"
        label={t('payment.reject')}
        isPending={rejectPayment.isPending}
        onPress={() => runMutation(rejectPayment, { question: rejectQuestion })}
      />
      <Button
        flex={3}
        label={t('payment.confirm')}
        isPending={confirmPayment.isPending}
        onPress={() =>
          runMutation(confirmPayment, { question: confirmQuestion, successMessage: t('payment.confirmed') })
        }
      />
    </Row>
  );
}
