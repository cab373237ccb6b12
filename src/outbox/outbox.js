import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { uploadFile } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { subscribeToResume } from '../query/connectivity';
import { restoreQueryCache, saveQueryCache } from '../query/persistence';
import { queryClient } from '../query/queryClient';
import { buildTripQuery } from '../query/tripQueries';
import { selectSignedInUserId, useSessionStore } from '../session/sessionStore';
import { applyReply } from './pendingTrip';
import { createQueue } from './queue';
import { sendOutboxItem } from './senders';

const EMPTY_STATE = { items: [], isStalled: false };

export const useOutboxStore = create(() => EMPTY_STATE);

/** @type {{ userId: string, queue: ReturnType<typeof createQueue> } | null} */
let current = null;

const isSignedIn = (userId) => selectSignedInUserId(useSessionStore.getState()) === userId;

/** The reply is cached before the item leaves the queue, so that the trip never steps back. */
async function sendAndCache(userId, item) {
  const reply = await sendOutboxItem(item);
  if (!isSignedIn(userId)) return;
  const { queryKey } = buildTripQuery(item.tripId);
  // A background task starts with an empty cache, and nothing else saves it there.
  if (!queryClient.getQueryData(queryKey)) await restoreQueryCache(userId);
  queryClient.setQueryData(queryKey, (trip) => trip && applyReply(trip, item.type, reply));
  saveQueryCache(userId);
  queryClient.invalidateQueries();
}

/** The user's queue. The background task and the screens share it. */
export function openOutbox(userId) {
  if (current?.userId === userId) return current.queue;
  current?.queue.stop();
  const key = `outbox.${userId}`;
  const { files } = getDevice();
  const guardOwner = (send) => (value) => {
    if (!isSignedIn(userId)) throw new Error(`user ${userId} is not signed in`);
    return send(value);
  };
  const queue = createQueue({
    storage: {
      read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '[]'),
      write: (items) => AsyncStorage.setItem(key, JSON.stringify(items)),
    },
    uploadFile: guardOwner((fileName) => uploadFile(files.getKeptUri(fileName))),
    sendItem: guardOwner((item) => sendAndCache(userId, item)),
    deleteFile: files.deleteKeptFile,
    onChange: (state) => useOutboxStore.setState(state),
  });
  current = { userId, queue };
  return queue;
}

/** Sends the user's items while they are signed in. Returns the function that pauses that; the items stay stored. */
export function startOutbox(userId) {
  const queue = openOutbox(userId);
  queue.flush();
  const unsubscribe = subscribeToResume(queue.flush);
  return () => {
    unsubscribe();
    queue.stop();
    current = null;
    useOutboxStore.setState(EMPTY_STATE);
  };
}

/**
 * Queues a driver's actions on a trip, with their time and keys fixed now. Resolves once they are stored.
 * @param {import('../api/generated/client').TripSummary} trip
 * @param {{ type: import('./queue').OutboxItem['type'], fields: object, fileUris?: string[] }[]} actions
 */
export async function enqueueActions(trip, actions) {
  const occurredAt = new Date().toISOString();
  const buildItem = async ({ type, fields, fileUris = [] }) => ({
    id: randomUUID(),
    type,
    tripId: trip.id,
    tripReference: trip.reference,
    occurredAt,
    fields,
    fileNames: await Promise.all(fileUris.map((uri) => getDevice().files.keepFile(uri))),
    uploadedUrls: [],
  });
  const { queue } = current;
  await queue.enqueue(...(await Promise.all(actions.map(buildItem))));
}

export function getOutbox() {
  return current.queue;
}
