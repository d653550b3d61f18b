import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../../components/common/AppText';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { MAX_SONG_TEXT_LENGTH } from '../../config/limits';
import { useCreateSong } from '../../hooks/queries/songs';
import { isBlankText, isValidText } from '../../utils/text';
import { useRemainingContentCount } from './hooks/useAddContentAction';
import { parseSongLink } from './songLinks';

const EMPTY_DRAFT = { title: '', artist: '', url: '' };

type Props = StaticScreenProps<{ placeId: string }>;

export function AddSongScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const remainingCount = useRemainingContentCount('songs', placeId);
  const creation = useCreateSong(placeId);
  const [id] = useState(() => createUuid());
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { title, artist } = draft;
  const url = draft.url.trim();
  const isUrlValid = url === '' || parseSongLink(url) !== null;

  const changeField = (name: 'title' | 'artist' | 'url') => (value: string) =>
    setDraft({ ...draft, [name]: value });

  function submitSong() {
    setIsSubmitted(true);
    if (
      isUrlValid &&
      [title, artist].every(text => isValidText(text, MAX_SONG_TEXT_LENGTH))
    ) {
      creation.mutate({ id, title, artist, previewUrl: url || null });
    }
  }

  return (
    <FormScreen
      title={t('place.songs.formTitle')}
      submitLabel={t('place.songs.submit')}
      hasChanges={(title + artist + url).trim() !== ''}
      mutation={creation}
      onSubmit={submitSong}
    >
      <AppText tone="textSecondary">
        {t('place.songs.remaining', { count: remainingCount })}
      </AppText>
      <TextField
        icon="musical-notes-outline"
        label={t('place.songs.titleField')}
        value={title}
        maxLength={MAX_SONG_TEXT_LENGTH}
        error={
          isSubmitted && isBlankText(title) && t('place.songs.titleMissing')
        }
        onChangeText={changeField('title')}
        autoCapitalize="words"
        autoFocus
      />
      <TextField
        icon="person-outline"
        label={t('place.songs.artistField')}
        value={artist}
        maxLength={MAX_SONG_TEXT_LENGTH}
        error={
          isSubmitted && isBlankText(artist) && t('place.songs.artistMissing')
        }
        onChangeText={changeField('artist')}
        autoCapitalize="words"
      />
      <TextField
        icon="link-outline"
        label={t('place.songs.urlField')}
        value={draft.url}
        hint={t('place.songs.urlHint')}
        error={isSubmitted && !isUrlValid && t('place.songs.urlInvalid')}
        onChangeText={changeField('url')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
