import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useCreateNote } from '../../hooks/queries/notes';
import { isBlankText, isValidText } from '../../utils/text';

type Props = StaticScreenProps<{ placeId: string }>;

export function AddNoteScreen({ route }: Props) {
  const { t } = useTranslation();
  const creation = useCreateNote(route.params.placeId);
  const [note, setNote] = useState(() => ({ id: createUuid(), text: '' }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = isBlankText(note.text);

  function submitNote() {
    setIsSubmitted(true);
    if (isValidText(note.text, MAX_NOTE_LENGTH)) {
      creation.mutate(note);
    }
  }

  return (
    <FormScreen
      title={t('place.notes.add')}
      submitLabel={t('place.notes.submit')}
      hasChanges={!isEmpty}
      mutation={creation}
      onSubmit={submitNote}
    >
      <TextField
        label={t('place.notes.field')}
        placeholder={t('place.notes.placeholder')}
        value={note.text}
        maxLength={MAX_NOTE_LENGTH}
        error={isSubmitted && isEmpty && t('place.notes.textMissing')}
        onChangeText={text => setNote({ ...note, text })}
        autoFocus
        multiline
        numberOfLines={5}
        textAlignVertical="top"
      />
    </FormScreen>
  );
}
