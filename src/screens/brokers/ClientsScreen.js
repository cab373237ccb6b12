import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { Tag } from '../../components/labels';
import { CardRow } from '../../components/rows';
import { useClientPages } from '../../hooks/brokers';
import { describeClient } from './describeClient';

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const renderClient = (client) => (
    <CardRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={describeClient(t, client)}
      trailing={
        client.dueAmount > 0 ? (
          <Tag tone="warning" label={t('clients.due', { amount: client.dueAmount })} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Client', { clientId: client.id })}
    />
  );
  return (
    <Screen title={t('clients.title')}>
      <PagedList
        query={useClientPages()}
        renderItem={renderClient}
        empty={{ icon: 'people-outline', title: t('clients.emptyTitle'), message: t('clients.emptyMessage') }}
      />
      <Footer>
        <Button icon="add" label={t('clients.add')} onPress={() => navigation.navigate('EditClient')} />
      </Footer>
    </Screen>
  );
}
