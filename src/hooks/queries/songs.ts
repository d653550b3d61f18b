import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  addSongHeart,
  createSong,
  deleteSong,
  listSongs,
  removeSongHeart,
  type SongCreation,
  type SongSummary,
} from '../../api/generated';
import { usePagedItemMutation } from './pagedMutation';
import { usePagedQuery } from './paging';
import { placeKeys } from './places';

const getSongsKey = (placeId: string) => ['songs', placeId];

export function useSongs(placeId: string) {
  return usePagedQuery({
    queryKey: getSongsKey(placeId),
    fetchPage: (cursor, signal) =>
      listSongs({ path: { place_id: placeId }, query: { cursor }, signal }),
  });
}

/** The place holds the viewer's song count. */
function useSongsRefresh(placeId: string) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [getSongsKey(placeId), placeKeys.detail(placeId)].map(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
}

export function useCreateSong(placeId: string) {
  return useMutation({
    mutationFn: (body: SongCreation) =>
      createSong({ path: { place_id: placeId }, body }),
    onSuccess: useSongsRefresh(placeId),
  });
}

export function useDeleteSong(placeId: string) {
  return useMutation({
    mutationFn: (songId: string) => deleteSong({ path: { song_id: songId } }),
    onSettled: useSongsRefresh(placeId),
  });
}

/** Optimistic. The list keeps its order until the next refetch, so no row moves under a finger. */
export function useToggleSongHeart(placeId: string) {
  const { mutate } = usePagedItemMutation<SongSummary>({
    queryKey: getSongsKey(placeId),
    sendChange: ({ id, isHearted }) =>
      (isHearted ? addSongHeart : removeSongHeart)({ path: { song_id: id } }),
  });
  return (song: SongSummary) =>
    mutate({
      previous: song,
      next: {
        ...song,
        isHearted: !song.isHearted,
        heartCount: song.heartCount + (song.isHearted ? -1 : 1),
      },
    });
}
