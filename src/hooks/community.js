import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';
import { useDebouncedValue } from './time';

export function useDirectory(text, type) {
  const search = useDebouncedValue(text.trim()) || undefined;
  return usePagedQuery(
    ['profiles', 'directory', search, type],
    (page) => api.community.listProfiles({ search, type, ...page }),
    {
      placeholderData: keepPreviousData,
      meta: { isPersisted: !search },
    },
  );
}

export function useProfile(id, options) {
  return useApiQuery(['profiles', 'detail', id], () => api.community.getProfile(id), options);
}

export function useProfileReviews(id) {
  return usePagedQuery(['profiles', 'reviews', id], (page) => api.community.listProfileReviews(id, page));
}

export function useTripReviews(tripId) {
  return usePagedQuery(['profiles', 'tripReviews', tripId], () => api.community.listTripReviews(tripId));
}

export function useCreateReview(tripId) {
  return useApiMutation((input, options) => api.community.createReview({ ...input, tripId }, options));
}

export function useSetRecommendation(orgId) {
  return useApiMutation((isRecommended, options) =>
    isRecommended
      ? api.community.recommendOrg(orgId, options)
      : api.community.withdrawRecommendation(orgId, options),
  );
}

/** @param {{ orgId?: string, loadId?: string }} subject */
export function useReportAbuse(subject) {
  return useApiMutation((input, options) => api.community.reportAbuse({ ...input, ...subject }, options));
}
