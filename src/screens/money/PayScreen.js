import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { HeadlineCard } from '../../components/figures';
import { FormBody } from '../../components/form/FormBody';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { RowGroup, ValueRow } from '../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useInvoice, useStartPayment } from '../../hooks/money';
import { computePayableAmount } from '../../lib/invoices';
import { formatAmount, formatMoney, parseAmount } from '../../lib/money';
import { getCounterparty } from '../../lib/trips';

/** How the payable amount comes about. */
function PayableRows({ trip: { account, agreedPrice }, invoice }) {
  const { t } = useTranslation();
  const rows = [
    ...(invoice?.number
      ? [
          [t('pay.invoiceAmount', { number: invoice.number }), invoice.netAmount + invoice.tdsAmount],
          [t('invoice.tds', { percent: invoice.tdsPercent }), -invoice.tdsAmount],
        ]
      : [
          [t('booking.agreedPrice'), agreedPrice],
          [t('loads.advance'), account.advanceAmount],
        ]),
    [t('trips.paid'), -account.paidAmount],
    [t('wallet.awaitingConfirmation'), -account.pendingAmount],
  ];
  return (
    <RowGroup>
      {rows
        .filter(([, amount]) => amount !== 0)
        .map(([label, amount]) => (
          <ValueRow key={label} label={label} value={formatMoney(amount)} />
        ))}
    </RowGroup>
  );
}

function PayForm({ trip, invoice, navigation }) {
  const { t } = useTranslation();
  // Fixed when the form opens, since starting the payment brings it to zero.
  const [payableAmount] = useState(() => computePayableAmount(trip, invoice));
  const isRefund = trip.viewer.isProvider;
  const kind = isRefund ? 'refund' : invoice?.number ? 'balance' : 'advance';
  const startPayment = useStartPayment({ kind, tripId: trip.id, invoiceId: invoice?.id });
  const form = useApiForm({
    defaultValues: { amount: formatAmount(payableAmount) },
    onSubmit: ({ amount }) => startPayment.mutateAsync({ amount: parseAmount(amount) }),
    onSuccess: (payment) => navigation.replace('Payment', { paymentId: payment.id }),
  });
  if (payableAmount === 0)
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('wallet.noDuesTitle')}
        message={t('errors.nothing_payable')}
      />
    );
  return (
    <FormBody
      form={form}
      submitLabel={t(isRefund ? 'pay.submitRefund' : 'pay.submit', {
        amount: parseAmount(form.watch('amount')) ?? 0,
      })}
    >
      <HeadlineCard
        label={t(`paymentKind.${kind}`)}
        value={formatMoney(payableAmount)}
        note={t('pay.payee', {
          name: getCounterparty(trip).name,
          reference: trip.reference,
        })}
      />
      <AmountField
        form={form}
        name="amount"
        label={t('common.amount')}
        hint={t('pay.amountHint')}
        isPositive
        selectTextOnFocus
      />
      {!isRefund && <PayableRows trip={trip} invoice={invoice} />}
      <Notice tone="neutral" icon="business-outline" message={t('pay.directNote')} />
    </FormBody>
  );
}

/** Pays the trip's approved invoice, or its advance until there is one. The provider pays a refund here. */
export function PayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoice(route.params?.tripId);
  const skeleton = <Skeleton hasBanner cardCount={1} />;
  return (
    <TripScreenFrame title={t('pay.title')} hasStaleNotice={false} skeleton={skeleton} isFreshRequired>
      {(trip) => (
        <QueryView query={invoiceQuery} skeleton={skeleton} isFreshRequired>
          {(invoice) => <PayForm trip={trip} invoice={invoice} navigation={navigation} />}
        </QueryView>
      )}
    </TripScreenFrame>
  );
}
