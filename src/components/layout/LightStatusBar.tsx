import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** For a screen that is dark in both color schemes. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
