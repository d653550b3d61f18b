export type AudioPlayer = {
  /** Stops the previous track. Resolves when playback starts; rejects if the file cannot be played. */
  play(url: string, onEnded: () => void): Promise<void>;
  /** Also cancels a `play` that is still loading. Does not call `onEnded`. */
  stop(): void;
};
