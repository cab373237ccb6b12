import { useTranslation } from 'react-i18next';
import { runMutation } from '../../components/feedback';
import { useWithdrawBid } from '../../hooks/bids';

/**
 * The `{ label, isDisabled, onPress }` of a button that asks, withdraws `bid`, then calls `onWithdrawn`.
 * Undefined unless the bid is active.
 * @param {import('../../api/generated/client').Bid} [bid]
 */
export function useBidWithdrawal(bid, onWithdrawn) {
  const { t } = useTranslation();
  const withdrawBid = useWithdrawBid();
  if (bid?.status !== 'active') return undefined;
  async function confirmWithdrawal() {
    const question = {
      title: t('bids.withdrawTitle', { amount: bid.amount }),
      confirmLabel: t('bids.withdraw'),
      isDestructive: true,
    };
    if (await runMutation(withdrawBid, { input: bid.id, question, successMessage: t('bids.withdrawn') }))
      onWithdrawn?.();
  }
  return { label: t('bids.withdraw'), isDisabled: withdrawBid.isPending, onPress: confirmWithdrawal };
}
