import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useCommissions } from '../../hooks/brokers';
import { CommissionCard } from '../brokers/CommissionCard';

export function CommissionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('wallet.commissions')}>
      <PagedList
        query={useCommissions({})}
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
