import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LIST_NAME_LENGTH } from '../../config/limits';
import { isValidText } from '../../utils/text';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

type Props = {
  name: string;
  submitLabel: string;
  isSubmitting: boolean;
  onChange(name: string): void;
  onSubmit(): void;
};

export function ListNameForm({
  name,
  submitLabel,
  isSubmitting,
  onChange,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitName() {
    setIsSubmitted(true);
    if (!isSubmitting && isValidText(name, MAX_LIST_NAME_LENGTH)) {
      onSubmit();
    }
  }

  return (
    <>
      <TextField
        label={t('lists.name')}
        value={name}
        maxLength={MAX_LIST_NAME_LENGTH}
        error={isSubmitted && name.trim() === '' && t('lists.nameMissing')}
        returnKeyType="done"
        onChangeText={onChange}
        onSubmitEditing={submitName}
      />
      <Button
        requiresNetwork
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={submitName}
      />
    </>
  );
}
