import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Text, useTextStyle } from '../../components/Text';
import { useField } from '../../components/form/useField';
import { Column, Row } from '../../components/layout';
import { formatMoney, MAX_PAISE, parseAmount } from '../../lib/money';
import { colors, spacing, TOUCH_TARGET } from '../../theme';

function findError(text) {
  const paise = parseAmount(text);
  if (paise === null) return 'amount_invalid';
  return paise > MAX_PAISE ? 'amount_out_of_range' : null;
}

/** A line of the invoice whose amount is typed in place. It holds text, as an `AmountField` does. */
export function ChargeField({ label, note, ...binding }) {
  const { t } = useTranslation();
  const { value, onChange, onBlur, focusRef, error } = useField({ ...binding, findError });
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, color } = useTextStyle({ weight: 'semibold' });
  function finishEditing() {
    if (parseAmount(value) !== null) onChange(formatMoney(parseAmount(value)));
    setIsFocused(false);
    onBlur();
  }
  return (
    <Row gap="md">
      <Column isFlexible style={styles.label}>
        <Text>{label}</Text>
        {error || note ? (
          <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'error' : 'warning'}>
            {error || note}
          </Text>
        ) : null}
      </Column>
      <TextInput
        ref={focusRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputMode="decimal"
        maxFontSizeMultiplier={1.5}
        selectTextOnFocus
        placeholder={isFocused ? '₹' : t('common.add')}
        placeholderTextColor={colors.accent}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={finishEditing}
        style={[styles.input, { fontFamily, fontSize, color }, isFocused && styles.focused]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.sm },
  input: {
    width: '45%',
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  focused: { borderBottomColor: colors.ink },
});
