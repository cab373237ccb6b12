import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { api, uploadFile } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

/** A scan waits its turn when several lanes scan at once. */
const SCAN_TIMEOUT_MS = 30_000;
/** The arrival check changes with the time. */
const RECHECK_INTERVAL_MS = 30_000;

export function useGateList(yardId, filter) {
  return usePagedQuery(
    ['gate', 'list', yardId, filter],
    (page) => api.appointments.listYardAppointments(yardId, { ...filter, ...page }),
    {
      meta: { isPersisted: !filter.search },
    },
  );
}

export function useGateLog(yardId, filter) {
  return usePagedQuery(['gate', 'log', yardId, filter], (page) =>
    api.gate.listGateLog(yardId, { ...filter, ...page }),
  );
}

export function useGateSummary(yardId) {
  return useApiQuery(['gate', 'summary', yardId], () => api.gate.getGateSummary(yardId));
}

/** Takes `{ scanType, uri, appointmentId }`. */
export function useScanPhoto() {
  return useMutation({
    mutationFn: async ({ uri, ...input }) =>
      api.gate.createGateScan({ ...input, photoUrl: await uploadFile(uri) }, { timeout: SCAN_TIMEOUT_MS }),
  });
}

/** @param {import('../api/generated/client').GateReadings} readings */
export function useGateChecks(appointmentId, readings) {
  return useApiQuery(
    ['gate', 'checks', appointmentId, readings],
    () => api.gate.runGateChecks(appointmentId, readings),
    {
      placeholderData: keepPreviousData,
      refetchInterval: RECHECK_INTERVAL_MS,
      gcTime: 0,
      meta: { isPersisted: false },
    },
  );
}

/** Has the server validate a typed reading, so that its error shows beside the field. */
export function useValidateReading(appointmentId) {
  return useMutation({ mutationFn: (readings) => api.gate.runGateChecks(appointmentId, readings) });
}

export function useDecideGate(appointmentId) {
  return useApiMutation(async ({ photoUrls = [], ...input }, options) =>
    api.gate.createGateEvent(
      appointmentId,
      { ...input, photoUrls: await Promise.all(photoUrls.map(uploadFile)) },
      options,
    ),
  );
}

export function useRecordDeparture(appointmentId) {
  return useApiMutation((_, options) => api.gate.recordDeparture(appointmentId, options));
}

export function useCreateWalkIn(yardId) {
  return useApiMutation((input, options) => api.appointments.createWalkIn(yardId, input, options));
}
