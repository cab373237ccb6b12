import { useTranslation } from 'react-i18next';
import { PaymentRow } from '../../components/PaymentRow';
import { RowGroup, Section, ValueRow } from '../../components/rows';
import { usePayments } from '../../hooks/money';
import { formatMoney } from '../../lib/money';
import { isParty } from '../../lib/trips';

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function TripMoney({ trip }) {
  const { t } = useTranslation();
  const { advanceAmount, paidAmount, pendingAmount, dueAmount } = trip.account;
  const payments = usePayments(
    { tripId: trip.id },
    { enabled: isParty(trip) && paidAmount + pendingAmount > 0 },
  ).items;
  return (
    <Section title={t('trips.money')}>
      <RowGroup>
        <ValueRow label={t('booking.agreedPrice')} value={formatMoney(trip.agreedPrice)} />
        <ValueRow label={t('loads.advance')} value={formatMoney(advanceAmount)} />
        <ValueRow label={t('trips.paid')} value={formatMoney(paidAmount)} />
        {dueAmount !== 0 && (
          <ValueRow
            label={t(dueAmount > 0 ? 'trips.dueNow' : 'trips.refundDue')}
            value={formatMoney(Math.abs(dueAmount))}
            isTotal
          />
        )}
      </RowGroup>
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </Section>
  );
}
