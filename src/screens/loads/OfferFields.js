import { useTranslation } from 'react-i18next';
import { VehicleField, WithVehicles } from '../../components/form/VehicleField';
import { StepperField } from '../../components/form/choiceFields';
import { QueryView } from '../../components/states';
import { useLoad } from '../../hooks/loads';
import { countRemaining, suggestVehicle } from '../../lib/loads';
import { BrokerageFields, toBrokerageValues } from '../brokers/BrokerageFields';

const startsByRoad = (load) => load.legs[0].mode === 'road';

/** Renders `children({ load, vehicles })` with what a bid or a Book now needs. */
export function WithOfferData({ loadId, children }) {
  return (
    <QueryView query={useLoad(loadId)} isFreshRequired>
      {(load) => (
        <WithVehicles isRequired={startsByRoad(load)}>
          {(vehicles) => children({ load, vehicles })}
        </WithVehicles>
      )}
    </QueryView>
  );
}

export function buildOfferValues(load, vehicles) {
  const vehicle = startsByRoad(load) ? suggestVehicle(vehicles, load) : null;
  return {
    vehicleId: vehicle?.id ?? null,
    brokerage: toBrokerageValues(load.brokerage ?? vehicle),
    containerCount: countRemaining(load),
  };
}

/** The truck for the first container, how many containers the offer covers, and a broker's client. */
export function OfferFields({ form, load, vehicles }) {
  const { t } = useTranslation();
  const remainingCount = countRemaining(load);
  const selectOwner = (vehicleId) =>
    form.setValue('brokerage.clientId', vehicles.find(({ id }) => id === vehicleId).clientId ?? null);
  return (
    <>
      {startsByRoad(load) && (
        <VehicleField form={form} vehicles={vehicles} cargo={load} onSelect={selectOwner} />
      )}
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
      <BrokerageFields form={form} />
    </>
  );
}
