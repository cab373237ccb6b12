import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildTrip, buildUser } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const FLEET = buildUser(['fleet_provider']);
const PROVIDER_VIEW = {
  viewer: { isProvider: true },
  agreedPrice: 4_000_000,
  account: { advanceAmount: 0, paidAmount: 0, pendingAmount: 0, dueAmount: 0 },
};

test('a cancelled trip leads with when it was cancelled, not with its pickup', async () => {
  const events = [{ id: '1', kind: 'status', status: 'cancelled', occurredAt: '2020-01-01T06:30:00Z' }];
  await renderApp({
    user: FLEET,
    routes: { 'GET /trips/trip': buildTrip({ ...PROVIDER_VIEW, status: 'cancelled', events }) },
    route: ['Trip', { tripId: 'trip' }],
  });
  expect(screen.getByRole('heading', { name: '1 Jan 2020, 12:00 pm' })).toBeOnTheScreen();
});

test('a delivered trip’s card says where its invoice stands', async () => {
  const trip = buildTrip({ ...PROVIDER_VIEW, status: 'delivered', invoiceStatus: 'approved' });
  await renderApp({
    user: FLEET,
    routes: { 'GET /trips': buildPage([trip]) },
    route: ['Tabs', { screen: 'Trips' }],
  });
  expect(screen.getByText('Payment due')).toBeOnTheScreen();
});

test('the wallet’s other segments stay within reach when one fails to load', async () => {
  await renderApp({ user: FLEET, route: ['Tabs', { screen: 'Wallet' }] });
  fireEvent.press(screen.getByRole('tab', { name: 'Payments' }));
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Dues' })).toBeOnTheScreen();
});
