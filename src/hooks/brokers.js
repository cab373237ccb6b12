import { api } from '../api/client';
import { hasAnyRole } from '../lib/roles';
import { fetchAllItems, useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';
import { useUser } from '../session/sessionStore';

export function useIsBroker() {
  return hasAnyRole(useUser(), 'broker');
}

export function useClientPages() {
  return usePagedQuery(['money', 'clients', 'pages'], (page) => api.brokers.listClients(page));
}

export function useClients() {
  return useApiQuery(['money', 'clients', 'all'], () => fetchAllItems(api.brokers.listClients));
}

/** Creates a client when `id` is absent. */
export function useSaveClient(id) {
  return useApiMutation((input, options) =>
    id ? api.brokers.updateClient(id, input, options) : api.brokers.createClient(input, options),
  );
}

export function useRemoveClient(id) {
  return useApiMutation((_, options) => api.brokers.removeClient(id, options));
}

export function useCommissions(filter, options) {
  return usePagedQuery(
    ['money', 'commissions', filter],
    (page) => api.brokers.listCommissions({ ...filter, ...page }),
    options,
  );
}

export function useMarkCommissionReceived(tripId) {
  return useApiMutation((_, options) => api.brokers.markCommissionReceived(tripId, options));
}
