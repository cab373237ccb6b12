import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../theme';

/** Decorative: the control around it carries the label. `color` names a theme colour. */
export function Icon({ name, size = 20, color = 'ink' }) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a tinted square, to lead a row. */
export function IconTile({ name, tone = 'neutral', size = 40 }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Ionicons name={name} size={size / 2} color={tone === 'neutral' ? colors.ink : color} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});
