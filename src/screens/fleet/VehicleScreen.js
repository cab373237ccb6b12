import { useTranslation } from 'react-i18next';
import { RemoveButton } from '../../components/RemoveButton';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { DriverField } from '../../components/form/DriverField';
import { FormBody } from '../../components/form/FormBody';
import { ChoiceField } from '../../components/form/choiceFields';
import { IdentifierField, NumberField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { QueryView } from '../../components/states';
import { useIsBroker } from '../../hooks/brokers';
import { useRemoveVehicle, useSaveVehicle, useVehicles } from '../../hooks/fleet';
import { formatPlate } from '../../lib/identifiers';
import { parseDecimal } from '../../lib/money';
import { ClientField } from '../brokers/BrokerageFields';

const KINDS = ['trailer_20', 'trailer_40', 'multi_axle'];

/** @param {{ vehicle?: import('../../api/generated/client').Vehicle }} props */
function VehicleForm({ vehicle, navigation }) {
  const { t } = useTranslation();
  const isBroker = useIsBroker();
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const form = useApiForm({
    defaultValues: {
      plate: vehicle ? formatPlate(vehicle.plate) : '',
      kind: vehicle?.kind ?? 'trailer_40',
      capacityT: String(vehicle?.capacityT ?? ''),
      driverId: vehicle?.driverId ?? null,
      clientId: vehicle?.clientId ?? null,
    },
    onSubmit: (values) => saveVehicle.mutateAsync({ ...values, capacityT: parseDecimal(values.capacityT) }),
    onSuccess(saved) {
      showSuccess(t('fleet.saved', { name: formatPlate(saved.plate) }));
      navigation.goBack();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('fleet.saveVehicle')}>
      <IdentifierField form={form} name="plate" label={t('fleet.plate')} hint={t('fleet.plateHint')} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('fleet.kind')}
        hint={t(`vehicleKindNote.${form.watch('kind')}`)}
        options={KINDS.map((value) => ({ value, label: t(`vehicleKind.${value}`) }))}
      />
      <NumberField form={form} name="capacityT" label={t('fleet.capacity')} suffix={t('units.tonnesLong')} />
      {isBroker && <ClientField form={form} name="clientId" label={t('clients.truckOwner')} />}
      <DriverField form={form} label={t('fleet.usualDriver')} isOptional />
    </FormBody>
  );
}

export function VehicleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  const vehicles = useVehicles({ enabled: Boolean(vehicleId) });
  const vehicle = vehicles.data?.find(({ id }) => id === vehicleId);
  const removeVehicle = useRemoveVehicle(vehicleId);
  const renderForm = () => <VehicleForm key={vehicle?.id} vehicle={vehicle} navigation={navigation} />;
  return (
    <Screen
      title={t(vehicleId ? 'fleet.vehicle' : 'fleet.addVehicle')}
      actions={vehicle && <RemoveButton name={formatPlate(vehicle.plate)} mutation={removeVehicle} />}
    >
      {vehicleId ? (
        <QueryView query={vehicles} isFreshRequired>
          {renderForm}
        </QueryView>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
