import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { toAsciiDigits } from '../../lib/identifiers';
import { getCityName } from '../../lib/labels';
import { colors, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../Button';
import { CitySheet } from '../CitySheet';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { MAX_FONT_SCALE, Text, useTextStyle } from '../Text';
import { ChipGroup } from '../choices';
import { Column, Row, Tappable } from '../layout';
import { ListRow, RowGroup } from '../rows';
import { ControlFrame, Field, PickerControl } from './Input';
import { useField } from './useField';

/** One of a few short `options`, all in view. */
export function ChoiceField({ label, hint, options, isStretched = true, isFlexible, ...binding }) {
  const { value, onChange, error } = useField(binding);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        isStretched={isStretched}
        onChange={onChange}
      />
    </Field>
  );
}

/** A list of `{ value, label, note?, icon?, isDisabled? }` with the chosen one marked. */
export function OptionList({ options, value, onChange }) {
  return (
    <RowGroup>
      {options.map((option) => (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          disabled={option.isDisabled}
          // Not dimmed, so that its note, which says why, stays legible.
          isDimmed={false}
          onPress={() => onChange(option.value)}
        >
          <ListRow
            icon={option.icon}
            title={option.label}
            subtitle={option.note}
            trailing={
              option.value === value ? (
                <Icon name="checkmark-circle" size={22} />
              ) : (
                <Icon
                  name={option.isDisabled ? 'ban-outline' : 'ellipse-outline'}
                  size={22}
                  color={option.isDisabled ? 'secondary' : 'inputBorder'}
                />
              )
            }
          />
        </Tappable>
      ))}
    </RowGroup>
  );
}

/** Calls `onAdded` with the first option to appear after a call of the function that it returns. */
function useAddedOption(options, onAdded) {
  const knownValues = useRef(null);
  useEffect(() => {
    const added = knownValues.current && options.find(({ value }) => !knownValues.current.includes(value));
    if (!added) return;
    knownValues.current = null;
    if (!added.isDisabled) onAdded(added.value);
  });
  return () => {
    knownValues.current = options.map(({ value }) => value);
  };
}

/**
 * One of the `options` of an `OptionList`, chosen in a sheet. `addAction` is a `{ label, onPress }` that leads
 * to a new option, which is then selected; give it only once the options have loaded.
 */
export function SelectField({
  label,
  hint,
  placeholder,
  options,
  addAction,
  isFlexible,
  onSelect,
  ...binding
}) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(binding);
  const [isOpen, setIsOpen] = useState(false);
  function selectValue(selected) {
    onChange(selected);
    onSelect?.(selected);
    setIsOpen(false);
  }
  const watchForAddition = useAddedOption(options, selectValue);
  function startAdding() {
    watchForAddition();
    addAction.onPress();
  }
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      action={addAction && { ...addAction, onPress: startAdding }}
      isFlexible={isFlexible}
    >
      <PickerControl
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList options={options} value={value} onChange={selectValue} />
        </Sheet>
      )}
    </Field>
  );
}

/** Holds a `City`. With `anyLabel` it can be cleared. */
export function CityField({ label, hint, anyLabel, isFlexible, ...binding }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(binding);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <PickerControl
        label={label}
        text={value && `${getCityName(value)}, ${value.stateCode}`}
        placeholder={anyLabel ?? t('common.choose')}
        icon="search-outline"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CitySheet title={label} anyLabel={anyLabel} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

/** Holds a whole number from `min` to `max`, which can be stepped or typed. */
export function StepperField({
  label,
  hint,
  min,
  max,
  step = 1,
  suffix,
  isLabelHidden,
  isFlexible,
  ...binding
}) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(binding);
  const [isCleared, setIsCleared] = useState(false);
  const { fontFamily, fontSize, color } = useTextStyle({ weight: 'bold' });
  function setValue(number) {
    setIsCleared(false);
    onChange(Math.min(max, Math.max(min, number)));
  }
  function typeValue(text) {
    const digits = toAsciiDigits(text);
    if (!/^\d*$/.test(digits)) return;
    setValue(Number(digits));
    setIsCleared(digits === '');
  }
  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error} isFlexible={isFlexible}>
      <ControlFrame hasError={Boolean(error)} style={styles.stepper}>
        <IconButton
          icon="remove"
          isPlain
          label={t('common.decrease', { label })}
          color={value > min ? 'ink' : 'inputBorder'}
          onPress={() => setValue(value - step)}
        />
        <Row justify="center" style={styles.stepperValue}>
          <TextInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={isCleared ? '' : String(value)}
            onChangeText={typeValue}
            onBlur={() => setIsCleared(false)}
            style={[styles.stepperInput, { fontFamily, fontSize, color }]}
          />
          {suffix && <Text variant="caption">{suffix}</Text>}
        </Row>
        <IconButton
          icon="add"
          isPlain
          label={t('common.increase', { label })}
          color={value < max ? 'ink' : 'inputBorder'}
          onPress={() => setValue(value + step)}
        />
      </ControlFrame>
    </Field>
  );
}

/** A switch whose whole row can be pressed. */
export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <Column isFlexible>
        <Text weight="semibold">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

export function SwitchField({ label, hint, ...binding }) {
  const { value, onChange, error } = useField(binding);
  return (
    <Field error={error}>
      <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: 0 },
  stepperValue: { flexGrow: 1, gap: 0 },
  stepperInput: { width: 36, minHeight: TOUCH_TARGET, padding: 0, textAlign: 'center' },
  switchRow: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.secondary },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
});
