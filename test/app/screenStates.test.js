import { fireEvent, screen } from '@testing-library/react-native';
import { Problem } from '../support/fakeApi';
import { buildLoad, buildUser } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const SHIPPER = buildUser(['shipper']);
const LOAD_ROUTE = ['Load', { loadId: 'load' }];

test('a screen shows a skeleton until its data arrives', async () => {
  await renderApp({
    user: SHIPPER,
    routes: { 'GET /loads/load': () => new Promise(() => {}) },
    route: LOAD_ROUTE,
  });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('Retry loads a screen that failed', async () => {
  const routes = {};
  await renderApp({ user: SHIPPER, routes, route: LOAD_ROUTE });
  routes['GET /loads/load'] = buildLoad();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();
  expect(screen.getByText('Load L-10001')).toBeOnTheScreen();
});

test('without a map, a load shows the plain card', async () => {
  await renderApp({ user: SHIPPER, routes: { 'GET /loads/load': buildLoad() }, route: LOAD_ROUTE });
  expect(screen.getByText('approximate')).toBeOnTheScreen();
});

test('an expired token returns to sign-in and says why', async () => {
  await renderApp({ user: SHIPPER, routes: { 'GET /home': new Problem(401, 'unauthenticated') } });
  expect(screen.getByText('Your session has ended. Sign in again to continue.')).toBeOnTheScreen();
});

test('a form retries a lost request under the same idempotency key', async () => {
  const { requests } = await renderApp({
    user: SHIPPER,
    routes: { 'GET /loads/load': buildLoad() },
    route: ['PostLoad', { repostId: 'load' }],
  });
  for (let attempt = 0; attempt < 2; attempt += 1) {
    fireEvent.press(screen.getByRole('button', { name: 'Post load' }));
    await advanceTime();
  }
  const keys = requests
    .filter(({ route }) => route === 'POST /loads')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('leaving a form with typed text asks first', async () => {
  await renderApp({ user: SHIPPER, route: ['PostLoad'] });
  fireEvent.changeText(screen.getByLabelText('Cargo'), 'Rice');
  await advanceTime();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
