import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { RemoveButton } from '../../components/RemoveButton';
import { Screen } from '../../components/Screen';
import { HeadlineCard } from '../../components/figures';
import { Skeleton } from '../../components/states';
import { useClients, useCommissions, useRemoveClient } from '../../hooks/brokers';
import { formatMoney } from '../../lib/money';
import { CommissionCard } from './CommissionCard';
import { describeClient } from './describeClient';

export function ClientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const clientId = route.params?.clientId;
  const client = useClients().data?.find(({ id }) => id === clientId);
  const removeClient = useRemoveClient(clientId);
  const actions = client && (
    <>
      <IconButton
        icon="create-outline"
        isPlain
        label={t('clients.edit')}
        onPress={() => navigation.navigate('EditClient', { clientId })}
      />
      <RemoveButton name={client.name} mutation={removeClient} />
    </>
  );
  return (
    <Screen title={client?.name ?? t('clients.client')} actions={actions}>
      <PagedList
        query={useCommissions({ clientId })}
        skeleton={<Skeleton hasBanner cardCount={2} />}
        getKey={(commission) => commission.tripId}
        header={
          client && (
            <HeadlineCard
              label={t('commissions.dueTotal')}
              value={formatMoney(client.dueAmount)}
              note={describeClient(t, client)}
            />
          )
        }
        renderItem={(commission) => <CommissionCard commission={commission} />}
        empty={{
          icon: 'cash-outline',
          title: t('commissions.emptyTitle'),
          message: t('commissions.emptyMessage'),
        }}
      />
    </Screen>
  );
}
