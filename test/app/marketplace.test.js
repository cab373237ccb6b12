import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { showSuccess } from '../../src/components/feedback';
import hindi from '../../src/i18n/hi/common.json';
import { buildLoad, buildOrg, buildPage, buildUser, NHAVA_SHEVA } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const SHIPPER = buildUser(['shipper']);
const FLEET = buildUser(['fleet_provider'], { orgId: 'fleet' });
const LOAD_ROUTE = ['Load', { loadId: 'load' }];

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

test('a fleet owner can open another fleet’s trailer without the shipper’s routes', async () => {
  const post = {
    id: 'post',
    orgId: 'org',
    org: buildOrg({ name: 'Vindhya Carriers' }),
    city: NHAVA_SHEVA,
    availableFrom: '2099-01-01',
    vehiclePlate: 'MH12QW4321',
    vehicleKind: 'trailer_40',
    capacityT: 32,
    lanes: [],
  };
  await renderApp({
    user: FLEET,
    routes: { 'GET /fleets/post': post },
    route: ['FleetPost', { postId: 'post' }],
  });
  expect(screen.getByText('Vindhya Carriers')).toBeOnTheScreen();
});

test('a load’s charges use the rate of the viewer’s contract', async () => {
  const load = buildLoad({ viewerContract: { ratePerContainer: 3_000_000 } });
  await renderApp({ user: FLEET, routes: { 'GET /loads/load': load }, route: LOAD_ROUTE });
  expect(screen.getByText('₹21,000')).toBeOnTheScreen();
});

test.each([
  ['shipper', SHIPPER],
  ['bidder', FLEET],
])('pulling a load down refreshes its price for the %s', async (_, user) => {
  const routes = { 'GET /loads/load': buildLoad() };
  await renderApp({ user, routes, route: LOAD_ROUTE });
  routes['GET /loads/load'] = buildLoad({ targetPrice: 4_500_000 });
  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  await advanceTime();
  expect(screen.queryByText('₹40,000')).not.toBeOnTheScreen();
});

test.each([
  ['24', 24],
  ['२४', 24],
  ['500', 100],
  ['', 1],
])('typing “%s” as the number of containers posts %i', async (text, count) => {
  const { requests } = await renderApp({
    user: SHIPPER,
    routes: { 'GET /loads/load': buildLoad({ count: 2 }) },
    route: ['PostLoad', { repostId: 'load' }],
  });
  await typeText('How many', text);
  await pressButton('Post load');
  expect(requests.find(({ route }) => route === 'POST /loads').body.count).toBe(count);
});

test('a price filter typed in reverse order searches the same range', async () => {
  const { requests } = await renderApp({
    user: FLEET,
    routes: { 'GET /loads': buildPage() },
    route: ['Tabs', { screen: 'Market' }],
  });
  await pressButton('Price');
  await typeText('At least', '50000');
  await typeText('At most', '30000');
  await pressButton('Apply');
  expect(requests.findLast(({ route }) => route === 'GET /loads').query).toMatchObject({
    minPrice: 3_000_000,
    maxPrice: 5_000_000,
  });
});

test('posting a trailer starts with a truck that is not on the market', async () => {
  const vehicles = ['MH12QW0001', 'MH12QW0002'].map((plate) => ({
    id: plate,
    plate,
    kind: 'trailer_40',
    capacityT: 32,
  }));
  await renderApp({
    user: FLEET,
    routes: {
      'GET /vehicles': buildPage(vehicles),
      'GET /me/fleets': buildPage([{ vehicleId: 'MH12QW0001', status: 'available' }]),
    },
    route: ['PostFleet'],
  });
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Truck: MH 12 QW 0002' })).toBeOnTheScreen();
});

test('a form’s error replaces an earlier success message', async () => {
  await renderApp({ user: SHIPPER, route: ['PostLoad'] });
  act(() => showSuccess('Load L-10001 is on the market'));
  await pressButton('Post load');
  expect(screen.queryByText('Load L-10001 is on the market')).not.toBeOnTheScreen();
});

test('every state and country of the city list has a Hindi name', () => {
  const [header, ...rows] = readFileSync('server/data/cities.csv', 'utf8').trim().split('\n');
  const stateIndex = header.split(',').indexOf('state');
  const states = new Set(rows.map((row) => row.split(',')[stateIndex]));
  expect(new Set(Object.keys(hindi.regions))).toEqual(states);
});

test('closing a sheet with typed text asks first', async () => {
  await renderApp({ user: FLEET, routes: { 'GET /loads/load': buildLoad() }, route: LOAD_ROUTE });
  await pressButton('Report this load');
  await typeText('Reason', 'Asked for cash');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
