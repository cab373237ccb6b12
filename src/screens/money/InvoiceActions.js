import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { Row } from '../../components/layout';
import { useApproveInvoice, useSendReminder } from '../../hooks/money';
import { computePayableAmount } from '../../lib/invoices';
import { applyPercent } from '../../lib/money';
import { isParty } from '../../lib/trips';
import { DisputeSheet } from './disputeParts';

/** @param {{ trip: import('../../api/generated/client').Trip, invoice: import('../../api/generated/client').Invoice }} props */
export function InvoiceActions({ trip, invoice, tdsPercent, onCorrect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approveInvoice = useApproveInvoice(invoice.id);
  const sendReminder = useSendReminder(trip.id);
  const [isDisputing, setIsDisputing] = useState(false);
  const { isShipper, isProvider } = trip.viewer;
  const { status, balance } = invoice;

  function confirmApproval() {
    const tdsAmount = applyPercent(invoice.total, tdsPercent);
    const question = {
      title: t('invoice.approveTitle', { amount: invoice.netAmount }),
      message: t(tdsAmount > 0 ? 'invoice.approveWithTds' : 'invoice.approveMessage', { amount: tdsAmount }),
      confirmLabel: t('invoice.approve'),
    };
    const input = { tdsPercent, expectedTotal: invoice.total };
    return runMutation(approveInvoice, { input, question, successMessage: t('invoice.approved') });
  }

  function findMainAction() {
    if (status === 'submitted')
      return (
        isShipper && {
          label: t('invoice.approveInvoice'),
          isPending: approveInvoice.isPending,
          onPress: confirmApproval,
        }
      );
    if (status === 'disputed') return isProvider && { label: t('invoice.correct'), onPress: onCorrect };
    const amount = computePayableAmount(trip, invoice);
    if (amount > 0)
      return {
        label: t(isShipper ? 'pay.submit' : 'pay.submitRefund', { amount }),
        onPress: () => navigation.navigate('Pay', { tripId: trip.id }),
      };
    const isOwed = isProvider ? balance > invoice.pendingAmount : -balance > invoice.pendingRefundAmount;
    return (
      isOwed && {
        variant: 'secondary',
        icon: 'notifications-outline',
        label: t('wallet.remind'),
        isPending: sendReminder.isPending,
        onPress: () => runMutation(sendReminder, { successMessage: t('wallet.reminded') }),
      }
    );
  }

  const mainAction = findMainAction();
  const canDispute = status === 'submitted' || status === 'disputed';
  if (!isParty(trip) || !(mainAction || canDispute)) return null;
  return (
    <Footer>
      <Row align="stretch">
        {canDispute && (
          <Button
            flex={2}
            variant="secondary"
            label={t(status === 'disputed' ? 'dispute.reply' : 'dispute.open')}
            onPress={() => setIsDisputing(true)}
          />
        )}
        {mainAction && <Button flex={3} {...mainAction} />}
      </Row>
      {isDisputing && <DisputeSheet invoice={invoice} onClose={() => setIsDisputing(false)} />}
    </Footer>
  );
}
