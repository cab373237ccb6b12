import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import { LinkButton } from '../Button';
import { Icon } from '../Icon';
import { MAX_FONT_SCALE, Text, useTextStyle } from '../Text';
import { Column, Row, Tappable } from '../layout';

/** A control with its label above, and its error or hint below. `action` is a `LinkButton` beside the label. */
export function Field({ label, hint, error, action, isFlexible, children }) {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      {label ? (
        <Row>
          <Text variant="caption" weight="semibold" color="ink" isFlexible>
            {label}
          </Text>
          {action && <LinkButton {...action} />}
        </Row>
      ) : null}
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'error' : 'secondary'}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function ControlFrame({ hasError, isFocused, style, ...props }) {
  const Container = props.onPress ? Tappable : View;
  return (
    <Container
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

/** A text box outside any form. `trailing` is an element, and `prefix` and `suffix` are text. */
export function Input({
  icon,
  prefix,
  suffix,
  trailing,
  hasError,
  isMono,
  weight = 'medium',
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, color } = useTextStyle({ weight, isMono, content: props.value });
  return (
    <ControlFrame hasError={hasError} isFocused={isFocused}>
      {icon && <Icon name={icon} size={18} color="secondary" />}
      {prefix && (
        <Text weight="medium" color="secondary">
          {prefix}
        </Text>
      )}
      <TextInput
        aria-invalid={hasError}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          { fontFamily, fontSize: fontSize + 1, color },
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {suffix && <Text variant="caption">{suffix}</Text>}
      {trailing}
    </ControlFrame>
  );
}

/** The server refuses a longer search. */
const MAX_SEARCH_LENGTH = 120;

/** `label` is also the placeholder. Other props go to the `Input`. */
export function SearchInput({ label, ...props }) {
  return (
    <Input
      icon="search-outline"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      {...props}
    />
  );
}

/** A control that shows a value and opens something to change it. */
export function PickerControl({ label, text, placeholder, icon = 'chevron-down', hasError, onPress }) {
  return (
    <ControlFrame aria-label={text ? `${label}: ${text}` : label} hasError={hasError} onPress={onPress}>
      <Text weight="medium" color={text ? 'ink' : 'secondary'} numberOfLines={1} isFlexible>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.error },
  // The frame shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 80, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
