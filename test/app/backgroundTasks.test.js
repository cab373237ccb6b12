import AsyncStorage from '@react-native-async-storage/async-storage';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundTasks } from '../../src/device/backgroundTasks';
import { LOCATION_TASK } from '../../src/device/location';
import { MISSED_ALERTS_TASK } from '../../src/device/notifications';
import { setTrackedTrips } from '../../src/location/positionQueue';
import { restoreQueryCache, saveQueryCache } from '../../src/query/persistence';
import { queryClient } from '../../src/query/queryClient';
import { buildTripQuery } from '../../src/query/tripQueries';
import { useSessionStore } from '../../src/session/sessionStore';
import { installFakeApi } from '../support/fakeApi';
import { createFakeDevice } from '../support/fakeDevice';
import { buildTrip, buildUser } from '../support/records';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: {} }));
jest.mock('expo-notifications', () => ({}));

const NEW_YEAR = Date.UTC(2027, 0, 1);
const POSITIONS = 'POST /trips/trip/positions';

/** The state of a process that the system has started for a task: a session in storage, and none in memory. */
async function startHeadless(userId) {
  const device = createFakeDevice();
  const claims = JSON.stringify({ sub: userId, exp: Date.now() / 1000 + 60 });
  await device.secureStore.setItem(
    'session.token',
    `e30.${Buffer.from(claims).toString('base64url')}.signature`,
  );
  await AsyncStorage.setItem('session.user', JSON.stringify(buildUser(['driver'], { id: userId })));
  useSessionStore.setState({ token: null, user: null });
  queryClient.clear();
  defineBackgroundTasks(device);
}

function runTask(name, data) {
  const [, run] = defineTask.mock.calls.findLast(([taskName]) => taskName === name);
  return run({ data });
}

function deliverFix(timestamp) {
  return runTask(LOCATION_TASK, { locations: [{ coords: { latitude: 19, longitude: 73 }, timestamp }] });
}

beforeEach(() => jest.useFakeTimers());

test('the location task sends a fix with no screen mounted', async () => {
  await startHeadless('sender');
  await setTrackedTrips('sender', ['trip']);
  const requests = installFakeApi({ [POSITIONS]: { isTracking: true } });
  await deliverFix(NEW_YEAR);
  expect(requests.map(({ body }) => body)).toEqual([
    { positions: [{ lat: 19, lng: 73, at: '2027-01-01T00:00:00.000Z' }] },
  ]);
});

test('a fix that comes a second after the last one makes no request, even with a backlog', async () => {
  await startHeadless('offline');
  await setTrackedTrips('offline', ['trip']);
  const requests = installFakeApi({});
  await deliverFix(NEW_YEAR);
  const requestCount = requests.length;
  await deliverFix(NEW_YEAR + 1000);
  expect(requests).toHaveLength(requestCount);
});

test('a step sent in the background is in the cache that the app next opens with', async () => {
  const { queryKey } = buildTripQuery('trip');
  queryClient.setQueryData(queryKey, buildTrip({ status: 'loaded' }));
  await saveQueryCache('stepper');
  const step = { id: '1', type: 'step', tripId: 'trip', fields: { status: 'in_transit' } };
  await AsyncStorage.setItem(
    'outbox.stepper',
    JSON.stringify([{ ...step, fileNames: [], uploadedUrls: [] }]),
  );
  await startHeadless('stepper');
  installFakeApi({ 'POST /trips/trip/events': buildTrip({ status: 'in_transit' }) });

  await runTask(MISSED_ALERTS_TASK);
  await jest.advanceTimersByTimeAsync(2000);

  queryClient.clear();
  await restoreQueryCache('stepper');
  expect(queryClient.getQueryData(queryKey).status).toBe('in_transit');
});
