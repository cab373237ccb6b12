import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { feature } from 'topojson-client';
import land from 'world-atlas/land-50m.json';
import { MapMarker, MARKER_SIZE } from '../../src/components/map/MapMarker';
import { colors } from '../../src/theme';

const toMercatorY = (lat) => (-180 / Math.PI) * Math.asinh(Math.tan((Math.max(-85, lat) * Math.PI) / 180));
const buildPath = (points) => `M${points.map(([x, y]) => `${x.toFixed(3)} ${y.toFixed(3)}`).join('L')}`;

/** Ends each ring at the antimeridian, where a jump from 180 to -180 would draw a line across the map. */
const unwrapLongitude = (lng, ring) => (lng < -160 && ring.some(([other]) => other > 170) ? lng + 360 : lng);

const LAND_PATH = feature(land, land.objects.land)
  .features[0].geometry.coordinates.flat()
  .map((ring) => `${buildPath(ring.map(([lng, lat]) => [unwrapLongitude(lng, ring), toMercatorY(lat)]))}Z`)
  .join('');

/** The scale and offsets that fit `bounds` into the view, inside `padding`. */
function fitBounds({ north, south, east, west }, padding, { width, height }) {
  const [innerWidth, innerHeight] = [
    width - padding.left - padding.right,
    height - padding.top - padding.bottom,
  ];
  const [top, bottom] = [toMercatorY(north), toMercatorY(south)];
  const scale = Math.min(innerWidth / (east - west), innerHeight / (bottom - top));
  return {
    scale,
    x: padding.left + innerWidth / 2 - ((east + west) / 2) * scale,
    y: padding.top + innerHeight / 2 - ((top + bottom) / 2) * scale,
  };
}

function Drawing({ bounds, padding, lines, markers, size }) {
  const { scale, x, y } = fitBounds(bounds, padding, size);
  const project = ({ lat, lng }) => [x + lng * scale, y + toMercatorY(lat) * scale];
  return (
    <>
      <Svg width={size.width} height={size.height} aria-hidden>
        <G transform={`translate(${x} ${y}) scale(${scale})`}>
          <Path d={LAND_PATH} fill={colors.mapLand} />
        </G>
        {lines.map(({ id, points, color, isDashed }) => (
          <Path
            key={id}
            d={buildPath(points.map(project))}
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDashed ? '1 7' : undefined}
          />
        ))}
      </Svg>
      {markers.map((marker) => {
        const [left, top] = project(marker.point);
        return (
          <View
            key={marker.id}
            style={[styles.marker, { left: left - MARKER_SIZE.width / 2, top: top - MARKER_SIZE.height / 2 }]}
          >
            <MapMarker marker={marker} />
          </View>
        );
      })}
    </>
  );
}

/**
 * Draws the coastline and the route, and no borders.
 * @param {import('../../src/components/map/RouteMap').MapViewProps} props
 */
export function CoastlineMap(props) {
  const [size, setSize] = useState(null);
  return (
    <View style={styles.sea} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size?.width > 0 && <Drawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { position: 'absolute', inset: 0, backgroundColor: colors.mapWater },
  marker: { position: 'absolute', pointerEvents: 'box-none' },
});
