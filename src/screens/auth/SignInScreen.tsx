import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  getErrorCode,
  getErrorMessage,
  isRetryableError,
} from '../../api/errors';
import { useSessionStore } from '../../auth/sessionStore';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { TextButton } from '../../components/common/TextButton';
import { TextField } from '../../components/common/TextField';
import { useRequestCode } from '../../hooks/queries/account';
import { updatePendingCode, useSignInStore } from '../../stores/signIn';
import { createThemedStyles } from '../../styles/theme';
import { fixedColors, spacing } from '../../styles/tokens';
import { SignInIllustration } from './components/SignInIllustration';
import {
  formatWait,
  getRetryTimeMs,
  getUnexpiredCode,
  recordSentCode,
} from './signInLimits';
import { useRemainingMs } from './useRemainingMs';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [text, setText] = useState(
    () => useSignInStore.getState().pendingCode?.email ?? '',
  );
  const [retryAtMs, setRetryAtMs] = useState<number | null>(null);
  const retryWaitMs = useRemainingMs(retryAtMs);
  const hasExpired = useSessionStore(state => state.hasExpired);
  const hasPendingLink = useSignInStore(state => !!state.pendingLinkToken);
  const codeRequest = useRequestCode();
  const { error } = codeRequest;

  useEffect(() => {
    const pendingCode = getUnexpiredCode();
    if (pendingCode) {
      navigation.navigate('VerifyCode', { email: pendingCode.email });
    }
  }, [navigation]);

  function sendCode() {
    const email = text.trim().toLowerCase();
    const openCodeScreen = () => navigation.navigate('VerifyCode', { email });
    const pendingCode = getUnexpiredCode();
    const hasCode = pendingCode?.email === email;
    // While a new code would be refused, the one that was sent still works.
    if (hasCode && Date.now() < pendingCode.resendAtMs) {
      openCodeScreen();
      return;
    }
    codeRequest.mutate(email, {
      onSuccess: () => {
        recordSentCode(email);
        openCodeScreen();
      },
      onError: requestError => {
        const resendAtMs = getRetryTimeMs(requestError);
        if (hasCode && resendAtMs) {
          updatePendingCode({ resendAtMs });
          openCodeScreen();
        } else {
          setRetryAtMs(resendAtMs);
        }
      },
    });
  }

  function getFieldError(): string | null {
    if (retryWaitMs > 0) {
      return t('auth.tooManyCodes', { time: formatWait(retryWaitMs) });
    }
    if (!error || getRetryTimeMs(error)) {
      return null;
    }
    return getErrorCode(error) === 'invalid_input'
      ? t('auth.emailInvalid')
      : getErrorMessage(error);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        // Keeps the field and the button in view when the keyboard shrinks the screen.
        onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <SignInIllustration />
        <View style={[styles.form, { paddingBottom: insets.bottom }]}>
          <View style={styles.brand}>
            <View style={styles.logo}>
              <Icon name="location" color={fixedColors.ink} />
            </View>
            <AppText variant="heading">{t('common.appName')}</AppText>
          </View>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {t('auth.headline')}
          </AppText>
          <AppText tone="textSecondary">{t('auth.tagline')}</AppText>
          {hasPendingLink && (
            <Banner
              icon="link-outline"
              title={t('links.pendingTitle')}
              message={t('links.pendingMessage')}
            />
          )}
          {hasExpired && (
            <Banner
              icon="time-outline"
              title={t('auth.expiredTitle')}
              message={t('auth.expiredMessage')}
            />
          )}
          <TextField
            label={t('auth.email')}
            icon="mail-outline"
            value={text}
            onChangeText={value => {
              setText(value);
              setRetryAtMs(null);
              codeRequest.reset();
            }}
            error={getFieldError()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={sendCode}
          />
          <Button
            label={t(
              isRetryableError(error) ? 'common.tryAgain' : 'auth.sendCode',
            )}
            disabled={retryWaitMs > 0}
            isLoading={codeRequest.isPending}
            onPress={sendCode}
          />
          <View style={styles.consent}>
            <AppText variant="caption" tone="textSecondary" isCentered>
              {t('auth.consent')}
            </AppText>
            <View style={styles.links}>
              <TextButton
                label={t('auth.terms')}
                tone="text"
                onPress={() => navigation.navigate('Terms')}
              />
              <TextButton
                label={t('auth.privacy')}
                tone="text"
                onPress={() => navigation.navigate('Privacy')}
              />
            </View>
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.brand,
  },
  consent: { alignItems: 'center' },
  links: { flexDirection: 'row', gap: spacing.lg, marginTop: -spacing.sm },
}));
