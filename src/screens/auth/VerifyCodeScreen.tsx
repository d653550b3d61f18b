import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isRetryableError } from '../../api/errors';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { OnboardingLayout } from '../../components/layout/OnboardingLayout';
import { CODE_RESEND_DELAY_MS, SIGN_IN_CODE_LENGTH } from '../../config/limits';
import { useRequestCode, useVerifyCode } from '../../hooks/queries/account';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n/format';
import { showToast } from '../../stores/toasts';
import { CodeField } from './components/CodeField';

type Props = StaticScreenProps<{ email: string; sentAtMs: number }>;

export function VerifyCodeScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(params.sentAtMs);
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const resendDelayMs = Math.min(
    CODE_RESEND_DELAY_MS,
    sentAtMs + CODE_RESEND_DELAY_MS - useNow(1_000),
  );
  const error = verification.error ?? codeRequest.error;
  const { email } = params;

  function changeCode(newCode: string) {
    if (newCode === code || verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate({ email, code: newCode });
    }
  }

  function resendCode() {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setSentAtMs(Date.now());
        showToast({ message: t('auth.resent') });
      },
    });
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
          <Button
            label={t(
              isRetryableError(verification.error)
                ? 'common.tryAgain'
                : 'auth.signIn',
            )}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verification.mutate({ email, code })}
          />
          <Button
            variant="plain"
            label={
              resendDelayMs > 0
                ? t('auth.resendCountdown', {
                    time: formatCountdown(resendDelayMs),
                  })
                : t('auth.resend')
            }
            disabled={resendDelayMs > 0}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        </>
      }
    >
      <CodeField
        value={code}
        onChange={changeCode}
        error={error && getErrorMessage(error)}
      />
    </OnboardingLayout>
  );
}
