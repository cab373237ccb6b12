import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { HeadlineCard } from '../../components/figures';
import { FormBody } from '../../components/form/FormBody';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { EmptyState, QueryView } from '../../components/states';
import { useInvoice, useStartPayment } from '../../hooks/money';
import { computePayableAmount } from '../../lib/invoices';
import { formatAmount, formatMoney, parseAmount } from '../../lib/money';
import { getCounterparty } from '../../lib/trips';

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
    </FormBody>
  );
}

/** Pays the trip's approved invoice, or its advance until there is one. The provider pays a refund here. */
export function PayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoice(route.params?.tripId);
  return (
    <TripScreenFrame title={t('pay.title')} hasStaleNotice={false} isFreshRequired>
      {(trip) => (
        <QueryView query={invoiceQuery} isFreshRequired>
          {(invoice) => <PayForm trip={trip} invoice={invoice} navigation={navigation} />}
        </QueryView>
      )}
    </TripScreenFrame>
  );
}
