import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../device/currentDevice';
import { formatDay, toIndiaDate, toIndiaInstant } from '../../lib/dates';
import { LinkButton } from '../Button';
import { Row } from '../layout';
import { Field, PickerControl } from './Input';
import { useField } from './useField';

/** Holds a `YYYY-MM-DD` date in India, as do `minDate` and `maxDate`. */
export function DateField({ label, hint, minDate, maxDate, isFlexible, ...binding }) {
  const { t } = useTranslation();
  const { DateTimePicker } = getDevice();
  const { value, onChange, error } = useField(binding);
  const [isOpen, setIsOpen] = useState(false);
  function confirmDate(instant) {
    setIsOpen(false);
    onChange(toIndiaDate(instant));
  }
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <PickerControl
        label={label}
        text={value && formatDay(value)}
        placeholder={t('common.choose')}
        icon="calendar-outline"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {binding.isOptional && value ? (
        <Row>
          <LinkButton label={t('common.clear')} onPress={() => onChange(null)} />
        </Row>
      ) : null}
      {isOpen && (
        <DateTimePicker
          title={label}
          mode="date"
          value={toIndiaInstant(value ?? minDate ?? toIndiaDate(), '12:00')}
          minimumDate={minDate ? toIndiaInstant(minDate) : undefined}
          maximumDate={maxDate ? toIndiaInstant(maxDate, '23:59') : undefined}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
