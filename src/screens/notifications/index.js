import { AlertSettingsScreen } from './AlertSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  AlertSettings: AlertSettingsScreen,
  Notifications: NotificationsScreen,
};
