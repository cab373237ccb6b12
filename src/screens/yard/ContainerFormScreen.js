import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { showSuccess } from '../../components/feedback';
import {
  ContainerDetailFields,
  toDetailInput,
  toDetailValues,
} from '../../components/form/ContainerDetailFields';
import { FormBody } from '../../components/form/FormBody';
import { IdentifierField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { FormSkeleton, QueryView } from '../../components/states';
import { useContainer, useSaveContainer } from '../../hooks/yards';
import { formatContainerNumber } from '../../lib/identifiers';

/** @param {{ container?: import('../../api/generated/client').Container }} props */
function ContainerForm({ yardId, container, navigation }) {
  const { t } = useTranslation();
  const saveContainer = useSaveContainer(yardId, container?.id);
  const form = useApiForm({
    defaultValues: { number: '', ...toDetailValues(container) },
    onSubmit: (values) => saveContainer.mutateAsync(toDetailInput(values)),
    onSuccess({ id, number }) {
      showSuccess(t('fleet.saved', { name: formatContainerNumber(number) }));
      if (container) navigation.goBack();
      else navigation.replace('PlaceContainer', { containerId: id });
    },
  });
  return (
    <FormBody form={form} submitLabel={t(container ? 'common.saveChanges' : 'container.addAndPlace')}>
      {!container && <IdentifierField form={form} name="number" label={t('container.number')} />}
      <ContainerDetailFields form={form} />
    </FormBody>
  );
}

export function ContainerFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const containerId = route.params?.containerId;
  const query = useContainer(containerId);
  return (
    <Screen
      title={t(containerId ? 'container.edit' : 'container.add')}
      subtitle={query.data && formatContainerNumber(query.data.number)}
    >
      {containerId ? (
        <QueryView query={query} isFreshRequired>
          {(container) => <ContainerForm container={container} navigation={navigation} />}
        </QueryView>
      ) : (
        <WithYard skeleton={<FormSkeleton />}>
          {(yard) => <ContainerForm yardId={yard.id} navigation={navigation} />}
        </WithYard>
      )}
    </Screen>
  );
}
