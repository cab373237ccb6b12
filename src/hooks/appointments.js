import { useMutation } from '@tanstack/react-query';
import { api, shareDownload, uploadFile } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useAppointments(isPast) {
  return usePagedQuery(['gate', 'appointments', isPast], (page) =>
    api.appointments.listAppointments({ isPast, ...page }),
  );
}

/** The driver's passes. The cache keeps them, so that they open with no network. */
export function useGatePasses() {
  return usePagedQuery(['gate', 'passes'], (page) =>
    api.appointments.listAppointments({ isDriving: true, ...page }),
  );
}

export function useAppointment(id) {
  return useApiQuery(['gate', 'appointment', id], () => api.appointments.getAppointment(id), {
    enabled: Boolean(id),
  });
}

export function useAppointmentEvents(id) {
  return useApiQuery(['gate', 'events', id], () => api.gate.listAppointmentEvents(id));
}

export function useGateSlots(yardId, date) {
  return useApiQuery(
    ['gate', 'slots', yardId, date],
    () => api.appointments.listGateSlots(yardId, { date }),
    {
      staleTime: 0,
      meta: { isPersisted: false },
    },
  );
}

/** Books an appointment when `id` is absent. */
export function useSaveAppointment(id) {
  return useApiMutation((input, options) =>
    id
      ? api.appointments.updateAppointment(id, input, options)
      : api.appointments.createAppointment(input, options),
  );
}

export function useCancelAppointment(id) {
  return useApiMutation((_, options) => api.appointments.cancelAppointment(id, options));
}

export function useShareInterchangeReceipt({ id, reference }) {
  const file = { fileName: `interchange-receipt-${reference}.pdf`, mimeType: 'application/pdf' };
  return useMutation({
    mutationFn: () => shareDownload((options) => api.gate.downloadInterchangeReceipt(id, options), file),
  });
}

export function useOwnFace(options) {
  return useApiQuery(['fleet', 'ownFace'], () => api.drivers.getOwnFace(), options);
}

/** Enrols `{ uri, hasConsent }`, or with nothing deletes the photo. Without `driverId` it is the user's own face. */
export function useSaveFace(driverId) {
  return useApiMutation(async (input) => {
    if (!input) return driverId ? api.drivers.removeDriverFace(driverId) : api.drivers.removeOwnFace();
    const face = { photoUrl: await uploadFile(input.uri), hasConsent: input.hasConsent };
    return driverId ? api.drivers.enrolDriverFace(driverId, face) : api.drivers.enrolOwnFace(face);
  });
}
