import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { useFocusedInputScroll } from './useFocusedInputScroll';

type Props = {
  title: string;
  message: string;
  /** The top bar's controls. */
  header?: ReactNode;
  illustration?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
};

/** One step of sign-in or onboarding. */
export function OnboardingLayout({
  title,
  message,
  header,
  illustration,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inputScrollProps = useFocusedInputScroll();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>{header}</View>
      <ScrollView
        {...inputScrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {illustration}
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText tone="textSecondary" style={styles.message}>
          {message}
        </AppText>
        {children}
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  message: { marginBottom: spacing.md },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
}));
