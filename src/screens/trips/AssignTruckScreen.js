import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { showSuccess } from '../../components/feedback';
import { DriverField } from '../../components/form/DriverField';
import { FormBody } from '../../components/form/FormBody';
import { VehicleField, WithVehicles } from '../../components/form/VehicleField';
import { useApiForm } from '../../components/form/useApiForm';
import { CardRow } from '../../components/rows';
import { useDrivers } from '../../hooks/fleet';
import { useAssignLeg } from '../../hooks/trips';
import { formatDay } from '../../lib/dates';
import { suggestVehicle } from '../../lib/loads';
import { describeCargo } from '../../lib/trips';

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
  return (
    <FormBody form={form} submitLabel={t('trips.assign')}>
      <CardRow
        icon="cube-outline"
        title={describeCargo(trip)}
        subtitle={`${trip.cargoType} · ${t('trips.pickupOn', { day: formatDay(trip.pickupDate) })}`}
      />
      <VehicleField
        form={form}
        vehicles={vehicles}
        cargo={trip}
        currentVehicleId={leg.vehicleId}
        onSelect={selectUsualDriver}
      />
      <DriverField form={form} label={t('fleet.driver')} />
      {driver?.isBusy && driver.id !== leg.driverId && (
        <Notice tone="warning" message={t('fleet.driverBusyWarning')} />
      )}
      {driver?.isLinked === false && <Notice message={t('fleet.seesTripOnAccepting')} />}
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
