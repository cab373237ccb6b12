import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseSheet } from '../../components/ExpenseSheet';
import { askConfirmation, showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { StepperField } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { Card, Row } from '../../components/layout';
import { RowGroup, Section } from '../../components/rows';
import { useSaveInvoice, useSubmitInvoice } from '../../hooks/money';
import { computeInvoiceTotal } from '../../lib/invoices';
import { formatAmount, parseAmount } from '../../lib/money';
import { BalanceCard, ExpenseRow, PodSection } from './invoiceParts';

const AMOUNT_NAMES = ['freight', 'haltingRate', 'loadingFee', 'unloadingFee'];
const MAX_HALTING_DAYS = 365;

const mapAmounts = (source, convert) =>
  Object.fromEntries(AMOUNT_NAMES.map((name) => [name, convert(source[name])]));
const toCharges = (values) => ({ ...values, ...mapAmounts(values, (text) => parseAmount(text) ?? 0) });

function ExpensesField({ form }) {
  const { t } = useTranslation();
  const { value: expenses, onChange, error } = useField({ form, name: 'expenses', isOptional: true });
  const [editedIndex, setEditedIndex] = useState(null);
  const edited = expenses[editedIndex];

  function replaceEdited(...replacements) {
    onChange([...expenses.slice(0, editedIndex), ...replacements, ...expenses.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <Section
      title={t('expenses.title')}
      action={{ label: t('expenses.add'), onPress: () => setEditedIndex(expenses.length) }}
    >
      <Field error={error} hint={expenses.length === 0 && t('expenses.emptyHint')}>
        {expenses.length > 0 && (
          <RowGroup>
            {expenses.map((expense, index) => (
              <ExpenseRow key={index} expense={expense} onPress={() => setEditedIndex(index)} />
            ))}
          </RowGroup>
        )}
      </Field>
      {editedIndex !== null && (
        <ExpenseSheet
          expense={edited}
          onSave={replaceEdited}
          onRemove={edited && (() => replaceEdited())}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

/** @param {{ trip: import('../../api/generated/client').Trip, invoice: import('../../api/generated/client').Invoice | null }} props */
export function InvoiceEditor({ trip, invoice }) {
  const { t } = useTranslation();
  const saveInvoice = useSaveInvoice(trip.id);
  const submitInvoice = useSubmitInvoice();
  const initial = invoice ?? {
    freight: trip.agreedPrice,
    haltingRate: trip.account.haltingRate,
    haltingDays: 0,
    expenses: [],
  };

  async function saveCharges(values, isDraft) {
    const charges = toCharges(values);
    const question = {
      title: t('invoice.sendTitle', { amount: computeInvoiceTotal(charges) }),
      message: t('invoice.sendMessage', { name: trip.shipper.name }),
      confirmLabel: t('common.send'),
    };
    const { id } = await saveInvoice.mutateAsync(charges);
    const shouldSubmit = !isDraft && (await askConfirmation(question));
    if (shouldSubmit) await submitInvoice.mutateAsync(id);
    showSuccess(t(shouldSubmit ? 'invoice.sent' : 'invoice.draftSaved'));
  }

  const form = useApiForm({
    defaultValues: {
      ...mapAmounts(initial, (paise) => (paise ? formatAmount(paise) : '')),
      haltingDays: initial.haltingDays,
      expenses: initial.expenses,
    },
    onSubmit: saveCharges,
  });
  const total = computeInvoiceTotal(toCharges(form.watch()));
  const { paidAmount } = trip.account;
  return (
    <FormBody
      form={form}
      submitLabel={t('invoice.send')}
      secondaryAction={{ label: t('invoice.saveDraft'), onPress: () => form.submit(true) }}
    >
      <BalanceCard status="draft" total={total} paidAmount={paidAmount} balance={total - paidAmount} />
      <Card>
        <AmountField form={form} name="freight" label={t('invoice.freight')} />
        <Row gap="md" align="flex-start">
          <StepperField
            form={form}
            name="haltingDays"
            label={t('invoice.haltingDays')}
            min={0}
            max={MAX_HALTING_DAYS}
            isFlexible
          />
          <AmountField form={form} name="haltingRate" label={t('loads.haltingRate')} isOptional isFlexible />
        </Row>
        <Row gap="md" align="flex-start">
          <AmountField form={form} name="loadingFee" label={t('invoice.loadingFee')} isOptional isFlexible />
          <AmountField
            form={form}
            name="unloadingFee"
            label={t('invoice.unloadingFee')}
            isOptional
            isFlexible
          />
        </Row>
      </Card>
      <ExpensesField form={form} />
      <PodSection trip={trip} />
    </FormBody>
  );
}
