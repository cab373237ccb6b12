import { api } from '../api/client';
import { fetchAllItems, useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

/** All bids for the load's poster, and their own for a bidder. */
export function useLoadBids(loadId) {
  return useApiQuery(['bids', 'load', loadId], () =>
    fetchAllItems((page) => api.bids.listLoadBids(loadId, page)),
  );
}

export function usePlacedBids() {
  return usePagedQuery(['bids', 'placed'], (page) => api.bids.listPlacedBids(page));
}

export function usePlaceBid(loadId) {
  return useApiMutation((input, options) => api.bids.placeBid(loadId, input, options));
}

export function useWithdrawBid() {
  return useApiMutation((id, options) => api.bids.withdrawBid(id, options));
}

export function useAcceptBid(id) {
  return useApiMutation((_, options) => api.bookings.acceptBid(id, options));
}
