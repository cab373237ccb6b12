import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PaymentRow } from '../../components/PaymentRow';
import { Body } from '../../components/Screen';
import { ChipGroup } from '../../components/choices';
import { Field } from '../../components/form/Input';
import { Section } from '../../components/rows';
import { useBillingProfile, useHaltingSuggestion, usePayments } from '../../hooks/money';
import { applyPercent } from '../../lib/money';
import { isParty } from '../../lib/trips';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceLines } from './InvoiceLines';
import { DisputeHistory } from './disputeParts';
import { BalanceCard, describeWaits, PodSection } from './invoiceParts';

function TdsChoice({ value, onChange }) {
  const { t } = useTranslation();
  const percents = useBillingProfile().data?.rates.tdsPercents;
  if (!percents) return null;
  return (
    <Field label={t('invoice.withholdTds')} hint={t('invoice.tdsHint')}>
      <ChipGroup
        label={t('invoice.withholdTds')}
        options={percents.map((percent) => ({
          value: percent,
          label: percent ? `${percent}%` : t('common.none'),
        }))}
        value={value}
        isStretched
        onChange={onChange}
      />
    </Field>
  );
}

/** @param {{ trip: import('../../api/generated/client').Trip, invoice: import('../../api/generated/client').Invoice }} props */
export function InvoiceView({ trip, invoice, onRefresh, onCorrect }) {
  const { t } = useTranslation();
  const { isShipper, isProvider } = trip.viewer;
  const payments = usePayments({ tripId: trip.id }, { enabled: isParty(trip) }).items;
  const isHaltingOpen = invoice.haltingDays > 0 && !invoice.number;
  const suggestion = useHaltingSuggestion(trip.id, { enabled: isHaltingOpen }).data;
  const [tdsPercent, setTdsPercent] = useState(0);
  const isApproving = isShipper && invoice.status === 'submitted';
  const isDisputed = invoice.status === 'disputed';
  const tdsAmount = isApproving ? applyPercent(invoice.total, tdsPercent) : invoice.tdsAmount;
  return (
    <>
      <Body onRefresh={onRefresh}>
        <BalanceCard {...invoice} netAmount={invoice.netAmount + invoice.tdsAmount} tdsAmount={tdsAmount} />
        {isProvider && invoice.status === 'submitted' && (
          <Notice message={t('invoice.awaitingApproval', { name: trip.shipper.name })} />
        )}
        {isDisputed && (
          <Notice
            tone="warning"
            message={t(isProvider ? 'dispute.ownNextStep' : 'dispute.nextStep', { name: trip.provider.name })}
          />
        )}
        {isDisputed && <DisputeHistory invoice={invoice} />}
        <InvoiceLines trip={trip} invoice={invoice} />
        {isHaltingOpen && suggestion && (
          <Notice
            tone={invoice.haltingDays > suggestion.haltingDays ? 'warning' : 'neutral'}
            icon="time-outline"
            message={describeWaits(t, suggestion)}
          />
        )}
        {isApproving && <TdsChoice value={tdsPercent} onChange={setTdsPercent} />}
        <PodSection trip={trip} />
        {payments.length > 0 && (
          <Section title={t('wallet.view.payments')}>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Section>
        )}
        {!isDisputed && <DisputeHistory invoice={invoice} />}
      </Body>
      <InvoiceActions trip={trip} invoice={invoice} tdsPercent={tdsPercent} onCorrect={onCorrect} />
    </>
  );
}
