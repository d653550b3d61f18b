import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/TextField';
import { OnboardingLayout } from '../../components/layout/OnboardingLayout';
import { useSetUsername, useSignOut } from '../../hooks/queries/account';
import { isValidUsername, normalizeUsername } from '../../utils/username';

export function UsernameScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const usernameUpdate = useSetUsername();
  const signOut = useSignOut();
  const username = normalizeUsername(text);
  const ruleError =
    isSubmitted && !isValidUsername(username) && t('auth.usernameRule');

  function submitUsername() {
    setIsSubmitted(true);
    if (isValidUsername(username)) {
      usernameUpdate.mutate(username);
    }
  }

  return (
    <OnboardingLayout
      title={t('auth.usernameTitle')}
      message={t('auth.usernameMessage')}
      footer={
        <>
          <Button
            label={t('common.continue')}
            isLoading={usernameUpdate.isPending}
            onPress={submitUsername}
          />
          <Button
            variant="plain"
            label={t('auth.useAnotherEmail')}
            onPress={signOut.mutate}
          />
        </>
      }
    >
      <TextField
        label={t('auth.username')}
        icon="at"
        value={text}
        onChangeText={value => {
          setText(value);
          usernameUpdate.reset();
        }}
        hint={t('auth.usernameRule')}
        error={
          ruleError ||
          (usernameUpdate.error && getErrorMessage(usernameUpdate.error))
        }
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitUsername}
      />
    </OnboardingLayout>
  );
}
