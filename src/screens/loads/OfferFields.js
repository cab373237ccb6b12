import { useTranslation } from 'react-i18next';
import { VehicleField, WithVehicles } from '../../components/form/VehicleField';
import { StepperField } from '../../components/form/choiceFields';
import { QueryView } from '../../components/states';
import { useLoad } from '../../hooks/loads';
import { countRemaining, suggestVehicle } from '../../lib/loads';

const startsByRoad = (load) => load.legs[0].mode === 'road';

/** Renders `children({ load, vehicles })` with what a bid or a Book now needs. */
export function WithOfferData({ loadId, children }) {
  return (
    <QueryView query={useLoad(loadId)}>
      {(load) => (
        <WithVehicles isRequired={startsByRoad(load)}>
          {(vehicles) => children({ load, vehicles })}
        </WithVehicles>
      )}
    </QueryView>
  );
}

export function buildOfferValues(load, vehicles) {
  return {
    vehicleId: startsByRoad(load) ? (suggestVehicle(vehicles, load)?.id ?? null) : null,
    containerCount: countRemaining(load),
  };
}

/** The truck for the first container, and how many containers the offer covers. */
export function OfferFields({ form, load, vehicles }) {
  const { t } = useTranslation();
  const remainingCount = countRemaining(load);
  return (
    <>
      {startsByRoad(load) && <VehicleField form={form} vehicles={vehicles} cargo={load} />}
      {(remainingCount > 1 || form.watch('containerCount') > 1) && (
        <StepperField
          form={form}
          name="containerCount"
          label={t('bids.containerCount')}
          hint={t('bids.containerCountHint', { count: remainingCount })}
          min={1}
          max={remainingCount}
        />
      )}
    </>
  );
}
