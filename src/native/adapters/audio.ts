import axios from 'axios';
import {
  AudioContext,
  type AudioBufferSourceNode,
} from 'react-native-audio-api';

import type { AudioPlayer } from '../audio';

const DOWNLOAD_TIMEOUT_MS = 20_000;
/** A preview is decoded into memory whole, at more than ten times its file size. */
const MAX_AUDIO_BYTES = 8 * 1024 * 1024;

/** The library's own loader has no timeout, status check or size limit. */
async function downloadAudio(
  url: string,
  controller: AbortController,
): Promise<ArrayBuffer> {
  const response = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal: controller.signal,
  });
  if (response.data.byteLength > MAX_AUDIO_BYTES) {
    throw new Error(`The audio file exceeds ${MAX_AUDIO_BYTES} bytes`);
  }
  return response.data;
}

export function createAudioPlayer(): AudioPlayer {
  let context: AudioContext | undefined;
  let source: AudioBufferSourceNode | undefined;
  let loading: AbortController | undefined;

  function stop() {
    loading?.abort();
    if (source) {
      source.onEnded = null;
      source.stop();
      source = undefined;
      // A running context renders silence and keeps the audio hardware on.
      context?.suspend();
    }
  }

  async function play(url: string, onEnded: () => void) {
    stop();
    const controller = new AbortController();
    loading = controller;
    context ??= new AudioContext();
    try {
      const buffer = await context.decodeAudioData(
        await downloadAudio(url, controller),
      );
      if (!controller.signal.aborted) {
        // A source node plays once.
        source = context.createBufferSource();
        source.buffer = buffer;
        source.onEnded = onEnded;
        source.connect(context.destination);
        source.start();
        await context.resume();
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        throw error;
      }
    }
  }

  return { play, stop };
}
