import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { showSuccess } from './feedback';
import { ListRow } from './rows';

export function CopyRow({ label, value }) {
  const { t } = useTranslation();
  const copyValue = () => setStringAsync(value).then(() => showSuccess(t('common.copied')));
  return (
    <ListRow
      title={value}
      subtitle={label}
      trailing={
        <IconButton icon="copy-outline" isPlain label={t('common.copy', { label })} onPress={copyValue} />
      }
    />
  );
}
