import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { queryClient } from '../../src/query/queryClient';
import { createFakeDevice } from '../support/fakeDevice';
import { createFakeSocketServer } from '../support/fakeSocketServer';
import { buildPage, buildTrip, buildUser, PITHAMPUR } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const SHIPPER = buildUser(['shipper']);
const TRIP_ROUTE = ['Trip', { tripId: 'trip' }];

function buildMovingTrip(remainingKm) {
  const now = new Date().toISOString();
  const account = { advanceAmount: 0, paidAmount: 0, pendingAmount: 0, dueAmount: 0 };
  return buildTrip({
    status: 'in_transit',
    viewer: { isShipper: true },
    agreedPrice: 100,
    account,
    trackingStatus: 'live',
    startedAt: now,
    etaAt: now,
    remainingKm,
  });
}

function buildAlert(id) {
  return {
    id,
    kind: 'trip_delivered',
    params: { reference: 'T-20001' },
    recordType: 'trip',
    recordId: 'trip',
    readAt: null,
  };
}

test('a position event moves the trip without fetching it again', async () => {
  const data = {
    tripId: 'trip',
    remainingKm: 12,
    nearestTown: PITHAMPUR,
    lastPos: { lat: 22, lng: 75, at: new Date().toISOString() },
  };
  const { openSocket } = createFakeSocketServer([
    { open: true },
    { afterMs: 5000, event: { type: 'trip.position', data } },
  ]);
  const { requests } = await renderApp({
    user: SHIPPER,
    routes: { 'GET /trips/trip': buildMovingTrip(600) },
    route: TRIP_ROUTE,
    device: { openSocket },
  });
  await advanceTime(5000);
  expect(screen.getByText('12 km left')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === 'GET /trips/trip')).toHaveLength(1);
});

test('the position of another trip leaves a cached list as it is', async () => {
  const data = { tripId: 'other', lastPos: { lat: 22, lng: 75, at: new Date().toISOString() } };
  const { openSocket } = createFakeSocketServer([
    { open: true },
    { afterMs: 5000, event: { type: 'trip.position', data } },
  ]);
  await renderApp({
    user: SHIPPER,
    routes: { 'GET /trips': buildPage([buildMovingTrip(600)]) },
    route: ['Tabs', { screen: 'Trips' }],
    device: { openSocket },
  });
  const readList = () => queryClient.getQueryData(['trips', 'list', { phase: 'active' }]);
  const list = readList();
  await advanceTime(5000);
  expect([list.pages.length, readList() === list]).toEqual([1, true]);
});

test('on returning to the app, a dead socket is replaced and the screen is current', async () => {
  const { openSocket, sockets } = createFakeSocketServer([{ open: true }], [{ open: true }]);
  const routes = { 'GET /trips/trip': buildMovingTrip(600) };
  await renderApp({ user: SHIPPER, routes, route: TRIP_ROUTE, device: { openSocket } });
  act(() => focusManager.setFocused(false));
  routes['GET /trips/trip'] = buildMovingTrip(450);
  act(() => focusManager.setFocused(true));
  await advanceTime();
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
  expect(screen.getByText('450 km left')).toBeOnTheScreen();
});

test('"Signal lost" appears after 15 minutes with no event', async () => {
  await renderApp({ user: SHIPPER, routes: { 'GET /trips/trip': buildMovingTrip(600) }, route: TRIP_ROUTE });
  await advanceTime(14 * 60_000);
  expect(screen.queryByText('Signal lost')).toBeNull();
  await advanceTime(2 * 60_000);
  expect(screen.getByText('Signal lost')).toBeOnTheScreen();
});

test('each alert is raised once, whether it came live or was missed', async () => {
  const liveEvent = { afterMs: 2000, event: { type: 'notification.created', data: buildAlert('2') } };
  const { openSocket } = createFakeSocketServer(
    [{ open: true }, liveEvent, { afterMs: 3000, close: true }],
    [{ open: true }],
  );
  const routes = { 'GET /notifications': buildPage([buildAlert('1')]) };
  const { device } = await renderApp({ user: SHIPPER, routes, device: { openSocket } });
  routes['GET /notifications'] = buildPage(['3', '2', '1'].map(buildAlert));
  await advanceTime(6000);
  expect(device.notifications.presentAlert.mock.calls.map(([alert]) => alert.id)).toEqual(['2', '3']);
});

test('tapping a phone alert opens its record', async () => {
  const notifications = { ...createFakeDevice().notifications, subscribeToTaps: jest.fn(() => () => {}) };
  await renderApp({
    user: SHIPPER,
    routes: { 'GET /trips/trip': buildMovingTrip(600) },
    device: { notifications },
  });
  act(() => notifications.subscribeToTaps.mock.lastCall[0](buildAlert('1')));
  await advanceTime();
  expect(screen.getByText('600 km left')).toBeOnTheScreen();
});
