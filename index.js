import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReporting } from './src/device/crashReporting';
import { phoneDevice } from './src/device/phoneDevice';

startCrashReporting();

function Root() {
  return <App device={phoneDevice} />;
}

registerRootComponent(Root);
