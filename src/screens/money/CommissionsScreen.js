import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { HeadlineCard } from '../../components/figures';
import { Skeleton } from '../../components/states';
import { useCommissions } from '../../hooks/brokers';
import { useWallet } from '../../hooks/money';
import { formatMoney } from '../../lib/money';
import { CommissionCard } from '../brokers/CommissionCard';

export function CommissionsScreen() {
  const { t } = useTranslation();
  const commissions = useCommissions({});
  const wallet = useWallet().data;
  const header = wallet && commissions.items.length > 0 && (
    <HeadlineCard label={t('wallet.dueFromClients')} value={formatMoney(wallet.commissionAmount)} />
  );
  return (
    <Screen title={t('wallet.commissions')}>
      <PagedList
        query={commissions}
        header={header}
        skeleton={<Skeleton hasBanner />}
        getKey={(commission) => commission.tripId}
        renderItem={(commission) => <CommissionCard commission={commission} />}
        empty={{
          icon: 'people-outline',
          title: t('commissions.emptyTitle'),
          message: t('commissions.emptyMessage'),
        }}
      />
    </Screen>
  );
}
