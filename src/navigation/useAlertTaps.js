import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getDevice } from '../device/currentDevice';
import { useMarkRead } from '../hooks/notifications';
import { openRecord } from './records';

/** Opens the record of a phone alert that the user taps. */
export function useAlertTaps() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();
  useEffect(
    () =>
      getDevice().notifications.subscribeToTaps((alert) => {
        markRead(alert.id);
        openRecord(navigation, alert);
      }),
    [navigation, markRead],
  );
}
