import { api } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useMarketplace(filter) {
  return usePagedQuery(['loads', 'marketplace', filter], (page) =>
    api.loads.listLoads({ ...filter, ...page }),
  );
}

export function usePostedLoads(filter) {
  return usePagedQuery(['loads', 'posted', filter], (page) =>
    api.loads.listPostedLoads({ ...filter, ...page }),
  );
}

export function useLoad(id, options) {
  return useApiQuery(['loads', 'detail', id], () => api.loads.getLoad(id), options);
}

/** Posts a new load when `id` is absent. */
export function useSaveLoad(id) {
  return useApiMutation((input, options) =>
    id ? api.loads.updateLoad(id, input, options) : api.loads.createLoad(input, options),
  );
}

export function useCancelLoad(id) {
  return useApiMutation((_, options) => api.loads.cancelLoad(id, options));
}

export function useBookNow(loadId) {
  return useApiMutation((input, options) => api.bookings.bookLoad(loadId, input, options));
}
