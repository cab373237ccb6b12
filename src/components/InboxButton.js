import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../hooks/notifications';
import { IconButton } from './Button';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const label =
    count > 0
      ? `${t('notifications.title')}, ${t('notifications.unread', { count })}`
      : t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={label}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
