import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { queryClient } from '../src/query/queryClient';
import { setLanguage } from '../src/session/preferences';
import { browserDevice } from './standIns/browserDevice';

// The screenshot tour changes a screen's state through these, which is faster than a reload.
window.preview = { queryClient, setLanguage };

function Preview() {
  return <App device={browserDevice} />;
}

registerRootComponent(Preview);
