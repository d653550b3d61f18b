import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import type { OutboxWrite } from '../../outbox/writes';
import { lockTouches } from '../../stores/touchLock';
import { createThemedStyles } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SyncBanner } from '../outbox/SyncBanner';

type Props = {
  title?: string;
  /** Replaces the title, with the header's whole width. */
  headerContent?: ReactNode;
  /** `tab` has a large title and no back button. */
  variant?: 'stack' | 'tab';
  /** Up to two `IconButton`s. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen that shows the outbox's entries of this type itself. */
  ignoredWriteType?: OutboxWrite['type'];
  onBack?(): void;
  children: ReactNode;
};

/** The shared screen shell: safe areas, header, sync banner, keyboard avoidance and footer. */
export function Screen({
  title,
  headerContent,
  variant = 'stack',
  actions,
  footer,
  ignoredWriteType,
  onBack,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isStack = variant === 'stack';
  useLayoutEffect(lockTouches, []);
  const goBack = onBack ?? (() => navigation.goBack());

  return (
    <View
      onAccessibilityEscape={isStack ? goBack : undefined}
      style={[styles.screen, { paddingTop: top }]}
    >
      <View style={styles.header}>
        {isStack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={goBack}
          />
        )}
        <View style={styles.headerContent}>
          {headerContent ??
            (!!title && (
              <AppText
                role="heading"
                variant={isStack ? 'subhead' : 'title'}
                isCentered={isStack}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={!isStack && styles.tabTitle}
              >
                {title}
              </AppText>
            ))}
        </View>
        <View
          style={[styles.actions, !headerContent && styles.balancedActions]}
        >
          {actions}
        </View>
      </View>
      <SyncBanner ignoredType={ignoredWriteType} style={styles.banner} />
      {/* The keyboard covers the bottom inset, so the footer's own padding for it is offset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        <View style={styles.body}>{children}</View>
        {footer && (
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.sm }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  headerContent: { flex: 1 },
  tabTitle: { paddingLeft: spacing.sm },
  actions: {
    minWidth: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  balancedActions: { minWidth: sizes.touchTarget },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
