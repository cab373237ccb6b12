import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';

/**
 * Open while mounted. It shows India's time on any phone.
 * @param {{ title: string, mode: 'date' | 'time', value: Date, minimumDate?: Date, maximumDate?: Date,
 *   onConfirm: (value: Date) => void, onDismiss: () => void }} props
 */
export function DateTimePicker({ title, value, onConfirm, onDismiss, ...options }) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(value);
  const shared = { ...options, timeZoneName: 'Asia/Kolkata' };

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...shared}
        value={draft}
        onValueChange={(_, date) => onConfirm(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onDismiss}>
      <NativePicker
        {...shared}
        value={draft}
        locale={i18n.language}
        themeVariant="light"
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        onValueChange={(_, date) => setDraft(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}
