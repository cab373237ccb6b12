import { formatAmount, MAX_PAISE, parseAmount, parseDecimal } from '../../lib/money';
import { Field, Input } from './Input';
import { useField } from './useField';

/** Other props go to the `Input`. `tidyText` rewrites the text when the field loses focus. */
export function TextField({
  form,
  name,
  label,
  hint,
  isOptional,
  isFlexible,
  isLabelHidden,
  findError,
  tidyText,
  ...inputProps
}) {
  const { value, onChange, onBlur, focusRef, error } = useField({ form, name, isOptional, findError });
  function finishEditing() {
    if (tidyText && value) onChange(tidyText(value));
    onBlur();
  }
  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error} isFlexible={isFlexible}>
      <Input
        ref={focusRef}
        aria-label={label}
        hasError={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={finishEditing}
        {...inputProps}
      />
    </Field>
  );
}

/** Holds rupees as text. Read the value with `parseAmount`, and fill it with `formatAmount`. */
export function AmountField({ isPositive, ...props }) {
  function findError(text) {
    const paise = parseAmount(text);
    if (paise === null) return 'amount_invalid';
    if (paise > MAX_PAISE) return 'amount_out_of_range';
    return isPositive && paise === 0 ? 'amount_not_positive' : null;
  }
  return (
    <TextField
      prefix="₹"
      weight="bold"
      inputMode="decimal"
      findError={findError}
      tidyText={(text) => (parseAmount(text) === null ? text : formatAmount(parseAmount(text)))}
      {...props}
    />
  );
}

/** Holds a number as text. Read the value with `parseDecimal`. */
export function NumberField(props) {
  return (
    <TextField
      inputMode="decimal"
      findError={(text) => (parseDecimal(text) === null ? 'number_invalid' : null)}
      {...props}
    />
  );
}

export function PhoneField(props) {
  return <TextField prefix="+91" inputMode="tel" {...props} />;
}

/** For plates, container numbers, tax IDs and the like. */
export function IdentifierField(props) {
  return <TextField isMono autoCapitalize="characters" {...props} />;
}

/** For a six-digit one-time code. */
export function CodeField(props) {
  return (
    <TextField
      isMono
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      {...props}
    />
  );
}
