import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../hooks/fleet';
import { formatPlate } from '../../lib/identifiers';
import { findFitError } from '../../lib/loads';
import { Notice } from '../Notice';
import { EmptyState, QueryView } from '../states';
import { SelectField } from './choiceFields';

/** Renders `children(vehicles)` once the org has a vehicle, and offers to add the first until then. */
export function WithVehicles({ isRequired = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('fleet.addVehicle'), onPress: () => navigation.navigate('Vehicle') };
  return (
    <QueryView query={useVehicles()} hasStaleNotice={false} isFreshRequired>
      {(vehicles) =>
        vehicles.length === 0 && isRequired ? (
          <EmptyState
            icon="bus-outline"
            title={t('fleet.noVehiclesTitle')}
            message={t('fleet.noVehiclesMessage')}
            action={action}
          />
        ) : (
          children(vehicles)
        )
      }
    </QueryView>
  );
}

/** Holds `vehicleId`. With `cargo`, a load or trip, the vehicles that cannot carry it say why. */
export function VehicleField({ form, vehicles, cargo, currentVehicleId, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeVehicle = (vehicle) =>
    [
      t(`vehicleKind.${vehicle.kind}`),
      t('units.tonnes', { weight: vehicle.capacityT }),
      vehicle.driverName ?? t('fleet.noDriver'),
    ].join(' · ');
  const options = vehicles.map((vehicle) => {
    const fitError = cargo && findFitError(vehicle, cargo);
    const note = fitError
      ? t(`errors.${fitError}`)
      : describeVehicle(vehicle) + (vehicle.isBusy ? ` · ${t('fleet.busy')}` : '');
    return { value: vehicle.id, label: formatPlate(vehicle.plate), note, isDisabled: Boolean(fitError) };
  });
  const hasNoFit = options.every((option) => option.isDisabled);
  const selected = vehicles.find((vehicle) => vehicle.id === form.watch('vehicleId'));
  return (
    <>
      <SelectField
        form={form}
        name="vehicleId"
        label={t('fleet.vehicle')}
        hint={selected ? describeVehicle(selected) : hasNoFit && t('fleet.noVehicleFits')}
        options={options}
        addAction={{ label: t('fleet.addVehicle'), onPress: () => navigation.navigate('Vehicle') }}
        onSelect={onSelect}
      />
      {selected?.isBusy && selected.id !== currentVehicleId && (
        <Notice tone="warning" message={t('fleet.vehicleBusyWarning')} />
      )}
    </>
  );
}
