import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { ContainerSizeField } from '../../components/form/ContainerSizeField';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { SelectField, StepperField } from '../../components/form/choiceFields';
import { NumberField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useActiveContracts, useContract } from '../../hooks/contracts';
import { useLoad, useSaveLoad } from '../../hooks/loads';
import { useTracking } from '../../hooks/shipments';
import { toIndiaDate } from '../../lib/dates';
import { CONTAINER_TYPES } from '../../lib/loads';
import { toLoadDraft } from '../../lib/shipments';
import { useUser } from '../../session/sessionStore';
import { BrokerageFields } from '../brokers/BrokerageFields';
import { LaneField } from './LaneField';
import { ModeFields } from './LegEditor';
import { LoadDetailFields } from './LoadDetailFields';
import { listFittingContracts, PriceFields } from './PriceFields';
import { toContractValues, toFormValues, toLoadInput } from './loadFormValues';

const MAX_CONTAINER_COUNT = 100;

function LoadForm({ defaultValues, editedId, navigation }) {
  const { t } = useTranslation();
  const saveLoad = useSaveLoad(editedId);
  const { orgId } = useUser();
  const activeContracts = useActiveContracts().data ?? [];
  const listContracts = (values) => (editedId ? [] : listFittingContracts(activeContracts, orgId, values));
  const findContract = (values) => listContracts(values).find(({ id }) => id === values.contractId);
  const form = useApiForm({
    defaultValues,
    fieldNames: { originCityId: 'origin', destinationCityId: 'destination', contractId: 'origin' },
    onSubmit: (values) => saveLoad.mutateAsync(toLoadInput(values, findContract(values))),
    onSuccess({ id, reference, contractId }) {
      const postedKey = contractId ? 'contracts.booked' : 'postLoad.posted';
      showSuccess(t(editedId ? 'postLoad.updated' : postedKey, { reference }));
      if (editedId) navigation.goBack();
      else navigation.replace('Load', { loadId: id });
    },
  });
  const typeOptions = CONTAINER_TYPES.map((value) => ({ value, label: t(`containerType.${value}`) }));
  const contract = findContract(form.watch());
  const submitLabel = contract
    ? t('contracts.bookAt', { amount: contract.ratePerContainer })
    : t(editedId ? 'common.saveChanges' : 'postLoad.submit');
  return (
    <FormBody form={form} submitLabel={submitLabel}>
      {editedId && <Notice message={t('postLoad.editNote')} />}
      <LaneField form={form} />
      <ModeFields form={form} />
      <Row gap="md" align="flex-start">
        <ContainerSizeField form={form} name="containerSize" isFlexible />
        <StepperField
          form={form}
          name="count"
          label={t('loads.count')}
          min={1}
          max={MAX_CONTAINER_COUNT}
          isFlexible
        />
      </Row>
      <Row gap="md" align="flex-start">
        <SelectField
          form={form}
          name="containerType"
          label={t('loads.containerType')}
          options={typeOptions}
          isFlexible
        />
        <TextField form={form} name="cargoType" label={t('loads.cargo')} isFlexible />
      </Row>
      <Row gap="md" align="flex-start">
        <NumberField
          form={form}
          name="weightT"
          label={t('loads.weight')}
          hint={t('loads.weightHint')}
          suffix={t('units.tonnesLong')}
          isFlexible
        />
        <DateField
          form={form}
          name="pickupDate"
          label={t('loads.pickupDate')}
          minDate={toIndiaDate()}
          isFlexible
        />
      </Row>
      <PriceFields form={form} contracts={listContracts(form.watch())} contract={contract} />
      <BrokerageFields form={form} />
      <LoadDetailFields form={form} />
    </FormBody>
  );
}

/** The `query` of the record that the route's params name, and `toValues`, which fills the form from it. */
function useSource({ loadId, repostId, contractId, shipmentReference }) {
  const load = useLoad(loadId ?? repostId, { enabled: Boolean(loadId ?? repostId) });
  const contract = useContract(contractId, { enabled: Boolean(contractId) });
  const tracking = useTracking(shipmentReference);
  if (loadId) return { query: load, toValues: toFormValues };
  if (repostId) return { query: load, toValues: (data) => toFormValues(data, { isRepost: true }) };
  if (contractId) return { query: contract, toValues: toContractValues };
  if (shipmentReference) return { query: tracking, toValues: (data) => toFormValues(toLoadDraft(data)) };
  return null;
}

/**
 * Posts a new load, a copy of `repostId` or one for the tracked `shipmentReference`; edits `loadId`; or books
 * under `contractId`.
 */
export function PostLoadScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const source = useSource(params);
  const renderForm = (values) => (
    <LoadForm defaultValues={values} editedId={params.loadId} navigation={navigation} />
  );
  return (
    <Screen title={t(params.loadId ? 'postLoad.editTitle' : 'postLoad.title')}>
      {source ? (
        <QueryView query={source.query} isFreshRequired>
          {(data) => renderForm(source.toValues(data))}
        </QueryView>
      ) : (
        renderForm(toFormValues())
      )}
    </Screen>
  );
}
