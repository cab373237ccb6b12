import Mapbox, { Camera, LineLayer, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { MapMarker } from '../components/map/MapMarker';
import { MAP_STYLE } from './mapStyle';

const { mapboxToken } = Constants.expoConfig.extra;
export const hasMapboxToken = Boolean(mapboxToken);
if (hasMapboxToken) Mapbox.setAccessToken(mapboxToken);

let isTelemetryOff = false;

/** Mapbox would otherwise collect the phone's location. On Android the call builds a map view, so it waits for the first map. */
function turnTelemetryOff() {
  if (!isTelemetryOff) Mapbox.setTelemetryEnabled(false);
  isTelemetryOff = true;
}

const toCoordinate = ({ lat, lng }) => [lng, lat];

/** @param {import('../components/map/RouteMap').MapViewProps} props */
export function MapboxView({ bounds, padding, lines, markers, onError }) {
  useEffect(turnTelemetryOff, []);
  const cameraStop = {
    bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] },
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: padding.bottom - 16, left: 8 }}
      attributionPosition={{ bottom: padding.bottom - 16, right: 8 }}
      onMapLoadingError={onError}
    >
      <Camera defaultSettings={cameraStop} />
      {lines.map(({ id, points, color, isDashed }) => (
        <ShapeSource key={id} id={id} shape={{ type: 'LineString', coordinates: points.map(toCoordinate) }}>
          <LineLayer
            id={`${id}-line`}
            style={{
              lineColor: color,
              lineWidth: 3.5,
              lineJoin: 'round',
              ...(isDashed && { lineDasharray: [1, 1.5] }),
            }}
          />
        </ShapeSource>
      ))}
      {markers.map((marker) => (
        <MarkerView key={marker.id} coordinate={toCoordinate(marker.point)} allowOverlap>
          <MapMarker marker={marker} />
        </MarkerView>
      ))}
    </MapView>
  );
}
