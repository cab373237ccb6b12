import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { handlePositions, sendWaitingWork } from '../location/tracking';
import { presentMissedAlerts } from '../realtime/phoneAlerts';
import { restorePreferences } from '../session/preferences';
import { restoreSession, selectSignedInUserId, useSessionStore } from '../session/sessionStore';
import { installDevice } from './currentDevice';
import { LOCATION_TASK, toPosition } from './location';
import { MISSED_ALERTS_TASK } from './notifications';

async function catchUp() {
  await Promise.all([restorePreferences(), restoreSession()]);
  const userId = selectSignedInUserId(useSessionStore.getState());
  if (userId) await Promise.all([presentMissedAlerts(userId), sendWaitingWork()]);
  return BackgroundTaskResult.Success;
}

/** Call it from the entry module's top level: the system can run these tasks without mounting the app. */
export function defineBackgroundTasks(device) {
  installDevice(device);
  defineTask(
    LOCATION_TASK,
    async ({ data, error }) => error || handlePositions(data.locations.map(toPosition)),
  );
  defineTask(MISSED_ALERTS_TASK, catchUp);
}
