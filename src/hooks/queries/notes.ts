import { useMutation, useQueryClient } from '@tanstack/react-query';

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
import { usePagedItemMutation } from './pagedMutation';
import { usePagedQuery } from './paging';

export const REACTION_EMOJIS: ReactionEmoji[] = ['👍', '❤️', '😂', '😮', '🙏'];

const getNotesKey = (placeId: string) => ['notes', placeId];

export function useNotes(placeId: string) {
  return usePagedQuery({
    queryKey: getNotesKey(placeId),
    fetchPage: (cursor, signal) =>
      listNotes({ path: { place_id: placeId }, query: { cursor }, signal }),
  });
}

function useNotesRefresh(placeId: string) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: getNotesKey(placeId) });
}

export function useCreateNote(placeId: string) {
  return useMutation({
    mutationFn: (body: NoteCreation) =>
      createNote({ path: { place_id: placeId }, body }),
    onSuccess: useNotesRefresh(placeId),
  });
}

export function useDeleteNote(placeId: string) {
  return useMutation({
    mutationFn: (noteId: string) => deleteNote({ path: { note_id: noteId } }),
    onSettled: useNotesRefresh(placeId),
  });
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

/** Choosing the current reaction removes it; choosing another replaces it. Optimistic. */
export function useToggleReaction(placeId: string) {
  const { mutate } = usePagedItemMutation<NoteSummary>({
    queryKey: getNotesKey(placeId),
    sendChange: ({ id, ownReaction: emoji }) =>
      emoji
        ? setReaction({ path: { note_id: id }, body: { emoji } })
        : removeReaction({ path: { note_id: id } }),
  });
  return (note: NoteSummary, emoji: ReactionEmoji) =>
    mutate({
      previous: note,
      next: applyReaction(note, emoji === note.ownReaction ? null : emoji),
    });
}
