// Must be first: uuid reads the global `crypto`, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { handleWakeUp } from './src/app/handleWakeUp';
import { createNativeCapabilities } from './src/native/adapters';
import { registerBackgroundPressHandler } from './src/native/adapters/notifications';
import {
  registerHeadlessWakeUps,
  scheduleWakeUps,
} from './src/native/adapters/wakeUps';

const native = createNativeCapabilities();
const onWakeUp = () => handleWakeUp(native);

registerBackgroundPressHandler();
registerHeadlessWakeUps(onWakeUp);
AppRegistry.registerComponent(appName, () => {
  scheduleWakeUps(onWakeUp);
  return () => <App native={native} />;
});
