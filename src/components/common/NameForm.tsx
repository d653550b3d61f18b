import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_LIST_NAME_LENGTH,
  MAX_PLAN_NAME_LENGTH,
} from '../../config/limits';
import { isBlankText, isValidText } from '../../utils/text';
import { Button } from './Button';
import { TextField } from './TextField';

const MAX_LENGTHS = {
  lists: MAX_LIST_NAME_LENGTH,
  plans: MAX_PLAN_NAME_LENGTH,
};

type Props = {
  /** Selects the limit and the labels. */
  subject: keyof typeof MAX_LENGTHS;
  name: string;
  submitLabel: string;
  isSubmitting: boolean;
  onChange(name: string): void;
  onSubmit(): void;
};

export function NameForm({
  subject,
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
    if (!isSubmitting && isValidText(name, MAX_LENGTHS[subject])) {
      onSubmit();
    }
  }

  return (
    <>
      <TextField
        label={t(`${subject}.name`)}
        value={name}
        maxLength={MAX_LENGTHS[subject]}
        error={isSubmitted && isBlankText(name) && t(`${subject}.nameMissing`)}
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
