import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './src/app/SessionProvider';
import './src/i18n';
import {
  NativeContext,
  type NativeCapabilities,
} from './src/native/NativeCapabilities';
import { AppNavigation } from './src/navigation/AppNavigation';
import { useTheme } from './src/styles/theme';

type Props = { native: NativeCapabilities };

export function App({ native }: Props) {
  const { isDark, colors } = useTheme();

  return (
    <NativeContext value={native}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.surface }]}
      >
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider>
          <KeyboardProvider>
            <SessionProvider>
              <AppNavigation />
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </NativeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
