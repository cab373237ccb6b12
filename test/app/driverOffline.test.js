import { act, fireEvent, screen } from '@testing-library/react-native';
import { handlePositions } from '../../src/location/tracking';
import { enqueueActions } from '../../src/outbox/outbox';
import { usePreferences } from '../../src/session/preferences';
import { saveSession } from '../../src/session/sessionStore';
import { Problem } from '../support/fakeApi';
import { createFakeDevice } from '../support/fakeDevice';
import { buildPage, buildTrip, buildUser } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const DRIVER = buildUser(['driver']);
const EVENTS = 'POST /trips/trip/events';
const POSITIONS = 'POST /trips/trip/positions';

async function renderTrip(status, { routes: extraRoutes, device } = {}) {
  const { legs } = buildTrip();
  const trip = buildTrip({
    status,
    trackingStatus: status === 'in_transit' ? 'live' : null,
    legs: [{ ...legs[0], driverPhone: DRIVER.phone, driverUserId: DRIVER.id }],
  });
  const routes = { 'GET /trips': buildPage([trip]), 'GET /trips/trip': trip, ...extraRoutes };
  const app = await renderApp({ user: DRIVER, routes, device });
  await act(async () => usePreferences.setState({ locationConsentUserId: DRIVER.id }));
  await advanceTime();
  async function takeStep(step) {
    await act(() => enqueueActions(trip, [{ type: 'step', fields: { status: step } }]));
    await advanceTime();
  }
  return {
    ...app,
    trip,
    routes,
    takeStep,
    listRequests: (route) => app.requests.filter((request) => request.route === route),
  };
}

function buildFixes(count) {
  return Array.from({ length: count }, (_, minute) => ({
    lat: 19,
    lng: 73,
    at: new Date(Date.now() + minute * 60_000).toISOString(),
  }));
}

test('an expired token pauses the queue until the same driver signs in', async () => {
  const { trip, routes, takeStep, listRequests } = await renderTrip('assigned', {
    routes: { [EVENTS]: new Problem(401, 'unauthenticated') },
  });
  await takeStep('at_pickup');
  routes[EVENTS] = { ...trip, status: 'at_pickup' };

  await act(() => saveSession({ token: 'other', user: buildUser(['driver'], { id: 'other' }) }));
  await advanceTime(120_000);
  expect(listRequests(EVENTS)).toHaveLength(1);

  await act(() => saveSession({ token: 'renewed', user: DRIVER }));
  await advanceTime();
  const [first, second] = listRequests(EVENTS);
  expect([second.body, second.headers.Authorization]).toEqual([first.body, 'Bearer renewed']);
});

test('a refusal is explained', async () => {
  const { takeStep } = await renderTrip('assigned', { routes: { [EVENTS]: new Problem(404, 'not_found') } });
  await takeStep('at_pickup');
  fireEvent.press(screen.getByRole('button', { name: 'View' }));
  await advanceTime();
  expect(screen.getByText(/This trip was no longer yours/)).toBeOnTheScreen();
});

test('180 queued fixes go in one batch, the current one first', async () => {
  const { routes, listRequests } = await renderTrip('in_transit');
  const fixes = buildFixes(180);
  await act(() => handlePositions(fixes.slice(0, 179)));
  const offlineAttemptCount = listRequests(POSITIONS).length;
  routes[POSITIONS] = { isTracking: true };
  await act(() => handlePositions(fixes.slice(179)));
  expect(
    listRequests(POSITIONS)
      .slice(offlineAttemptCount)
      .map(({ body }) => body.positions),
  ).toEqual([fixes.reverse()]);
});

test('positions wait until the trip’s start has been sent', async () => {
  const { trip, routes, takeStep, listRequests } = await renderTrip('loaded', {
    routes: { [POSITIONS]: { isTracking: true } },
  });
  await takeStep('in_transit');
  await act(() => handlePositions(buildFixes(1)));
  expect(listRequests(POSITIONS)).toHaveLength(0);
  routes[EVENTS] = routes['GET /trips/trip'] = { ...trip, status: 'in_transit' };
  await advanceTime(60_000);
  expect(listRequests(POSITIONS)).toHaveLength(1);
});

test('location stops at delivery, even with no network', async () => {
  const { device, takeStep } = await renderTrip('in_transit');
  expect(device.location.startUpdates).toHaveBeenCalled();
  device.location.stopUpdates.mockClear();
  await takeStep('delivered');
  expect(device.location.stopUpdates).toHaveBeenCalled();
});

test('location stops when the server says that the trip has ended', async () => {
  const { device } = await renderTrip('in_transit', { routes: { [POSITIONS]: { isTracking: false } } });
  device.location.stopUpdates.mockClear();
  await act(() => handlePositions(buildFixes(1)));
  expect(device.location.stopUpdates).toHaveBeenCalled();
});

test('a refused permission is reported, and the driver is shown the way to Settings', async () => {
  const location = { ...createFakeDevice().location, getPermission: async () => 'denied' };
  const { listRequests } = await renderTrip('in_transit', { device: { location } });
  expect(listRequests('PUT /trips/trip/location-permission').at(-1).body).toEqual({ isRefused: true });
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a driver who has agreed turns a switched-off location on with one tap', async () => {
  const location = { ...createFakeDevice().location, getPermission: jest.fn(async () => 'switched_off') };
  location.switchOn.mockImplementation(async () => location.getPermission.mockResolvedValue('granted'));
  await renderTrip('in_transit', { device: { location } });
  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await advanceTime();
  expect(screen.getByText('Location is on')).toBeOnTheScreen();
});
