import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../lib/money';
import { PhotoSheet } from './Photo';
import { Text } from './Text';
import { ListRow } from './rows';

/**
 * Without `onPress`, a tap shows its receipt.
 * @param {{ expense: import('../api/generated/client').Expense & { isPending?: boolean } }} props
 */
export function ExpenseRow({ expense: { kind, amount, receiptUrl, isPending }, onPress }) {
  const { t } = useTranslation();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const receiptKey = receiptUrl ? 'expenses.receiptAttached' : 'expenses.noReceipt';
  return (
    <>
      <ListRow
        icon="receipt-outline"
        title={kind}
        subtitle={t(isPending ? 'outbox.notSent' : receiptKey)}
        trailing={<Text weight="semibold">{formatMoney(amount)}</Text>}
        onPress={onPress ?? (receiptUrl ? () => setIsReceiptOpen(true) : undefined)}
      />
      {isReceiptOpen && <PhotoSheet uri={receiptUrl} label={kind} onClose={() => setIsReceiptOpen(false)} />}
    </>
  );
}
