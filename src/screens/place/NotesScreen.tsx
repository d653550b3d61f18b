import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useNotes } from '../../hooks/queries/notes';
import { NoteRow } from './components/NoteRow';
import { useAddNoteAction } from './hooks/useAddNoteAction';

type Props = StaticScreenProps<{ placeId: string }>;

export function NotesScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const addAction = useAddNoteAction(placeId);

  return (
    <Screen
      title={t('place.notes.title')}
      actions={<IconButton icon="add" {...addAction} />}
    >
      <PagedList
        query={useNotes(placeId)}
        keyExtractor={note => note.id}
        renderItem={({ item }) => <NoteRow placeId={placeId} note={item} />}
        empty={{
          icon: 'chatbox-ellipses',
          title: t('place.notes.empty'),
          message: t('place.notes.emptyMessage'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
