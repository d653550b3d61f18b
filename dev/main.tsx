import 'maplibre-gl/dist/maplibre-gl.css';
import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../App';
import { handleWakeUp } from '../src/app/handleWakeUp';
import { recordOutput, useDevice } from './device';
import { browserCapabilities } from './fakes/capabilities';

// The bottom sheet calls this when an input blurs, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

useDevice.subscribe(({ wakeUpCount }, previous) => {
  if (wakeUpCount > previous.wakeUpCount) {
    handleWakeUp(browserCapabilities).then(
      () => recordOutput('wakeUp', 'finished'),
      error => recordOutput('wakeUp', String(error)),
    );
  }
});

function Phone() {
  const isAppClosed = useDevice(state => state.isAppClosed);
  return !isAppClosed && <App native={browserCapabilities} />;
}

createRoot(document.getElementById('root')!).render(<Phone />);
