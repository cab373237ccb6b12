import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { PhoneField, TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { QueryView } from '../../components/states';
import { useClients, useSaveClient } from '../../hooks/brokers';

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
  const clients = useClients();
  const client = clients.data?.find(({ id }) => id === clientId);
  const renderForm = () => <ClientForm client={client} navigation={navigation} />;
  return (
    <Screen title={t(clientId ? 'clients.edit' : 'clients.add')}>
      {clientId ? (
        <QueryView query={clients} isFreshRequired>
          {renderForm}
        </QueryView>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
