import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { ChoiceField, SelectField, StepperField, SwitchField } from '../../components/form/choiceFields';
import { AmountField, NumberField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useLoad, useSaveLoad } from '../../hooks/loads';
import { toIndiaDate } from '../../lib/dates';
import { CONTAINER_SIZES, CONTAINER_TYPES } from '../../lib/loads';
import { LaneField } from './LaneField';
import { LoadDetailFields } from './LoadDetailFields';
import { toFormValues, toLoadInput } from './loadFormValues';

const MAX_CONTAINER_COUNT = 100;

function LoadForm({ defaultValues, editedId, navigation }) {
  const { t } = useTranslation();
  const saveLoad = useSaveLoad(editedId);
  const form = useApiForm({
    defaultValues,
    fieldNames: { originCityId: 'origin', destinationCityId: 'destination' },
    onSubmit: (values) => saveLoad.mutateAsync(toLoadInput(values)),
    onSuccess({ id, reference }) {
      showSuccess(t(editedId ? 'postLoad.updated' : 'postLoad.posted', { reference }));
      if (editedId) navigation.goBack();
      else navigation.replace('Load', { loadId: id });
    },
  });
  const sizeOptions = CONTAINER_SIZES.map((size) => ({ value: size, label: t('units.feet', { size }) }));
  const typeOptions = CONTAINER_TYPES.map((value) => ({ value, label: t(`containerType.${value}`) }));
  return (
    <FormBody form={form} submitLabel={t(editedId ? 'common.saveChanges' : 'postLoad.submit')}>
      {editedId && <Notice message={t('postLoad.editNote')} />}
      <LaneField form={form} />
      <Row gap="md" align="flex-start">
        <ChoiceField
          form={form}
          name="containerSize"
          label={t('loads.containerSize')}
          options={sizeOptions}
          isFlexible
        />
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
      <AmountField form={form} name="targetPrice" label={t('loads.targetPrice')} isPositive />
      <SwitchField
        form={form}
        name="broadcast"
        label={t('postLoad.broadcast')}
        hint={t('postLoad.broadcastHint')}
      />
      <LoadDetailFields form={form} />
    </FormBody>
  );
}

/** Posts a new load, edits `loadId`, or posts a copy of `repostId`. */
export function PostLoadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { loadId, repostId } = route.params ?? {};
  const sourceId = loadId ?? repostId;
  const source = useLoad(sourceId, { enabled: Boolean(sourceId) });
  const renderForm = (load) => (
    <LoadForm
      defaultValues={toFormValues(load, { isRepost: !loadId })}
      editedId={loadId}
      navigation={navigation}
    />
  );
  return (
    <Screen title={t(loadId ? 'postLoad.editTitle' : 'postLoad.title')}>
      {sourceId ? (
        <QueryView query={source} isFreshRequired>
          {renderForm}
        </QueryView>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
