import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { CardRow } from '../../components/rows';
import { useMarkRead, useNotifications, useUnreadCount } from '../../hooks/notifications';
import { describeAlert } from '../../lib/alerts';
import { formatAge } from '../../lib/dates';
import { openRecord, RECORD_TYPES } from '../../navigation/records';

function UnreadDot() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('notifications.new')}>
      <Icon name="ellipse" size={10} color="accent" />
    </View>
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();

  function openNotification(notification) {
    if (!notification.readAt) markRead.mutate(notification.id);
    openRecord(navigation, notification);
  }

  const renderNotification = (notification) => (
    <CardRow
      icon={RECORD_TYPES[notification.recordType]?.icon ?? 'notifications-outline'}
      tone={notification.readAt ? 'neutral' : 'info'}
      title={describeAlert(notification)}
      subtitle={formatAge(notification.createdAt)}
      trailing={notification.readAt ? undefined : <UnreadDot />}
      onPress={() => openNotification(notification)}
    />
  );
  return (
    <Screen
      title={t('notifications.title')}
      subtitle={unreadCount > 0 && t('notifications.unread', { count: unreadCount })}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            isPlain
            label={t('notifications.markAllRead')}
            onPress={() => runMutation(markRead, {})}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        renderItem={renderNotification}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
