import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { FormBody } from '../../components/form/FormBody';
import { PhoneField, TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { Tag } from '../../components/labels';
import { CardRow } from '../../components/rows';
import { QueryView } from '../../components/states';
import {
  useClientPages,
  useClients,
  useCommissions,
  useRemoveClient,
  useSaveClient,
} from '../../hooks/brokers';
import { formatPhone } from '../../lib/identifiers';
import { formatMoney } from '../../lib/money';
import { RemoveButton } from '../fleet/RemoveButton';
import { CommissionCard } from './CommissionCard';

/** @param {import('../../api/generated/client').BrokerClient} client */
function describeClient(t, { phone, vehicleCount }) {
  return [phone && formatPhone(phone), vehicleCount > 0 && t('clients.truckCount', { count: vehicleCount })]
    .filter(Boolean)
    .join(' · ');
}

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

function ClientForm({ client, navigation }) {
  const { t } = useTranslation();
  const saveClient = useSaveClient(client?.id);
  const form = useApiForm({
    defaultValues: { name: client?.name ?? '', phone: client?.phone?.replace('+91', '') ?? '' },
    onSubmit: ({ name, phone }) => saveClient.mutateAsync({ name, phone: omitBlank(phone) }),
    onSuccess({ name }) {
      showSuccess(t('fleet.saved', { name }));
      navigation.goBack();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('clients.save')}>
      <TextField
        form={form}
        name="name"
        label={t('clients.name')}
        hint={t('clients.nameHint')}
        autoCapitalize="words"
      />
      <PhoneField
        form={form}
        name="phone"
        label={t('common.mobileNumber')}
        hint={t('common.optional')}
        isOptional
      />
    </FormBody>
  );
}

export function EditClientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const clientId = route.params?.clientId;
  return (
    <Screen title={t(clientId ? 'clients.edit' : 'clients.add')}>
      <QueryView query={useClients()}>
        {(clients) => (
          <ClientForm client={clients.find(({ id }) => id === clientId)} navigation={navigation} />
        )}
      </QueryView>
    </Screen>
  );
}
