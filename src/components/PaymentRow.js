import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../lib/dates';
import { formatMoney } from '../lib/money';
import { Text } from './Text';
import { StatusTag } from './labels';
import { Column } from './layout';
import { CardRow } from './rows';

/** @param {{ payment: import('../api/generated/client').Payment }} props */
export function PaymentRow({ payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isIncoming = payment.direction === 'in';
  const isCaptured = payment.status === 'captured';
  const trailing = (
    <Column gap="xs" align="flex-end">
      <Text weight="bold" color={isCaptured && isIncoming ? 'success' : 'ink'}>
        {isIncoming ? '+' : '−'}
        {formatMoney(payment.amount)}
      </Text>
      {!isCaptured && <StatusTag type="payment" status={payment.status} />}
    </Column>
  );
  return (
    <CardRow
      icon={isIncoming ? 'arrow-down' : 'arrow-up'}
      tone={isCaptured && isIncoming ? 'success' : 'neutral'}
      title={(isIncoming ? payment.payer : payment.payee).name}
      subtitle={[t(`paymentKind.${payment.kind}`), payment.tripReference, formatDay(payment.createdAt)].join(
        ' · ',
      )}
      trailing={trailing}
      onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
    />
  );
}
