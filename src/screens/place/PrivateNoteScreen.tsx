import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { Chip } from '../../components/common/Chip';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { MAX_PRIVATE_NOTE_LENGTH } from '../../config/limits';
import { usePlaceOrSummary } from '../../hooks/queries/places';
import { savePrivateNote } from '../../hooks/queries/privatePlaces';
import { useMyMapPlaces } from '../../hooks/queries/saves';
import { spacing } from '../../styles/tokens';
import { listTagsByFrequency, parseTags } from '../../utils/tags';
import { cleanText, countCodePoints, isBlankText } from '../../utils/text';

const MAX_SUGGESTION_COUNT = 8;

type Props = StaticScreenProps<{ placeId: string }>;

export function PrivateNoteScreen({ route }: Props) {
  const { query, place } = usePlaceOrSummary(route.params.placeId);
  return place ? (
    <PrivateNoteForm place={place} />
  ) : (
    <FallbackScreen query={query} />
  );
}

function useOwnTags(): string[] {
  const notedPlaces = useMyMapPlaces('noted').data;
  const privatePlaces = useMyMapPlaces('private').data;
  return useMemo(
    () =>
      listTagsByFrequency([...(notedPlaces ?? []), ...(privatePlaces ?? [])]),
    [notedPlaces, privatePlaces],
  );
}

function PrivateNoteForm({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation();
  const [text, setText] = useState(place.privateNote ?? '');
  const [isSaved, setIsSaved] = useState(false);
  const usedTags = parseTags(text);
  const suggestedTags = useOwnTags()
    .filter(tag => !usedTags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);

  function submitNote() {
    const note = isBlankText(text) ? '' : cleanText(text);
    if (countCodePoints(note) <= MAX_PRIVATE_NOTE_LENGTH) {
      savePrivateNote(place, note);
      setIsSaved(true);
    }
  }

  return (
    <FormScreen
      title={t('privatePlace.noteTitle')}
      submitLabel={t(
        place.privateNote && isBlankText(text)
          ? 'privatePlace.deleteNote'
          : 'privatePlace.saveNote',
      )}
      hasChanges={text !== (place.privateNote ?? '')}
      mutation={{ isPending: false, isSuccess: isSaved }}
      requiresNetwork={false}
      onSubmit={submitNote}
    >
      <TextField
        label={t('privatePlace.noteField', { title: place.title })}
        placeholder={t('privatePlace.notePlaceholder')}
        hint={t('privatePlace.noteHint')}
        value={text}
        maxLength={MAX_PRIVATE_NOTE_LENGTH}
        onChangeText={setText}
        autoFocus
        multiline
        numberOfLines={5}
        textAlignVertical="top"
      />
      <View style={styles.tags}>
        {suggestedTags.map(tag => (
          <Chip
            key={tag}
            label={t('privatePlace.addTag', { tag })}
            text={tag}
            onPress={() => setText(`${text.trimEnd()} ${tag} `.trimStart())}
            style={styles.tag}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: { maxWidth: '100%' },
});
