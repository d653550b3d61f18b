import {
  addSongHeart,
  createSong,
  deleteSong,
  listSongs,
  removeSongHeart,
  type SongCreation,
  type SongSummary,
} from '../../api/generated';
import { createPatch, createRecordGuard } from '../../data/records';
import { definePagedQuery } from '../../data/resources';
import { getId, usePagedResource } from '../useResource';
import { useOptimisticMutation } from '../useResourceMutation';
import { useCreateContent, useDeleteContent } from './placeContent';

export function useSongs(placeId: string) {
  const path = { place_id: placeId };
  return usePagedResource(
    definePagedQuery({
      type: 'place',
      id: placeId,
      name: 'songs',
      refresh: 'poll',
      request: (cursor, signal) =>
        listSongs({ path, query: { cursor }, signal }),
    }),
    getId,
  );
}

export function useCreateSong(placeId: string) {
  return useCreateContent<SongCreation>(placeId, createSong);
}

export function useDeleteSong(placeId: string) {
  return useDeleteContent(placeId, id => deleteSong({ path: { song_id: id } }));
}

/** Takes the song as it is before the toggle. No refetch follows, which would move its row. */
export function useToggleSongHeart() {
  return useOptimisticMutation({
    request: ({ id, isHearted }: SongSummary) =>
      (isHearted ? removeSongHeart : addSongHeart)({ path: { song_id: id } }),
    getPatch: ({ id, isHearted }) =>
      createPatch(createRecordGuard<SongSummary>(id, 'isHearted'), song => ({
        ...song,
        isHearted: !isHearted,
        heartCount:
          song.heartCount + Number(!isHearted) - Number(song.isHearted),
      })),
    changes: [],
  }).mutate;
}
