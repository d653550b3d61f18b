import type { StaticScreenProps } from '@react-navigation/native';

import { useNotes } from '../../hooks/queries/notes';
import { ContentListScreen } from './components/ContentViews';
import { NoteRow } from './components/NoteRow';

type Props = StaticScreenProps<{ placeId: string }>;

export function NotesScreen({ route }: Props) {
  const { placeId } = route.params;

  return (
    <ContentListScreen
      kind="notes"
      placeId={placeId}
      query={useNotes(placeId)}
      renderRow={note => <NoteRow placeId={placeId} note={note} />}
    />
  );
}
