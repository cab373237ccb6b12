import { act, cleanup, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/linking';
import { queryClient } from '../../src/query/queryClient';
import { usePreferences } from '../../src/session/preferences';
import { useSessionStore } from '../../src/session/sessionStore';
import { installFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  cleanup();
  queryClient.clear();
});

export function advanceTime(milliseconds = 100) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Renders the whole app on a fake device and API, signed in as `user` if given, then navigates to `route`.
 * @param {{ user?: object, routes?: object, route?: [string, object?], device?: object }} options
 */
export async function renderApp({ user = null, routes = {}, route, device: deviceOverrides }) {
  const device = createFakeDevice(deviceOverrides);
  const requests = installFakeApi(routes);
  usePreferences.setState(usePreferences.getInitialState());
  useSessionStore.setState({ token: user && 'token', user, hasExpired: false });
  render(<App device={device} />);
  await advanceTime();
  await advanceTime(500);
  if (route) act(() => navigationRef.navigate(...route));
  await advanceTime();
  return { device, requests };
}
