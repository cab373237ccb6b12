import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { askConfirmation, showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { StepperField } from '../../components/form/choiceFields';
import { useApiForm } from '../../components/form/useApiForm';
import { CardRow, RowGroup, ValueRow } from '../../components/rows';
import { useBillingProfile, useHaltingSuggestion, useSaveInvoice, useSubmitInvoice } from '../../hooks/money';
import { computeInvoiceTotal, listUnbilledExpenses } from '../../lib/invoices';
import { applyPercent, formatMoney, parseAmount } from '../../lib/money';
import { ChargeField } from './ChargeField';
import { ExpensesField } from './ExpensesField';
import { BalanceCard, describeWaits, PodSection } from './invoiceParts';

const AMOUNT_NAMES = ['freight', 'haltingRate', 'loadingFee', 'unloadingFee'];
const MAX_HALTING_DAYS = 365;

const mapAmounts = (source, convert) =>
  Object.fromEntries(AMOUNT_NAMES.map((name) => [name, convert(source[name])]));
const toCharges = (values) => ({ ...values, ...mapAmounts(values, (text) => parseAmount(text) ?? 0) });

function ChargeFields({ form, trip, charges }) {
  const { t } = useTranslation();
  const suggestion = useHaltingSuggestion(trip.id).data;
  const describeChange = (billed, booked) => billed !== booked && t('invoice.bookedAt', { amount: booked });
  const applySuggestion = () => form.setValue('haltingDays', suggestion.haltingDays, { shouldDirty: true });
  return (
    <>
      <RowGroup>
        <ChargeField
          form={form}
          name="freight"
          label={t('invoice.freight')}
          note={describeChange(charges.freight, trip.agreedPrice)}
        />
        <ValueRow
          label={t('invoice.haltingLabel')}
          value={formatMoney(charges.haltingDays * charges.haltingRate)}
        >
          <StepperField
            form={form}
            name="haltingDays"
            label={t('invoice.haltingDays')}
            min={0}
            max={MAX_HALTING_DAYS}
            isLabelHidden
          />
        </ValueRow>
        {charges.haltingDays > 0 && (
          <ChargeField
            form={form}
            name="haltingRate"
            label={t('invoice.haltingRate')}
            note={describeChange(charges.haltingRate, trip.account.haltingRate)}
            isOptional
          />
        )}
        <ChargeField form={form} name="loadingFee" label={t('invoice.loadingFee')} isOptional />
        <ChargeField form={form} name="unloadingFee" label={t('invoice.unloadingFee')} isOptional />
      </RowGroup>
      {suggestion?.haltingDays > 0 && suggestion.haltingDays !== charges.haltingDays && (
        <Notice
          icon="time-outline"
          message={describeWaits(t, suggestion)}
          action={{ label: t('invoice.useSuggestion'), onPress: applySuggestion }}
        />
      )}
    </>
  );
}

/** @param {{ trip: import('../../api/generated/client').Trip, invoice: import('../../api/generated/client').Invoice | null }} props */
export function InvoiceEditor({ trip, invoice, onSent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveInvoice = useSaveInvoice(trip.id);
  const submitInvoice = useSubmitInvoice();
  const profile = useBillingProfile().data;
  const initial = invoice ?? {
    status: 'draft',
    freight: trip.agreedPrice,
    haltingRate: trip.account.haltingRate,
    haltingDays: 0,
    expenses: listUnbilledExpenses(trip, []),
  };
  const isDisputed = initial.status === 'disputed';

  async function saveCharges(values, isDraft) {
    const { id, netAmount } = await saveInvoice.mutateAsync(toCharges(values));
    const question = {
      title: t('invoice.sendTitle', { amount: netAmount }),
      message: t('invoice.sendMessage', { name: trip.shipper.name }),
      confirmLabel: t('common.send'),
    };
    if (isDraft || !(await askConfirmation(question)))
      return showSuccess(t(isDisputed ? 'invoice.correctionSaved' : 'invoice.draftSaved'));
    await submitInvoice.mutateAsync(id);
    showSuccess(t('invoice.sent'));
    onSent();
  }

  const form = useApiForm({
    defaultValues: {
      ...mapAmounts(initial, (paise) => (paise ? formatMoney(paise) : '')),
      haltingDays: initial.haltingDays,
      expenses: initial.expenses,
    },
    onSubmit: saveCharges,
  });
  const charges = toCharges(form.watch());
  const total = computeInvoiceTotal(charges);
  const netAmount =
    total + (profile?.gstTreatment === 'forward_charge' ? applyPercent(total, profile.gstPercent) : 0);
  const { paidAmount } = trip.account;
  return (
    <FormBody
      form={form}
      submitLabel={t(isDisputed ? 'invoice.sendAgain' : 'invoice.send')}
      secondaryAction={{
        label: t(isDisputed ? 'common.save' : 'invoice.saveDraft'),
        onPress: () => form.submit(true),
      }}
    >
      <BalanceCard status={initial.status} netAmount={netAmount} paidAmount={paidAmount} />
      {isDisputed && <Notice tone="error" icon="chatbox-outline" message={invoice.history.at(-1).note} />}
      <ChargeFields form={form} trip={trip} charges={charges} />
      <ExpensesField form={form} trip={trip} />
      <PodSection trip={trip} />
      {profile && (
        <CardRow
          icon="calculator-outline"
          title={t(`gst.${profile.gstTreatment}`, { percent: profile.gstPercent })}
          subtitle={t(profile.party.address ? `gstNote.${profile.gstTreatment}` : 'billing.addAddress')}
          onPress={() => navigation.navigate('Billing')}
        />
      )}
    </FormBody>
  );
}
