import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongSummary } from '../../../api/generated';
import { useNative } from '../../../native/NativeCapabilities';
import {
  createAccountStore,
  createPersistedAccountStore,
} from '../../../stores/accountStores';
import { showToast } from '../../../stores/toasts';
import { showOpenFailure } from '../showOpenFailure';
import { parseSongLink } from '../songLinks';

type Playback = { songId: string | null; isLoading: boolean };

const STOPPED: Playback = { songId: null, isLoading: false };

const usePlaybackStore = createAccountStore(STOPPED);
const useAcceptedHostStore = createPersistedAccountStore('songHosts', {
  hosts: [] as string[],
});

/** Stops the song when the calling screen is covered or closed. */
export function useStopPlaybackOnBlur(): void {
  const { audio } = useNative();
  useFocusEffect(
    useCallback(
      () => () => {
        audio.stop();
        usePlaybackStore.setState(STOPPED);
      },
      [audio],
    ),
  );
}

export function useSongPlayback(song: SongSummary) {
  const { t } = useTranslation();
  const { audio, sharing } = useNative();
  const isPlaying = usePlaybackStore(({ songId }) => songId === song.id);
  const isLoading = usePlaybackStore(state => state.isLoading) && isPlaying;
  const [isHostPromptOpen, setIsHostPromptOpen] = useState(false);
  const link = song.previewUrl ? parseSongLink(song.previewUrl) : null;

  // Another song may have started while this one was loading.
  const isCurrentSong = () => usePlaybackStore.getState().songId === song.id;

  function stopPlayback() {
    if (isCurrentSong()) {
      audio.stop();
      usePlaybackStore.setState(STOPPED);
    }
  }

  async function playFile(url: string) {
    usePlaybackStore.setState({ songId: song.id, isLoading: true });
    try {
      await audio.play(url, stopPlayback);
      if (isCurrentSong()) {
        usePlaybackStore.setState({ isLoading: false });
      }
    } catch {
      if (isCurrentSong()) {
        stopPlayback();
        showToast({ kind: 'error', message: t('place.songs.playFailed') });
      }
    }
  }

  function startPlayback() {
    if (!link) {
      sharing.shareText(`${song.title} ${song.artist}`).catch(showOpenFailure);
    } else if (!useAcceptedHostStore.getState().hosts.includes(link.host)) {
      setIsHostPromptOpen(true);
    } else if (link.isAudioFile) {
      playFile(link.url);
    } else {
      sharing.openUrl(link.url).catch(showOpenFailure);
    }
  }

  function acceptHost(host: string) {
    useAcceptedHostStore.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
    setIsHostPromptOpen(false);
    startPlayback();
  }

  return {
    link,
    isPlaying,
    isLoading,
    isHostPromptOpen,
    startPlayback,
    stopPlayback,
    acceptHost,
    closeHostPrompt: () => setIsHostPromptOpen(false),
  };
}
