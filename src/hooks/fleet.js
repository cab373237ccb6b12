import { api } from '../api/client';
import { fetchAllItems, useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useVehiclePages() {
  return usePagedQuery(['fleet', 'vehicles', 'pages'], (page) => api.vehicles.listVehicles(page));
}

export function useDriverPages() {
  return usePagedQuery(['fleet', 'drivers', 'pages'], (page) => api.drivers.listDrivers(page));
}

export function useVehicles(options) {
  return useApiQuery(['fleet', 'vehicles', 'all'], () => fetchAllItems(api.vehicles.listVehicles), options);
}

export function useDrivers(options) {
  return useApiQuery(['fleet', 'drivers', 'all'], () => fetchAllItems(api.drivers.listDrivers), options);
}

/** Creates a vehicle when `id` is absent. */
export function useSaveVehicle(id) {
  return useApiMutation((input, options) =>
    id ? api.vehicles.updateVehicle(id, input, options) : api.vehicles.createVehicle(input, options),
  );
}

export function useRemoveVehicle(id) {
  return useApiMutation((_, options) => api.vehicles.removeVehicle(id, options));
}

/** Creates a driver when `id` is absent. */
export function useSaveDriver(id) {
  return useApiMutation((input, options) =>
    id ? api.drivers.updateDriver(id, input, options) : api.drivers.createDriver(input, options),
  );
}

export function useRemoveDriver(id) {
  return useApiMutation((_, options) => api.drivers.removeDriver(id, options));
}
