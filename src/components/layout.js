import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';

/** Children side by side. `gap` names a `spacing` step. */
export function Row({ gap = 'sm', align = 'center', justify, isWrapping, isFlexible, style, ...props }) {
  const layout = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <View style={[styles.row, layout, isFlexible && styles.flexible, style]} {...props} />;
}

/** Children one under another. `gap` names a `spacing` step; there is none by default. */
export function Column({ gap, align, isFlexible, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Anything that can be pressed. It dims while pressed or disabled. */
export function Tappable({ role = 'button', disabled, isDimmed = disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...props}
    />
  );
}

/** A flat bordered card, pressable when it has `onPress`. */
export function Card({ gap = 'md', isSelected, isDark, style, ...props }) {
  const Container = props.onPress ? Tappable : View;
  return (
    <Container
      style={[
        styles.card,
        { gap: spacing[gap] },
        isSelected && styles.selected,
        isDark && styles.dark,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: 14,
  },
  selected: { borderColor: colors.ink },
  dark: { backgroundColor: colors.ink, borderColor: colors.ink, padding: spacing.lg },
});
