import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tappable } from './layout';

const VARIANTS = {
  primary: { text: 'inverse', background: 'ink', border: 'ink' },
  accent: { text: 'inverse', background: 'accent', border: 'accent' },
  secondary: { text: 'ink', background: 'surface', border: 'inputBorder' },
  danger: { text: 'error', background: 'surface', border: 'inputBorder' },
};

/** `flex` shares a row with other buttons. `isPending` shows a spinner and ignores presses. */
export function Button({ label, icon, variant = 'primary', isLarge, isPending, isDisabled, flex, onPress }) {
  const { text, background, border } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        { flex, backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isLarge ? 22 : 18} color={text} />
      )}
      <Text
        variant={isLarge ? 'figure' : 'body'}
        weight="semibold"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

/** A text action. Its touch target overflows its line, so that it does not space the layout out. */
export function LinkButton({ label, color = 'accent', isDisabled, onPress }) {
  return (
    <Tappable disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      <Text weight="semibold" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, label, badgeCount, isPlain, color, onPress }) {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, !isPlain && styles.framed]}
    >
      <Icon name={icon} size={22} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="inverse" allowFontScaling={false} style={styles.badgeText}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  framed: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 17,
    paddingHorizontal: 3,
    borderRadius: 9,
    backgroundColor: colors.error,
  },
  badgeText: { letterSpacing: 0, lineHeight: 17, textAlign: 'center' },
});
