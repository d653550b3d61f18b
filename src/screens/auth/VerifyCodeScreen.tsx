import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getErrorCode,
  getErrorMessage,
  isRetryableError,
} from '../../api/errors';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { RowGroup } from '../../components/common/RowGroup';
import { OnboardingLayout } from '../../components/layout/OnboardingLayout';
import { SupportRow } from '../../components/safety/SupportRow';
import { SIGN_IN_CODE_LENGTH } from '../../config/limits';
import { useRequestCode, useVerifyCode } from '../../hooks/queries/account';
import { updatePendingCode, useSignInStore } from '../../stores/signIn';
import { showToast } from '../../stores/toasts';
import { CodeField } from './components/CodeField';
import {
  formatWait,
  getRemainingAttemptCount,
  getRetryTimeMs,
  recordSentCode,
} from './signInLimits';
import { useRemainingMs } from './useRemainingMs';

type Props = StaticScreenProps<{ email: string }>;

export function VerifyCodeScreen({ route }: Props) {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resendAtMs = 0, hasAttemptsLeft = true } =
    useSignInStore(state => state.pendingCode) ?? {};
  const [code, setCode] = useState('');
  const [retryAtMs, setRetryAtMs] = useState<number | null>(null);
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const resendWaitMs = useRemainingMs(resendAtMs);
  const retryWaitMs = useRemainingMs(retryAtMs);
  const needsNewCode =
    !hasAttemptsLeft || getErrorCode(verification.error) === 'code_expired';

  function verifyCode(enteredCode: string) {
    codeRequest.reset();
    verification.mutate(
      { email, code: enteredCode },
      {
        onError: error => {
          setRetryAtMs(getRetryTimeMs(error));
          if (!isRetryableError(error)) {
            setCode('');
          }
          if (getRemainingAttemptCount(error) === 0) {
            updatePendingCode({ hasAttemptsLeft: false });
          }
        },
      },
    );
  }

  function changeCode(newCode: string) {
    if (newCode === code || verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(newCode);
    }
  }

  function resendCode() {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        recordSentCode(email);
        showToast({ message: t('auth.resent') });
      },
      onError: error =>
        updatePendingCode({ resendAtMs: getRetryTimeMs(error) ?? resendAtMs }),
    });
  }

  function getFieldError(): string | null {
    const error = verification.error ?? codeRequest.error;
    const attemptCount = getRemainingAttemptCount(error);
    if (retryWaitMs > 0) {
      return t('auth.tooManyAttempts', { time: formatWait(retryWaitMs) });
    }
    if (codeRequest.error && resendWaitMs > 0) {
      return t('auth.tooManyCodes', { time: formatWait(resendWaitMs) });
    }
    if (!hasAttemptsLeft && !codeRequest.error) {
      return t('auth.noAttemptsLeft');
    }
    if (attemptCount) {
      return t('auth.wrongCode', { count: attemptCount });
    }
    // An expired rate limit shows no message.
    return error && !getRetryTimeMs(error) ? getErrorMessage(error) : null;
  }

  return (
    <OnboardingLayout
      title={t('auth.codeTitle')}
      message={t('auth.codeMessage', { email })}
      header={
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
      footer={
        <>
          {!needsNewCode && (
            <Button
              label={t(
                isRetryableError(verification.error)
                  ? 'common.tryAgain'
                  : 'auth.signIn',
              )}
              disabled={code.length < SIGN_IN_CODE_LENGTH || retryWaitMs > 0}
              isLoading={verification.isPending}
              onPress={() => verifyCode(code)}
            />
          )}
          <Button
            variant={needsNewCode ? 'primary' : 'plain'}
            label={
              resendWaitMs > 0
                ? t('auth.resendCountdown', { time: formatWait(resendWaitMs) })
                : t('auth.resend')
            }
            disabled={resendWaitMs > 0}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        </>
      }
    >
      <CodeField value={code} onChange={changeCode} error={getFieldError()} />
      {getErrorCode(verification.error) === 'account_suspended' && (
        <RowGroup>
          <SupportRow />
        </RowGroup>
      )}
    </OnboardingLayout>
  );
}
