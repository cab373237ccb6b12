import { api } from '../api/client';
import { fetchAllItems, useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useContracts() {
  return usePagedQuery(['contracts', 'pages'], (page) => api.contracts.listContracts(page));
}

export function useActiveContracts() {
  return useApiQuery(['contracts', 'active'], () =>
    fetchAllItems((page) => api.contracts.listContracts({ status: 'active', ...page })),
  );
}

export function useContract(id, options) {
  return useApiQuery(['contracts', 'detail', id], () => api.contracts.getContract(id), options);
}

export function useProposeContract() {
  return useApiMutation(api.contracts.proposeContract);
}

/** @param {'accept' | 'decline' | 'end'} action */
export function useContractAction(id, action) {
  return useApiMutation((_, options) => api.contracts[`${action}Contract`](id, options));
}
