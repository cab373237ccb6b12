import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDevice } from '../../device/currentDevice';
import { formatDistance, getCityName } from '../../lib/labels';
import { colors, spacing } from '../../theme';
import { Lane } from '../Lane';
import { Text } from '../Text';
import { Card, Column, Row } from '../layout';

/**
 * @typedef {import('../../api/generated/client').Point} Point
 * @typedef {{ id: string, kind: 'origin' | 'destination' | 'truck', point: Point, label?: string,
 *   isLabelAbove?: boolean, isStale?: boolean, onPress?: () => void }} Marker
 * @typedef {{ id: string, points: Point[], color: string, isDashed?: boolean }} Line
 * @typedef {{ bounds: { north: number, south: number, east: number, west: number },
 *   padding: { top: number, right: number, bottom: number, left: number },
 *   lines: Line[], markers: Marker[], onError: () => void }} MapViewProps
 */

const MIN_SPAN_DEGREES = 0.3;

function computeBounds(points) {
  const computeRange = (values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, MIN_SPAN_DEGREES - (high - low)) / 2;
    return [low - margin, high + margin];
  };
  const [south, north] = computeRange(points.map((point) => point.lat));
  const [west, east] = computeRange(points.map((point) => point.lng));
  return { north, south, east, west };
}

/**
 * A map that fits `lines` and `markers`, clear of `topInset` and `bottomInset`. Without a map or its
 * tiles, it shows `fallback` in a plain card.
 * @param {{ lines?: Line[], markers: Marker[] }} props
 */
export function MapCanvas({ lines = [], markers, topInset = 0, bottomInset = 0, fallback, style }) {
  const { MapView } = getDevice();
  const [hasFailed, setHasFailed] = useState(false);
  if (!MapView || hasFailed) {
    return (
      <View style={[styles.map, styles.plain, { paddingTop: topInset, paddingBottom: bottomInset }, style]}>
        <Card>{fallback}</Card>
      </View>
    );
  }
  const drawnLines = lines.filter((line) => line.points.length > 1);
  const points = [...drawnLines.flatMap((line) => line.points), ...markers.map((marker) => marker.point)];
  return (
    <View style={[styles.map, style]}>
      <MapView
        bounds={computeBounds(points)}
        padding={{ top: topInset + 38, right: 72, bottom: bottomInset + 38, left: 72 }}
        lines={drawnLines}
        markers={markers}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

/** The lane of a load or trip. `lines` replaces the plain route, and `markers` adds to its two ends. */
export function RouteMap({
  record: { origin, destination, route, distanceKm },
  lines,
  markers = [],
  ...props
}) {
  const { t } = useTranslation();
  const ends = Object.entries({ origin, destination }).map(([kind, city]) => ({
    id: kind,
    kind,
    point: city,
    label: getCityName(city),
    // Away from the route, which leaves the northern end southwards.
    isLabelAbove: city.lat > Math.min(origin.lat, destination.lat),
  }));
  const fallback = (
    <Row>
      <Lane origin={origin} destination={destination} />
      <Column align="flex-end">
        <Text variant="heading">{formatDistance(distanceKm)}</Text>
        <Text variant="caption">{t('common.approximate')}</Text>
      </Column>
    </Row>
  );
  return (
    <MapCanvas
      lines={lines ?? [{ id: 'route', points: route, color: colors.accent }]}
      markers={[...ends, ...markers]}
      fallback={fallback}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  plain: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
