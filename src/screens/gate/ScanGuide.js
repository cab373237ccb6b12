import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** The outline over the viewfinder that shows how large the subject should be. */
export function ScanGuide({ scanType }) {
  return <View aria-hidden style={[styles.outline, styles[scanType]]} />;
}

const styles = StyleSheet.create({
  outline: { borderColor: colors.inverse, borderWidth: 2, borderRadius: radii.card, pointerEvents: 'none' },
  plate: { width: '70%', aspectRatio: 2 },
  container: { width: '80%', aspectRatio: 1 },
  face: { width: '60%', aspectRatio: 0.8, borderRadius: 999 },
});
