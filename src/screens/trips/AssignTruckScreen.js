import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { VehicleField, WithVehicles } from '../../components/form/VehicleField';
import { SelectField } from '../../components/form/choiceFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useDrivers } from '../../hooks/fleet';
import { useAssignLeg } from '../../hooks/trips';
import { formatPhone } from '../../lib/identifiers';
import { suggestVehicle } from '../../lib/loads';

function AssignmentForm({ trip, leg, vehicles, navigation }) {
  const { t } = useTranslation();
  const drivers = useDrivers().data ?? [];
  const assignLeg = useAssignLeg(trip.id, leg.seq);
  const initialVehicle = vehicles.find(({ id }) => id === leg.vehicleId) ?? suggestVehicle(vehicles, trip);
  const form = useApiForm({
    defaultValues: {
      vehicleId: initialVehicle?.id ?? null,
      driverId: leg.driverId ?? initialVehicle?.driverId ?? null,
    },
    onSubmit: assignLeg.mutateAsync,
    onSuccess() {
      showSuccess(t('trips.assigned'));
      navigation.goBack();
    },
  });

  function selectUsualDriver(vehicleId) {
    const { driverId } = vehicles.find(({ id }) => id === vehicleId);
    if (driverId) form.setValue('driverId', driverId, { shouldValidate: true });
  }

  const driver = drivers.find(({ id }) => id === form.watch('driverId'));
  const driverOptions = drivers.map(({ id, name, phone, isBusy }) => ({
    value: id,
    label: name,
    note: formatPhone(phone) + (isBusy ? ` · ${t('fleet.busy')}` : ''),
  }));
  return (
    <FormBody form={form} submitLabel={t('trips.assign')}>
      <VehicleField
        form={form}
        vehicles={vehicles}
        cargo={trip}
        currentVehicleId={leg.vehicleId}
        onSelect={selectUsualDriver}
      />
      <SelectField form={form} name="driverId" label={t('fleet.driver')} options={driverOptions} />
      {driver?.isBusy && driver.id !== leg.driverId && (
        <Notice tone="warning" message={t('fleet.driverBusyWarning')} />
      )}
      {driver?.isLinked === false && <Notice message={t('fleet.seesTripOnAccepting')} />}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('fleet.addDriver')}
        onPress={() => navigation.navigate('Driver')}
      />
    </FormBody>
  );
}

/** Assigns the leg `legSeq`, or the current one. */
export function AssignTruckScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <TripScreenFrame title={t('trips.assignTitle')} isFreshRequired>
      {(trip) => (
        <WithVehicles>
          {(vehicles) => (
            <AssignmentForm
              trip={trip}
              leg={trip.legs[Number(route.params.legSeq ?? trip.currentLegSeq) - 1]}
              vehicles={vehicles}
              navigation={navigation}
            />
          )}
        </WithVehicles>
      )}
    </TripScreenFrame>
  );
}
