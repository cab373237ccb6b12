import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { defineBackgroundTasks } from './src/device/backgroundTasks';
import { startCrashReporting } from './src/device/crashReporting';
import { phoneDevice } from './src/device/phoneDevice';

startCrashReporting();
defineBackgroundTasks(phoneDevice);

function Root() {
  return <App device={phoneDevice} />;
}

registerRootComponent(Root);
