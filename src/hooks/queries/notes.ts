import {
  createNote,
  deleteNote,
  listNotes,
  removeReaction,
  setReaction,
  type NoteCreation,
  type NoteSummary,
  type ReactionEmoji,
} from '../../api/generated';
import { createPatch, createRecordGuard } from '../../data/records';
import { definePagedQuery } from '../../data/resources';
import { getId, usePagedResource } from '../useResource';
import { useOptimisticMutation } from '../useResourceMutation';
import { useCreateContent, useDeleteContent } from './placeContent';

export const REACTION_EMOJIS: ReactionEmoji[] = ['👍', '❤️', '😂', '😮', '🙏'];

export const notesQuery = (placeId: string) =>
  definePagedQuery({
    type: 'place',
    id: placeId,
    name: 'notes',
    refresh: 'poll',
    isStored: true,
    request: (cursor, signal) =>
      listNotes({ path: { place_id: placeId }, query: { cursor }, signal }),
  });

export function useNotes(placeId: string) {
  return usePagedResource(notesQuery(placeId), getId);
}

export function useCreateNote(placeId: string) {
  return useCreateContent<NoteCreation>(placeId, createNote);
}

export function useDeleteNote(placeId: string) {
  return useDeleteContent(placeId, id => deleteNote({ path: { note_id: id } }));
}

function applyReaction(
  note: NoteSummary,
  ownReaction: ReactionEmoji | null,
): NoteSummary {
  const reactions = REACTION_EMOJIS.map(emoji => ({
    emoji,
    count:
      (note.reactions.find(reaction => reaction.emoji === emoji)?.count ?? 0) +
      Number(emoji === ownReaction) -
      Number(emoji === note.ownReaction),
  })).filter(({ count }) => count > 0);
  return { ...note, reactions, ownReaction };
}

/** Choosing the current reaction removes it; choosing another replaces it. */
export function useToggleReaction(placeId: string) {
  const { mutate } = useOptimisticMutation({
    request: ({ id, emoji }: { id: string; emoji: ReactionEmoji | null }) =>
      emoji
        ? setReaction({ path: { note_id: id }, body: { emoji } })
        : removeReaction({ path: { note_id: id } }),
    getPatch: ({ id, emoji }) =>
      createPatch(createRecordGuard<NoteSummary>(id, 'ownReaction'), note =>
        applyReaction(note, emoji),
      ),
    changes: [{ type: 'place', id: placeId }],
  });
  return ({ id, ownReaction }: NoteSummary, emoji: ReactionEmoji) =>
    mutate({ id, emoji: emoji === ownReaction ? null : emoji });
}
