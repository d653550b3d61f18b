// Must be first: uuid reads the global `crypto`, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeCapabilities } from './src/native/adapters';
import { registerBackgroundPressHandler } from './src/native/adapters/notifications';

const native = createNativeCapabilities();

registerBackgroundPressHandler();
AppRegistry.registerComponent(appName, () => () => <App native={native} />);
