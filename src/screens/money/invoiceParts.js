import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { HeadlineCard } from '../../components/figures';
import { StatusTag } from '../../components/labels';
import { CardRow, ListRow, Section } from '../../components/rows';
import { formatDayAndTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

export function BalanceCard({ status, total, paidAmount, balance }) {
  const { t } = useTranslation();
  const isSettled = status === 'paid' && balance === 0;
  return (
    <HeadlineCard
      label={t(isSettled ? 'invoice.paidInFull' : balance < 0 ? 'trips.refundDue' : 'invoice.balanceDue')}
      value={formatMoney(isSettled ? total : Math.abs(balance))}
      note={paidAmount > 0 && !isSettled && t('invoice.totalLessPaid', { total, paid: paidAmount })}
      tag={<StatusTag type="invoice" status={status} />}
    />
  );
}

/** @param {{ expense: import('../../api/generated/client').Expense }} props */
export function ExpenseRow({ expense, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="receipt-outline"
      title={expense.kind}
      subtitle={t(expense.receiptUrl ? 'expenses.receiptAttached' : 'expenses.noReceipt')}
      trailing={<Text weight="semibold">{formatMoney(expense.amount)}</Text>}
      onPress={onPress}
    />
  );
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
