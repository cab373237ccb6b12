import { toIndiaDate } from './dates';

/** @typedef {import('../api/generated/client').LoadSummary} LoadSummary */

export const CONTAINER_SIZES = [20, 40, 45];
export const CONTAINER_TYPES = ['dry', 'reefer', 'open_top', 'flat_rack'];

const MAX_CONTAINER_SIZE = { trailer_20: 20, trailer_40: 40, multi_axle: 45 };

/** @param {LoadSummary} load */
export function isListed(load) {
  return ['open', 'matched'].includes(load.status) && load.pickupDate >= toIndiaDate();
}

/**
 * The price of a Book now: the rate of the viewer's contract if one fits, else the posted price.
 * @param {import('../api/generated/client').Load} load
 */
export function getBookNowPrice(load) {
  return load.viewerContract?.ratePerContainer ?? load.targetPrice;
}

/** @param {LoadSummary} load */
export function countRemaining(load) {
  return load.count - load.bookedCount;
}

/**
 * The error code for why a vehicle cannot carry a load or trip, or null if it can.
 * @param {import('../api/generated/client').Vehicle} vehicle
 */
export function findFitError(vehicle, { containerSize, weightT }) {
  if (containerSize > MAX_CONTAINER_SIZE[vehicle.kind]) return 'vehicle_too_short';
  return weightT > vehicle.capacityT ? 'vehicle_over_capacity' : null;
}

/** The vehicle to offer first: one that fits, preferably free and with a driver. */
export function suggestVehicle(vehicles, cargo) {
  const rankVehicle = (vehicle) => (vehicle.isBusy ? 2 : 0) + (vehicle.driverId ? 0 : 1);
  const fitting = vehicles.filter((vehicle) => !findFitError(vehicle, cargo));
  return fitting.sort((first, second) => rankVehicle(first) - rankVehicle(second))[0];
}
