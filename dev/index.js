import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { browserDevice } from './standIns/browserDevice';

function Preview() {
  return <App device={browserDevice} />;
}

registerRootComponent(Preview);
