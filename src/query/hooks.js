import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';
import { withIdempotencyKey } from '../api/client';
import { queryClient } from './queryClient';

/**
 * A query that fetches only while its screen is in front. The first element of `queryKey` is the scope
 * that socket events refresh; see `eventScopes.js`.
 */
export function useApiQuery(queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn, subscribed: useIsFocused(), ...options });
}

/** Like `useApiQuery` for a list. `fetchPage` takes `{ cursor }`, and the result gains `items`. */
export function usePagedQuery(queryKey, fetchPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** Every item of a list, for a picker. */
export async function fetchAllItems(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: 100 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/**
 * A write. `mutate` takes its input and the request options, whose idempotency key is fixed until the write
 * succeeds. Afterwards every query is stale: the screen in front refetches now, and the others when shown.
 */
export function useApiMutation(mutate, options) {
  const idempotencyKey = useRef(null);
  return useMutation({
    async mutationFn(input) {
      idempotencyKey.current ??= randomUUID();
      const result = await mutate(input, withIdempotencyKey(idempotencyKey.current));
      idempotencyKey.current = null;
      return result;
    },
    onSettled(_, error) {
      // A conflict means that the screen showed an old state.
      if (!error || error.status === 409) queryClient.invalidateQueries();
    },
    ...options,
  });
}
