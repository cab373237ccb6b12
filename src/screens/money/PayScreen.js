import { useTranslation } from 'react-i18next';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { HeadlineCard } from '../../components/figures';
import { FormBody } from '../../components/form/FormBody';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { QueryView } from '../../components/states';
import { useInvoice, useStartPayment } from '../../hooks/money';
import { formatAmount, formatMoney, parseAmount } from '../../lib/money';

function PayForm({ trip, invoice, navigation }) {
  const { t } = useTranslation();
  const { advanceAmount, paidAmount, pendingAmount } = trip.account;
  const isBalance = invoice?.status === 'approved';
  const payableAmount = Math.max(
    0,
    (isBalance ? invoice.balance : advanceAmount - paidAmount) - pendingAmount,
  );
  const startPayment = useStartPayment({ tripId: trip.id, invoiceId: isBalance ? invoice.id : undefined });
  const form = useApiForm({
    defaultValues: { amount: formatAmount(payableAmount) },
    onSubmit: ({ amount }) => startPayment.mutateAsync({ amount: parseAmount(amount) }),
    onSuccess: (payment) => navigation.replace('Payment', { paymentId: payment.id }),
  });
  return (
    <FormBody form={form} submitLabel={t('pay.submit', { amount: parseAmount(form.watch('amount')) ?? 0 })}>
      <HeadlineCard
        label={t(isBalance ? 'invoice.balanceDue' : 'loads.advance')}
        value={formatMoney(payableAmount)}
        note={t('pay.payee', { name: trip.provider.name, reference: trip.reference })}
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

/** Pays the trip's approved invoice, or its advance until there is one. */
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
