import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme';
import { LaneMark } from '../Lane';
import { Text } from '../Text';
import { Tappable } from '../layout';

export const MARKER_SIZE = { width: 160, height: 64 };

/**
 * A mark in the centre of a box of `MARKER_SIZE`, with its label underneath or above.
 * @param {{ marker: import('./RouteMap').Marker }} props
 */
export function MapMarker({ marker: { kind, label, isLabelAbove, isStale, onPress } }) {
  const Container = onPress ? Tappable : View;
  return (
    <Container style={[styles.box, !onPress && styles.inert]} onPress={onPress}>
      {kind === 'truck' ? (
        <View style={[styles.halo, isStale && styles.staleHalo]}>
          <View style={[styles.truck, isStale && styles.staleTruck]} />
        </View>
      ) : (
        <LaneMark isDestination={kind === 'destination'} size={14} />
      )}
      {label ? (
        <Text
          variant="caption"
          weight="medium"
          color="ink"
          numberOfLines={1}
          style={[styles.label, isLabelAbove ? { top: 0 } : { bottom: 0 }]}
        >
          {label}
        </Text>
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  box: { ...MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  halo: { padding: 7, borderRadius: 20, backgroundColor: `${colors.accent}2E` },
  staleHalo: { backgroundColor: tones.warning.backgroundColor },
  truck: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  staleTruck: { backgroundColor: colors.warning },
  label: {
    position: 'absolute',
    paddingHorizontal: 5,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: `${colors.surface}D9`,
  },
});
