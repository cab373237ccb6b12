import { api } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';
import { useDebouncedValue } from './time';

/** Other people's records are not kept on an admin's phone. */
const UNPERSISTED = { meta: { isPersisted: false } };

function useAdminList(name, fetchPage, options) {
  return usePagedQuery(['admin', ...name], fetchPage, { ...UNPERSISTED, ...options });
}

export function useQueueCounts() {
  return useApiQuery(['admin', 'counts'], () => api.admin.getQueueCounts());
}

/** The verification queue, or the orgs that match `text`. */
export function useOrgFiles(text) {
  const search = useDebouncedValue(text.trim()) || undefined;
  return useAdminList(['orgs', search], (page) => api.admin.listOrgFiles({ search, ...page }));
}

export function useOrgFile(id) {
  return useApiQuery(['admin', 'org', id], () => api.admin.getOrgFile(id), UNPERSISTED);
}

export function useApproveOrg({ id, profileVersion }) {
  return useApiMutation((_, options) =>
    api.admin.approveOrg(id, { expectedVersion: profileVersion }, options),
  );
}

export function useRejectOrg({ id, profileVersion }) {
  return useApiMutation((input, options) =>
    api.admin.rejectOrg(id, { ...input, expectedVersion: profileVersion }, options),
  );
}

export function useSuspendOrg(id) {
  return useApiMutation((input, options) => api.admin.suspendOrg(id, input, options));
}

export function useLiftSuspension(id) {
  return useApiMutation((_, options) => api.admin.liftSuspension(id, options));
}

export function useAbuseReports() {
  return useAdminList(['abuseReports'], (page) => api.admin.listAbuseReports(page));
}

export function useDismissAbuseReport(id) {
  return useApiMutation((_, options) => api.admin.dismissAbuseReport(id, options));
}

export function useDisputes() {
  return useAdminList(['disputes'], (page) => api.invoices.listDisputes(page));
}

export function useDecideDispute(invoiceId) {
  return useApiMutation((input, options) => api.invoices.decideDispute(invoiceId, input, options));
}

export function useReportedPayments() {
  return useAdminList(['payments'], (page) => api.admin.listReportedPayments(page));
}

export function useTripSearch(text) {
  const search = useDebouncedValue(text.trim());
  return useAdminList(['trips', search], () => (search ? api.admin.searchTrips({ search }) : { items: [] }));
}

export function useReinstateTrip(id) {
  return useApiMutation((input, options) => api.trips.reinstateTrip(id, input, options));
}

export function useFailedJobs() {
  return useAdminList(['jobs'], (page) => api.admin.listFailedJobs(page));
}

export function useRetryJob(id) {
  return useApiMutation((_, options) => api.admin.retryJob(id, options));
}

export function useAuditLog() {
  return useAdminList(['audit'], (page) => api.admin.listAuditEntries(page));
}

export function useUnlockAccount() {
  return useApiMutation(api.admin.unlockAccount);
}
