import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { api, buildFileRequest, shareDownload } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useCarrierLinks() {
  return usePagedQuery(['carriers', 'links'], () => api.carriers.listCarrierLinks());
}

export function useCarrierLink(id) {
  return useApiQuery(['carriers', 'link', id], () => api.carriers.getCarrierLink(id), {
    enabled: Boolean(id),
  });
}

/** Creates a link when `id` is absent. */
export function useSaveCarrierLink(id) {
  return useApiMutation((input, options) =>
    id ? api.carriers.updateCarrierLink(id, input, options) : api.carriers.createCarrierLink(input, options),
  );
}

export function useTestCarrierLink(id) {
  // The server waits up to 15 seconds for a token and again for each page.
  return useApiMutation((input) => api.carriers.testCarrierLink(id, input, { timeout: 60_000 }));
}

export function useRenewInboundSecret(id) {
  return useApiMutation(() => api.carriers.renewInboundSecret(id));
}

/** @param {{ isFailed?: boolean }} filter */
export function useLinkMessages(id, filter) {
  return usePagedQuery(
    ['carriers', 'messages', id, filter],
    (page) => api.edi.listLinkMessages(id, { ...filter, ...page }),
    { placeholderData: keepPreviousData },
  );
}

export function useUploadEdi(id) {
  return useApiMutation(async ({ uri }) => api.edi.uploadEdi(id, ...(await buildFileRequest(uri))));
}

export function useReplayMessage(id) {
  return useApiMutation(() => api.edi.replayCarrierMessage(id));
}

/** @param {import('../api/generated/client').CarrierMessage} message */
export function useShareMessage({ id, containerNo }) {
  const file = { fileName: containerNo ? `codeco-${containerNo}.edi` : `${id}.edi`, mimeType: 'text/plain' };
  return useMutation({
    mutationFn: () => shareDownload((options) => api.edi.downloadCarrierMessage(id, options), file),
  });
}

/** @param {{ search?: string }} filter */
export function useLineOrders(yardId, filter) {
  return usePagedQuery(['yard', 'lineOrders', yardId, filter], (page) =>
    api.edi.listLineOrders(yardId, { ...filter, ...page }),
  );
}

export function useGateReports(yardId) {
  return usePagedQuery(['yard', 'gateReports', yardId], (page) => api.edi.listGateReports(yardId, page));
}
