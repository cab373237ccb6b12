import { omitBlank } from '../../components/form/useApiForm';
import { toIndiaDate } from '../../lib/dates';
import { formatAmount, parseAmount, parseDecimal } from '../../lib/money';

const DEFAULT_ADVANCE_PERCENT = 70;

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
    mode: load.mode ?? 'road',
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

/** @returns {import('../../api/generated/client').LoadInput} */
export function toLoadInput({ origin, destination, ...values }) {
  return {
    ...values,
    originCityId: origin.id,
    destinationCityId: destination.id,
    weightT: parseDecimal(values.weightT),
    targetPrice: parseAmount(values.targetPrice),
    haltingRate: parseAmount(values.haltingRate) ?? 0,
    shippingLine: omitBlank(values.shippingLine),
    shipmentReference: omitBlank(values.shipmentReference),
    emptyReturnDepot: omitBlank(values.emptyReturnDepot),
    pickup: toStopInput(values.pickup),
    delivery: toStopInput(values.delivery),
  };
}
