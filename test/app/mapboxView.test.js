import Mapbox, { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { RouteMap } from '../../src/components/map/RouteMap';
import { MapboxView } from '../../src/device/MapboxView';
import { installDevice } from '../../src/device/currentDevice';
import { createFakeDevice } from '../support/fakeDevice';
import { buildLoad } from '../support/records';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['Camera', 'LineLayer', 'MapView', 'MarkerView', 'ShapeSource'].map((name) => [name, name]),
  ),
  setTelemetryEnabled: jest.fn(),
}));

beforeEach(() => {
  installDevice(createFakeDevice({ MapView: MapboxView }));
  render(<RouteMap record={buildLoad()} />);
});

test('the route goes to Mapbox as longitude, then latitude', () => {
  expect(screen.UNSAFE_getByType(ShapeSource).props.shape.coordinates[0]).toEqual([72.95, 18.95]);
});

test('the plain card replaces a map whose tiles fail', () => {
  act(() => screen.UNSAFE_getByType(MapView).props.onMapLoadingError());
  expect(screen.getByText('approximate')).toBeOnTheScreen();
});

test('Mapbox collects no telemetry', () => {
  expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});
