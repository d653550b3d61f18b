import type { ErrorCode } from '../../api/errors';
import type { RecordPatch } from '../../data/records';
import type { ResourceChange } from '../../data/resources';
import type { FileStore } from '../../native/files';
import type { OutboxEntry, OutboxWrite } from '../writes';

export type SendContext<Write> = {
  files: FileStore;
  onProgress(fraction: number): void;
  /** Records a completed step, so that a retry skips it. Throws if the entry was discarded. */
  updateWrite(changes: Partial<Write>): void;
};

/** The outbox's operations for one type of write. */
export type WriteHandler<Write extends OutboxWrite, Result = unknown> = {
  /** Entries with the same key are sent one at a time, oldest first. */
  getQueueKey(write: Write): string;
  /** For a toggle: a new entry replaces the unsent ones with the same key. */
  getToggleKey?(write: Write): string;
  /** Idempotent, since it is repeated after a lost response. */
  send(entry: OutboxEntry<Write>, context: SendContext<Write>): Promise<Result>;
  /** Overlays responses while the entry is pending, and is applied to the cache once it is sent. */
  getPatch?(entry: OutboxEntry<Write>): RecordPatch | null;
  listChanges(write: Write): ResourceChange[];
  /** The time after `submittedAtMs` at which the server no longer accepts the write. */
  getTimeLimit?(write: Write): { durationMs: number; code: ErrorCode } | null;
  /** The entry stays as `sent`, for a screen that shows it until a response holds it. */
  isKeptWhenSent?: boolean;
  /** The entry's title in the outbox. */
  describe(write: Write): string;
};
