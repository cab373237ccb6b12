import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PaymentRow } from '../../components/PaymentRow';
import { PhotoSheet } from '../../components/Photo';
import { Body, Footer } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { RowGroup, Section, ValueRow } from '../../components/rows';
import { useApproveInvoice, usePayments } from '../../hooks/money';
import { formatMoney } from '../../lib/money';
import { BalanceCard, ExpenseRow, PodSection } from './invoiceParts';

/** @typedef {{ trip: import('../../api/generated/client').Trip, invoice: import('../../api/generated/client').Invoice }} Props */

/** @param {Props} props */
function ChargeRows({ trip, invoice }) {
  const { t } = useTranslation();
  const [receipt, setReceipt] = useState(null);
  const describeChange = (billed, booked) =>
    billed !== booked && { note: t('invoice.bookedAt', { amount: booked }), noteColor: 'warning' };
  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('invoice.freight')}
          value={formatMoney(invoice.freight)}
          {...describeChange(invoice.freight, trip.agreedPrice)}
        />
        {invoice.haltingDays > 0 && (
          <ValueRow
            label={t('invoice.halting', { count: invoice.haltingDays, rate: invoice.haltingRate })}
            value={formatMoney(invoice.haltingDays * invoice.haltingRate)}
            {...describeChange(invoice.haltingRate, trip.account.haltingRate)}
          />
        )}
        {invoice.loadingFee > 0 && (
          <ValueRow label={t('invoice.loadingFee')} value={formatMoney(invoice.loadingFee)} />
        )}
        {invoice.unloadingFee > 0 && (
          <ValueRow label={t('invoice.unloadingFee')} value={formatMoney(invoice.unloadingFee)} />
        )}
        {invoice.expenses.map((expense, index) => (
          <ExpenseRow
            key={index}
            expense={expense}
            onPress={expense.receiptUrl ? () => setReceipt(expense) : undefined}
          />
        ))}
        <ValueRow label={t('invoice.total')} value={formatMoney(invoice.total)} isTotal />
      </RowGroup>
      {receipt && (
        <PhotoSheet uri={receipt.receiptUrl} label={receipt.kind} onClose={() => setReceipt(null)} />
      )}
    </>
  );
}

/** @param {Props} props */
function PayerActions({ trip, invoice, navigation }) {
  const { t } = useTranslation();
  const approveInvoice = useApproveInvoice(invoice.id);
  const payableAmount = invoice.balance - invoice.pendingAmount;
  if (invoice.status === 'submitted') {
    const question = {
      title: t('invoice.approveTitle', { amount: invoice.total }),
      message: t('invoice.approveMessage'),
      confirmLabel: t('invoice.approve'),
    };
    return (
      <Footer>
        <Button
          label={t('invoice.approveInvoice')}
          isPending={approveInvoice.isPending}
          onPress={() => runMutation(approveInvoice, { question, successMessage: t('invoice.approved') })}
        />
      </Footer>
    );
  }
  if (invoice.status !== 'approved' || payableAmount <= 0) return null;
  return (
    <Footer>
      <Button
        label={t('pay.submit', { amount: payableAmount })}
        onPress={() => navigation.navigate('Pay', { tripId: trip.id })}
      />
    </Footer>
  );
}

/** @param {Props} props */
export function InvoiceView({ trip, invoice, onRefresh, navigation }) {
  const { t } = useTranslation();
  const payments = usePayments(
    { tripId: trip.id },
    { enabled: trip.viewer.isShipper || trip.viewer.isProvider },
  ).items;
  return (
    <>
      <Body onRefresh={onRefresh}>
        <BalanceCard {...invoice} />
        {trip.viewer.isProvider && invoice.status === 'submitted' && (
          <Notice message={t('invoice.awaitingApproval', { name: trip.shipper.name })} />
        )}
        <ChargeRows trip={trip} invoice={invoice} />
        <PodSection trip={trip} />
        {payments.length > 0 && (
          <Section title={t('wallet.view.payments')}>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Section>
        )}
      </Body>
      {trip.viewer.isShipper && <PayerActions trip={trip} invoice={invoice} navigation={navigation} />}
    </>
  );
}
