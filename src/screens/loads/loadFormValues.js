import { omitBlank } from '../../components/form/useApiForm';
import { toIndiaDate } from '../../lib/dates';
import { formatAmount, parseAmount, parseDecimal } from '../../lib/money';
import { toBrokerageInput, toBrokerageValues } from '../brokers/BrokerageFields';

const DEFAULT_ADVANCE_PERCENT = 70;
const DEFAULT_LEGS = ['road', 'rail', 'road'].map((mode) => ({ mode, to: null }));

function toLegsInput(legs, origin, destination) {
  const cities = [origin, ...legs.slice(0, -1).map((leg) => leg.to), destination];
  return legs.map(({ mode }, index) => ({
    mode,
    fromCityId: cities[index].id,
    toCityId: cities[index + 1].id,
  }));
}

const toStopValues = (stop) => ({
  address: stop?.address ?? '',
  contactName: stop?.contactName ?? '',
  contactPhone: stop?.contactPhone?.replace('+91', '') ?? '',
});
const toStopInput = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, text]) => [name, omitBlank(text)]));

/**
 * The form's values for a new load, or for editing or reposting `load`.
 * @param {Partial<import('../../api/generated/client').Load>} [load]
 */
export function toFormValues(load = {}, { isRepost } = {}) {
  // Dates and the bill of lading belong to one shipment, so a repost starts without them.
  const shipment = isRepost ? {} : load;
  return {
    origin: load.origin ?? null,
    destination: load.destination ?? null,
    mode: load.legs?.length > 1 ? 'multimodal' : (load.mode ?? 'road'),
    legs: load.legs?.length > 1 ? load.legs.map(({ mode, to }) => ({ mode, to })) : DEFAULT_LEGS,
    contractId: load.contractId ?? null,
    brokerage: toBrokerageValues(load.brokerage),
    containerSize: load.containerSize ?? 40,
    containerType: load.containerType ?? 'dry',
    isHighCube: load.isHighCube ?? false,
    count: load.count ?? 1,
    cargoType: load.cargoType ?? '',
    weightT: String(load.weightT ?? ''),
    pickupDate: shipment.pickupDate ?? toIndiaDate(new Date(), 1),
    targetPrice: load.targetPrice ? formatAmount(load.targetPrice) : '',
    broadcast: load.broadcast ?? true,
    advancePercent: load.advancePercent ?? DEFAULT_ADVANCE_PERCENT,
    haltingRate: load.haltingRate ? formatAmount(load.haltingRate) : '',
    movement: load.movement ?? 'domestic',
    shippingLine: load.shippingLine ?? '',
    shipmentReference: shipment.shipmentReference ?? '',
    emptyReturnDepot: load.emptyReturnDepot ?? '',
    emptyReturnDate: shipment.emptyReturnDate ?? null,
    pickup: toStopValues(load.pickup),
    delivery: toStopValues(load.delivery),
  };
}

/**
 * @param {import('../../api/generated/client').Contract} [contract] The one to book under.
 * @returns {import('../../api/generated/client').LoadInput}
 */
export function toLoadInput({ origin, destination, ...values }, contract) {
  return {
    ...values,
    legs: values.mode === 'multimodal' ? toLegsInput(values.legs, origin, destination) : [],
    contractId: contract?.id,
    brokerage: toBrokerageInput(values.brokerage),
    originCityId: origin.id,
    destinationCityId: destination.id,
    weightT: parseDecimal(values.weightT),
    targetPrice: contract?.ratePerContainer ?? parseAmount(values.targetPrice),
    haltingRate: parseAmount(values.haltingRate) ?? 0,
    shippingLine: omitBlank(values.shippingLine),
    shipmentReference: omitBlank(values.shipmentReference),
    emptyReturnDepot: omitBlank(values.emptyReturnDepot),
    pickup: toStopInput(values.pickup),
    delivery: toStopInput(values.delivery),
  };
}

/**
 * The form's values for a booking under `contract`, picked up tomorrow or on the nearest date that it covers.
 * @param {import('../../api/generated/client').Contract} contract
 */
export function toContractValues({ id, origin, destination, containerSize, validFrom, validTo }) {
  const [, pickupDate] = [validFrom, toIndiaDate(new Date(), 1), validTo].sort();
  return toFormValues({ contractId: id, origin, destination, containerSize, pickupDate });
}
