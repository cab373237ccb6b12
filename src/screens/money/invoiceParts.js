import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeadlineCard } from '../../components/figures';
import { StatusTag } from '../../components/labels';
import { CardRow, Section } from '../../components/rows';
import { formatDayAndTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

/** `netAmount` is the total with any forward-charge GST, before TDS. */
export function BalanceCard({ status, netAmount, tdsAmount = 0, paidAmount }) {
  const { t } = useTranslation();
  const balance = netAmount - tdsAmount - paidAmount;
  const isSettled = status === 'paid' && balance === 0;
  const amounts = { total: netAmount, paid: paidAmount, tds: tdsAmount };
  const hasNote = !isSettled && paidAmount + tdsAmount > 0;
  return (
    <HeadlineCard
      label={t(isSettled ? 'invoice.paidInFull' : balance < 0 ? 'trips.refundDue' : 'invoice.balanceDue')}
      value={formatMoney(isSettled ? paidAmount : Math.abs(balance))}
      note={hasNote && t(tdsAmount > 0 ? 'invoice.totalLessPaidAndTds' : 'invoice.totalLessPaid', amounts)}
      tag={<StatusTag type="invoice" status={status} />}
    />
  );
}

/** @param {import('../../api/generated/client').HaltingSuggestion} suggestion */
export function describeWaits(t, { pickupWaitMinutes, deliveryWaitMinutes, haltingDays }) {
  const formatWait = (minutes) => t('dates.hours', { count: Math.round(minutes / 60) });
  const waits = { pickup: formatWait(pickupWaitMinutes), delivery: formatWait(deliveryWaitMinutes) };
  return t('invoice.recordedWaits', { ...waits, count: haltingDays });
}

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function PodSection({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pod] = trip.pods;
  if (!pod) return null;
  return (
    <Section title={t('pod.title')}>
      <CardRow
        icon="checkmark-done"
        tone="success"
        title={t('pod.receivedBy', { name: pod.receiverName })}
        subtitle={formatDayAndTime(pod.capturedAt)}
        onPress={() => navigation.navigate('Pod', { tripId: trip.id })}
      />
    </Section>
  );
}
