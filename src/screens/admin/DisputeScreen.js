import { useTranslation } from 'react-i18next';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { askConfirmation, showSuccess } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { FormBody } from '../../components/form/FormBody';
import { StepperField, SwitchField } from '../../components/form/choiceFields';
import { AmountField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { CardRow, Section } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useDecideDispute } from '../../hooks/admin';
import { useInvoice } from '../../hooks/money';
import { computeInvoiceTotal } from '../../lib/invoices';
import { formatAmount, formatMoney, parseAmount } from '../../lib/money';
import { InvoiceLines } from '../money/InvoiceLines';
import { DisputeHistory } from '../money/disputeParts';
import { PodSection } from '../money/invoiceParts';

const AMOUNT_NAMES = ['freight', 'haltingRate', 'loadingFee', 'unloadingFee'];

/** @returns {import('../../api/generated/client').InvoiceInput} */
function toCharges(invoice, values) {
  return {
    ...Object.fromEntries(AMOUNT_NAMES.map((name) => [name, parseAmount(values[name]) ?? 0])),
    haltingDays: values.haltingDays,
    expenses: invoice.expenses.filter((_, index) => values.allowedExpenses[index]),
  };
}

function DecisionForm({ trip, invoice, navigation }) {
  const { t } = useTranslation();
  const decideDispute = useDecideDispute(invoice.id);
  const form = useApiForm({
    defaultValues: {
      ...Object.fromEntries(AMOUNT_NAMES.map((name) => [name, formatAmount(invoice[name])])),
      haltingDays: invoice.haltingDays,
      allowedExpenses: invoice.expenses.map(() => true),
      note: '',
    },
    onSubmit: (values) =>
      decideDispute.mutateAsync({
        note: values.note,
        charges: toCharges(invoice, values),
        expectedTotal: invoice.total,
      }),
    onSuccess({ total }) {
      showSuccess(t('admin.decided', { amount: total }));
      navigation.goBack();
    },
  });
  const amount = computeInvoiceTotal(toCharges(invoice, form.watch()));

  async function confirmDecision() {
    const question = {
      title: t('admin.decideQuestion', { amount }),
      message: t('invoice.approveMessage'),
      confirmLabel: t('common.confirm'),
    };
    // Submitting an invalid form sends nothing, and focuses its first error.
    if (!(await form.trigger()) || (await askConfirmation(question))) await form.submit();
  }

  return (
    <FormBody form={{ ...form, submit: confirmDecision }} submitLabel={t('admin.decide', { amount })}>
      <HeadlineCard
        label={t('admin.billed')}
        value={formatMoney(invoice.total)}
        note={t('admin.billedBy', { provider: trip.provider.name, shipper: trip.shipper.name })}
      />
      <DisputeHistory invoice={invoice} />
      <InvoiceLines trip={trip} invoice={invoice} />
      <PodSection trip={trip} />
      <CardRow
        icon="navigate-outline"
        title={t('payment.viewTrip', { reference: trip.reference })}
        subtitle={t('admin.tripEvidence')}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
      />
      <Section title={t('admin.decision')}>
        <AmountField form={form} name="freight" label={t('invoice.freight')} />
        <Row gap="md" align="flex-start">
          <StepperField
            form={form}
            name="haltingDays"
            label={t('invoice.haltingDays')}
            min={0}
            max={365}
            isFlexible
          />
          <AmountField form={form} name="haltingRate" label={t('loads.haltingRate')} isFlexible />
        </Row>
        <Row gap="md" align="flex-start">
          <AmountField form={form} name="loadingFee" label={t('invoice.loadingFee')} isFlexible />
          <AmountField form={form} name="unloadingFee" label={t('invoice.unloadingFee')} isFlexible />
        </Row>
        {invoice.expenses.map((expense, index) => (
          <SwitchField
            key={index}
            form={form}
            name={`allowedExpenses.${index}`}
            label={t('admin.allowExpense', { kind: expense.kind, amount: expense.amount })}
          />
        ))}
        <TextField
          form={form}
          name="note"
          label={t('admin.decisionNote')}
          hint={t('admin.decisionHint')}
          multiline
          maxLength={1000}
        />
      </Section>
    </FormBody>
  );
}

export function DisputeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useInvoice(route.params?.tripId);
  return (
    <TripScreenFrame title={t('admin.dispute')} hasStaleNotice={false}>
      {(trip) => (
        <QueryView query={query} isFreshRequired>
          {(invoice) =>
            invoice?.status === 'disputed' ? (
              <DecisionForm key={invoice.total} trip={trip} invoice={invoice} navigation={navigation} />
            ) : (
              <EmptyState icon="checkmark-done" tone="success" title={t('admin.noLongerDisputed')} />
            )
          }
        </QueryView>
      )}
    </TripScreenFrame>
  );
}
