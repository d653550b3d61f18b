import { MAX_NOTES_PER_PLACE, MAX_SONGS_PER_PLACE } from '../../config/limits';

/** What visitors add to a place. Each key is also the kind's group of strings under `place`. */
export const CONTENT_KINDS = {
  notes: {
    icon: 'chatbox-ellipses',
    listRoute: 'Notes',
    formRoute: 'AddNote',
    previewCount: 3,
    ownCountField: 'ownNoteCount',
    maxOwnCount: MAX_NOTES_PER_PLACE,
    limitErrorCode: 'note_limit_reached',
  },
  songs: {
    icon: 'musical-notes',
    listRoute: 'Songs',
    formRoute: 'AddSong',
    // The viewer's own songs come first, so this leaves room for two by others.
    previewCount: MAX_SONGS_PER_PLACE + 2,
    ownCountField: 'ownSongCount',
    maxOwnCount: MAX_SONGS_PER_PLACE,
    limitErrorCode: 'song_limit_reached',
  },
} as const;

export type ContentKind = keyof typeof CONTENT_KINDS;
