import NativePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { DateTimePicker } from '../../src/device/DateTimePicker';
import { SignaturePad } from '../../src/device/SignaturePad';
import { defineBackgroundTasks } from '../../src/device/backgroundTasks';
import { files } from '../../src/device/files';
import { location, LOCATION_TASK } from '../../src/device/location';
import { notifications } from '../../src/device/notifications';
import { secureStore } from '../../src/device/secureStore';
import { setTrackedTrips } from '../../src/location/positionQueue';
import { installFakeApi } from '../support/fakeApi';
import { createFakeDevice } from '../support/fakeDevice';
import { buildUser } from '../support/records';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-signature-canvas', () => jest.fn(() => null));

test('location runs every minute under a foreground-service notice', async () => {
  await location.startUpdates({ title: 'Title', body: 'Body' });
  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    LOCATION_TASK,
    { timeInterval: 60_000, foregroundService: { notificationTitle: 'Title' } },
  ]);
});

test('location that is switched off counts as refused', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getPermission()).toBe('denied');
});

test('the location task sends a fix with no screen mounted, from what is in storage', async () => {
  const device = createFakeDevice();
  const claims = Buffer.from(JSON.stringify({ sub: 'user', exp: Date.now() / 1000 + 60 })).toString(
    'base64url',
  );
  await device.secureStore.setItem('session.token', `e30.${claims}.signature`);
  await require('@react-native-async-storage/async-storage').setItem(
    'session.user',
    JSON.stringify(buildUser(['driver'])),
  );
  await setTrackedTrips('user', ['trip']);
  const requests = installFakeApi({ 'POST /trips/trip/positions': { isTracking: true } });

  defineBackgroundTasks(device);
  const [, runTask] = defineTask.mock.calls.find(([name]) => name === LOCATION_TASK);
  await runTask({
    data: { locations: [{ coords: { latitude: 19, longitude: 73 }, timestamp: Date.UTC(2027, 0, 1) }] },
  });

  expect(requests.map(({ body }) => body)).toEqual([
    { positions: [{ lat: 19, lng: 73, at: '2027-01-01T00:00:00.000Z' }] },
  ]);
});

test('the alert that launched the app is passed on', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { id: '1' } } } },
  });
  const onTap = jest.fn();
  notifications.subscribeToTaps(onTap);
  expect(onTap).toHaveBeenCalledWith({ id: '1' });
});

test('the token can be read while the phone is locked', async () => {
  await secureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a signature becomes a file, and its kept copy outlives that', async () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);
  screen.UNSAFE_getByType(SignatureCanvas).props.onOK('data:image/png;base64,c2lnbmVk');
  const [uri] = onChange.mock.lastCall;
  const name = await files.keepFile(uri);
  new File(uri).delete();
  expect(await new File(files.getKeptUri(name)).text()).toBe('signed');
});

test('the date picker shows India’s time and confirms the chosen date', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onConfirm = jest.fn();
  render(<DateTimePicker mode="date" value={new Date(0)} onConfirm={onConfirm} />);
  const { timeZoneName, onValueChange } = screen.UNSAFE_getByType(NativePicker).props;
  onValueChange({}, new Date(1));
  expect([timeZoneName, onConfirm.mock.lastCall]).toEqual(['Asia/Kolkata', [new Date(1)]]);
});
