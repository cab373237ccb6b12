import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, KeyboardAvoidingView, Linking } from 'react-native';
import { saveSession } from '../../src/session/sessionStore';
import { buildLoad, buildTrip, buildUser } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const SHIPPER = buildUser(['shipper']);
const LOAD_ROUTES = { 'GET /loads/load': buildLoad() };

async function openExpenseSheet() {
  await renderApp({
    user: buildUser(['driver']),
    routes: { 'GET /trips/trip': buildTrip() },
    route: ['DriverTrip', { tripId: 'trip' }],
  });
  fireEvent.press(screen.getByText('Add expense'));
  await advanceTime();
}

afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('a sheet is inside the view that makes room for the keyboard', async () => {
  await openExpenseSheet();
  const [rootView] = screen.UNSAFE_getAllByType(KeyboardAvoidingView);
  expect(within(rootView).getByText('Save expense')).toBeOnTheScreen();
});

test('Android’s back button closes a sheet and leaves its screen open', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openExpenseSheet();
  const [, handleBack] = addListener.mock.lastCall;
  act(() => void handleBack());
  await advanceTime();
  expect(screen.queryByText('Save expense')).toBeNull();
  expect(screen.getByText('Add expense')).toBeOnTheScreen();
});

test('a link that launches the app opens its record', async () => {
  Linking.getInitialURL.mockResolvedValue('haulyard://load?loadId=load');
  await renderApp({ user: SHIPPER, routes: LOAD_ROUTES });
  expect(screen.getByText('Load L-10001')).toBeOnTheScreen();
});

test('a link opened before sign-in is followed after it', async () => {
  Linking.getInitialURL.mockResolvedValue('haulyard://load?loadId=load');
  await renderApp({ routes: LOAD_ROUTES });
  await act(() => saveSession({ token: 'token', user: SHIPPER }));
  await advanceTime();
  expect(screen.getByText('Load L-10001')).toBeOnTheScreen();
});
