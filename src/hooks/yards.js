import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { api, shareDownload } from '../api/client';
import { fetchAllItems, useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';
import { usePreferences } from '../session/preferences';
import { useDebouncedValue } from './time';

/** The query of the org's yards, with the one that this phone shows as `current`. */
export function useYards() {
  const query = useApiQuery(['yard', 'list'], () => fetchAllItems(api.yards.listYards));
  const preferredId = usePreferences((state) => state.yardId);
  return { ...query, current: query.data?.find(({ id }) => id === preferredId) ?? query.data?.[0] };
}

export function switchYard(yardId) {
  usePreferences.setState({ yardId });
}

/** Every org's yards whose name or city matches `text`. */
export function useYardSearch(text) {
  const search = useDebouncedValue(text.trim()) || undefined;
  return useApiQuery(['yard', 'directory', search], () => api.yards.searchYards({ search }), {
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

/** Creates a yard when `id` is absent. */
export function useSaveYard(id) {
  return useApiMutation((input, options) =>
    id ? api.yards.updateYard(id, input, options) : api.yards.createYard(input, options),
  );
}

export function useBlockMap(id) {
  return useApiQuery(['yard', 'block', id], () => api.yards.getBlockMap(id), { enabled: Boolean(id) });
}

/** Creates a block when `id` is absent. */
export function useSaveBlock(yardId, id) {
  return useApiMutation((input, options) =>
    id ? api.yards.updateBlock(id, input, options) : api.yards.createBlock(yardId, input, options),
  );
}

export function useRemoveBlock(id) {
  return useApiMutation((_, options) => api.yards.removeBlock(id, options));
}

export function useYardInsights(id) {
  return useApiQuery(['yard', 'insights', id], () => api.yards.getYardInsights(id));
}

export function useContainers(yardId, filter) {
  return usePagedQuery(
    ['yard', 'containers', yardId, filter],
    (page) => api.containers.listContainers(yardId, { ...filter, ...page }),
    { placeholderData: keepPreviousData, meta: { isPersisted: !filter.search } },
  );
}

export function useExportContainers(yardId) {
  const file = { fileName: 'containers.csv', mimeType: 'text/csv' };
  return useMutation({
    mutationFn: (filter) =>
      shareDownload((options) => api.containers.exportContainers(yardId, filter, options), file),
  });
}

export function useContainer(id) {
  return useApiQuery(['yard', 'container', id], () => api.containers.getContainer(id), {
    enabled: Boolean(id),
  });
}

export function useContainerEvents(id) {
  return useApiQuery(['yard', 'events', id], () => api.containers.listContainerEvents(id));
}

export function useSlotSuggestions(id) {
  return useApiQuery(['yard', 'suggestions', id], () => api.containers.suggestSlots(id), {
    enabled: Boolean(id),
    meta: { isPersisted: false },
  });
}

export function useRetrievalMoves(id) {
  return useApiQuery(['yard', 'retrieval', id], () => api.containers.planRetrieval(id), {
    meta: { isPersisted: false },
  });
}

/** Records an arrival when `id` is absent. */
export function useSaveContainer(yardId, id) {
  return useApiMutation((input, options) =>
    id
      ? api.containers.updateContainer(id, input, options)
      : api.containers.createContainer(yardId, input, options),
  );
}

export function usePlaceContainer() {
  return useApiMutation(({ id, slot: { block, row, bay, tier } }, options) =>
    api.containers.placeContainer(id, { block, row, bay, tier }, options),
  );
}

export function useTakeOutContainer(id) {
  return useApiMutation((_, options) => api.containers.takeOutContainer(id, options));
}

/** Takes `{ reason }` to set the hold, and nothing to release it. */
export function useSaveHold(id) {
  return useApiMutation((input, options) =>
    input ? api.containers.setHold(id, input, options) : api.containers.releaseHold(id, options),
  );
}

export function useSetExamination(id) {
  return useApiMutation((examination, options) =>
    api.containers.setExamination(id, { examination }, options),
  );
}
