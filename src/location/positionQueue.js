import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../api/client';
import { isRefusal } from '../api/errors';
import { openOutbox, useOutboxStore } from '../outbox/outbox';
import { selectSignedInUserId, useSessionStore } from '../session/sessionStore';

const TRACKED_KEY = 'trackedTrips';
const MAX_BATCH_SIZE = 500;
/** iOS reports every second while the app is open. A little under a minute keeps one fix in each. */
const MIN_SPACING_MS = 50_000;
/** A week of fixes, which stays within AsyncStorage's size for one entry. The oldest give way. */
const MAX_BACKLOG_SIZE = 10_000;

/**
 * Positions wait apart from the outbox, so that a backlog never delays a POD. All state is in storage,
 * because the background task may run with no screen mounted.
 *
 * @typedef {{ userId: string, tripIds: string[], lastRecordedAt?: number }} TrackedTrips
 * @typedef {import('../api/generated/client').Position & { tripId: string }} QueuedPosition
 */

const getBacklogKey = (userId) => `positions.${userId}`;
const readJson = async (key) => JSON.parse(await AsyncStorage.getItem(key));

let lastUpdate = Promise.resolve();
let activeFlush = null;

/** Reads, changes and writes one key, one caller at a time. */
function updateJson(key, change) {
  const update = lastUpdate.then(async () =>
    AsyncStorage.setItem(key, JSON.stringify(change(await readJson(key)))),
  );
  lastUpdate = update.catch(() => {});
  return update;
}

/** @returns {Promise<TrackedTrips | null>} */
export function readTrackedTrips() {
  return lastUpdate.then(() => readJson(TRACKED_KEY));
}

export function setTrackedTrips(userId, tripIds) {
  return updateJson(TRACKED_KEY, () => (tripIds.length > 0 ? { userId, tripIds } : null));
}

function untrackTrip(tripId) {
  return updateJson(TRACKED_KEY, (tracked) => {
    const tripIds = tracked?.tripIds.filter((id) => id !== tripId) ?? [];
    return tripIds.length > 0 ? { ...tracked, tripIds } : null;
  });
}

/**
 * Queues at most one fix a minute for each tracked trip, and returns how many entries that added.
 * @param {import('../api/generated/client').Position[]} positions Oldest first.
 */
export async function queuePositions(positions) {
  const tracked = await readTrackedTrips();
  if (!tracked) return 0;
  let { lastRecordedAt = 0 } = tracked;
  const spaced = [];
  for (const position of positions) {
    // The absolute difference, so that one fix with a wrong date does not hold back the rest.
    if (Math.abs(Date.parse(position.at) - lastRecordedAt) < MIN_SPACING_MS) continue;
    lastRecordedAt = Date.parse(position.at);
    spaced.push(...tracked.tripIds.map((tripId) => ({ ...position, tripId })));
  }
  if (spaced.length === 0) return 0;
  await updateJson(getBacklogKey(tracked.userId), (backlog) =>
    [...(backlog ?? []), ...spaced].slice(-MAX_BACKLOG_SIZE),
  );
  await updateJson(TRACKED_KEY, (current) => current && { ...current, lastRecordedAt });
  return spaced.length;
}

function isStartUnsent(tripId) {
  return useOutboxStore
    .getState()
    .items.some((item) => item.tripId === tripId && item.fields.status === 'in_transit' && !item.refusalCode);
}

/** @param {QueuedPosition[]} batch */
async function sendBatch(userId, tripId, batch) {
  const positions = batch.map(({ lat, lng, at }) => ({ lat, lng, at }));
  const receipt = await api.positions
    .recordPositions(tripId, { positions })
    .catch((error) => (isRefusal(error) ? { isTracking: false } : Promise.reject(error)));
  const sentTimes = new Set(batch.map(({ at }) => at));
  await updateJson(getBacklogKey(userId), (backlog) =>
    backlog.filter((position) => position.tripId !== tripId || !sentTimes.has(position.at)),
  );
  if (!receipt.isTracking) await untrackTrip(tripId);
}

async function sendBacklog(userId) {
  await openOutbox(userId).loading;
  while (selectSignedInUserId(useSessionStore.getState()) === userId) {
    await lastUpdate;
    const newestFirst = ((await readJson(getBacklogKey(userId))) ?? []).reverse();
    const tripId = newestFirst.find((position) => !isStartUnsent(position.tripId))?.tripId;
    if (!tripId) return;
    await sendBatch(
      userId,
      tripId,
      newestFirst.filter((position) => position.tripId === tripId).slice(0, MAX_BATCH_SIZE),
    );
  }
}

/** Sends the signed-in user's backlog, the current position first. What fails waits for the next call. */
export function flushPositions() {
  const userId = selectSignedInUserId(useSessionStore.getState());
  if (!userId) return Promise.resolve();
  activeFlush ??= sendBacklog(userId)
    .catch(() => {})
    .finally(() => (activeFlush = null));
  return activeFlush;
}
