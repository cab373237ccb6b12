import { fireEvent, screen } from '@testing-library/react-native';
import { Problem } from '../support/fakeApi';
import { buildLoad, buildOrg, buildPage, buildTrip, buildUser } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

test('check 1: a new number that signs in with a valid code reaches Profile setup', async () => {
  await renderApp({
    routes: {
      'POST /auth/otp/request': {},
      'POST /auth/otp/verify': { token: 'token', user: buildUser([]) },
    },
  });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '98765 43210');
  await pressButton('Send code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await pressButton('Sign in');
  expect(screen.getByText('Set up your profile')).toBeOnTheScreen();
});

test('check 2: a past pickup date is shown beside its field, and the form keeps its contents', async () => {
  await renderApp({
    user: buildUser(['shipper']),
    routes: { 'GET /loads/load': buildLoad(), 'POST /loads': new Problem(422, 'date_in_past', 'pickupDate') },
    route: ['PostLoad', { repostId: 'load' }],
  });
  await pressButton('Post load');
  expect(screen.getByText('This date has passed. Choose today or later.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cargo')).toHaveDisplayValue('Cotton yarn');
});

test('check 5: Delivered without a POD opens the capture and sends no step', async () => {
  const trip = buildTrip({
    legs: [{ ...buildTrip().legs[0], driverUserId: buildUser(['driver']).id }],
    status: 'in_transit',
  });
  const { requests } = await renderApp({
    user: buildUser(['driver']),
    routes: { 'GET /trips': buildPage([trip]), 'GET /trips/trip': trip },
  });
  await pressButton('Delivered');
  expect(screen.getByRole('button', { name: 'Confirm delivery' })).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('POST /trips/trip/events');
});

test('check 6: the invoice editor totals ₹44,500, and ₹45,000 with an unloading fee', async () => {
  const trip = buildTrip({
    status: 'delivered',
    viewer: { isProvider: true },
    provider: buildOrg(),
    agreedPrice: 4_000_000,
    account: { haltingRate: 150_000, paidAmount: 0 },
  });
  const draft = {
    status: 'draft',
    freight: 4_000_000,
    haltingDays: 2,
    haltingRate: 150_000,
    loadingFee: 100_000,
    expenses: [{ kind: 'Toll', amount: 50_000 }],
  };
  await renderApp({
    user: buildUser(['fleet_provider']),
    routes: { 'GET /trips/trip': trip, 'GET /trips/trip/invoice': draft },
    route: ['Invoice', { tripId: 'trip' }],
  });
  expect(screen.getByText('₹44,500')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Unloading'), '500');
  await advanceTime();
  expect(screen.getByText('₹45,000')).toBeOnTheScreen();
});
