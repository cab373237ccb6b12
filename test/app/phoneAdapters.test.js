import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { DateTimePicker } from '../../src/device/DateTimePicker';
import { SignaturePad } from '../../src/device/SignaturePad';
import { files } from '../../src/device/files';
import { location, LOCATION_TASK } from '../../src/device/location';
import { notifications } from '../../src/device/notifications';
import { secureStore } from '../../src/device/secureStore';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-signature-canvas', () => jest.fn(() => null));

test('location runs every minute under a foreground-service notice', async () => {
  await location.startUpdates({ title: 'Title', body: 'Body' });
  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    LOCATION_TASK,
    { timeInterval: 60_000, foregroundService: { notificationTitle: 'Title' } },
  ]);
});

test.each([
  ['android', { granted: true }, false, 'switched_off'],
  ['ios', { granted: true }, false, 'denied'],
  ['android', { granted: false, canAskAgain: true }, true, 'undetermined'],
  ['android', { granted: false, canAskAgain: false }, true, 'denied'],
  ['android', { granted: true }, true, 'granted'],
])('on %s, permission %j with the switch on: %s is %s', async (platform, permission, isOn, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  expect(await location.getPermission()).toBe(expected);
});

test('Android 13 is asked for alerts, although it reports them as denied before its first prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  await notifications.enableAlerts('Alerts');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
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

describe('the Android date dialog', () => {
  const renderPicker = (onConfirm) => (
    <DateTimePicker mode="date" value={new Date(0)} onConfirm={onConfirm} />
  );

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });

  test('shows India’s time', () => {
    render(renderPicker(jest.fn()));
    expect(DateTimePickerAndroid.open.mock.lastCall).toMatchObject([{ timeZoneName: 'Asia/Kolkata' }]);
  });

  test('is not opened again when its screen renders', () => {
    render(renderPicker(jest.fn()));
    screen.rerender(renderPicker(jest.fn()));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms the chosen date to the latest callback', () => {
    const onConfirm = jest.fn();
    render(renderPicker(jest.fn()));
    screen.rerender(renderPicker(onConfirm));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(1));
    expect(onConfirm).toHaveBeenCalledWith(new Date(1));
  });
});
