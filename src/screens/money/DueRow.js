import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/OrgLabel';
import { Text } from '../../components/Text';
import { Column } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { formatAge } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { formatMoney } from '../../lib/money';

/** An amount over its direction. `amount` is positive to receive. */
export function DueAmount({ amount, note, noteColor }) {
  const { t } = useTranslation();
  return (
    <Column align="flex-end">
      <Text weight="bold">{formatMoney(Math.abs(amount))}</Text>
      <Text variant="caption">{t(amount > 0 ? 'wallet.toReceive' : 'wallet.toPay')}</Text>
      {note ? (
        <Text variant="caption" weight="medium" color={noteColor}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/**
 * Other props go to the `CardRow`.
 * @param {{ due: import('../../api/generated/client').Due }} props
 */
export function DueRow({ due, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status =
    due.pendingAmount >= Math.abs(due.amount)
      ? { note: t('status.payment.created'), noteColor: 'warning' }
      : due.isOverdue && { note: t('wallet.overdue'), noteColor: 'error' };
  return (
    <CardRow
      leading={<Avatar name={due.counterparty.name} />}
      title={due.counterparty.name}
      subtitle={`${formatLane(due)}\n${t(`paymentKind.${due.kind}`)} · ${formatAge(due.dueSince)}`}
      trailing={<DueAmount amount={due.amount} {...status} />}
      onPress={() => navigation.navigate(due.invoiceId ? 'Invoice' : 'Trip', { tripId: due.tripId })}
      {...row}
    />
  );
}
