import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';

const TIME_ZONE = 'Asia/Kolkata';

/** Opens the dialog once. The library's component opens it again with each render, which undoes a choice. */
function AndroidPicker({ title, onConfirm, onDismiss, ...options }) {
  const { mode } = options;
  const confirmValue = useEffectEvent((_, date) => onConfirm(date));
  const dismissDialog = useEffectEvent(() => onDismiss());
  const getOptions = useEffectEvent(() => options);
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      timeZoneName: TIME_ZONE,
      onValueChange: confirmValue,
      onDismiss: dismissDialog,
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({ title, value, onConfirm, onDismiss, ...options }) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <NativePicker
        {...options}
        value={draft}
        timeZoneName={TIME_ZONE}
        locale={i18n.language}
        themeVariant="light"
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        onValueChange={(_, date) => setDraft(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}

/**
 * Open while mounted. It shows India's time on any phone.
 * @param {{ title: string, mode: 'date' | 'time', value: Date, minimumDate?: Date, maximumDate?: Date,
 *   onConfirm: (value: Date) => void, onDismiss: () => void }} props
 */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
