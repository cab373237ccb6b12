import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

export const MISSED_ALERTS_TASK = 'haulyard-missed-alerts';
const CHANNEL_ID = 'alerts';
const CHECK_INTERVAL_MINUTES = 15;

export const notifications = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  /** Asks for permission while the system allows that, and schedules the background check for missed alerts. */
  async enableAlerts(channelName) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Its status is `denied` before the first prompt too, so the status cannot decide this.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    await BackgroundTask.registerTaskAsync(MISSED_ALERTS_TASK, { minimumInterval: CHECK_INTERVAL_MINUTES });
  },

  presentAlert: ({ id, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { channelId: CHANNEL_ID },
    }),

  dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `onTap` with an alert's `data`, also for the tap that launched the app. Returns the unsubscribe. */
  subscribeToTaps(onTap) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
