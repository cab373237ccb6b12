import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { toIndiaDate, toIndiaInstant, toIndiaTime } from '../../src/lib/dates';

const INPUT_STYLE = { font: '16px Plex500', padding: 14, border: '1px solid #CFD4DC', borderRadius: 10 };

export function DateTimePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const isDate = mode === 'date';
  const [text, setText] = useState(isDate ? toIndiaDate(value) : toIndiaTime(value).format('HH:mm'));
  const [min, max] = [minimumDate, maximumDate].map((limit) =>
    isDate && limit ? toIndiaDate(limit) : undefined,
  );
  const confirmValue = () =>
    onConfirm(isDate ? toIndiaInstant(text, '12:00') : toIndiaInstant(toIndiaDate(value), text));
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={min}
        max={max}
        style={INPUT_STYLE}
        onChange={(event) => setText(event.target.value)}
      />
      <Button label={t('common.done')} isDisabled={!text} onPress={confirmValue} />
    </Sheet>
  );
}
