import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Hermes lacks these, so code that needs one must fail here too.
for (const name of [
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'PluralRules',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
