import { combinePatches, type RecordPatch } from '../data/records';
import { getHandler } from '../outbox/handlers';
import { isPending, useOutbox } from '../outbox/store';
import type { OutboxEntry } from '../outbox/writes';
import { createAccountStore } from '../stores/accountStores';
import { memoizeLatest } from '../utils/memoizeLatest';

/** The patches of the optimistic mutations in progress, oldest first. */
export const useMutationPatches = createAccountStore<{
  patches: RecordPatch[];
}>({ patches: [] });

const getPendingPatch = memoizeLatest(
  (entries: readonly OutboxEntry[], mutationPatches: RecordPatch[]) => {
    const patches = entries
      .filter(isPending)
      .flatMap(entry => getHandler(entry.write).getPatch?.(entry) ?? [])
      .concat(mutationPatches);
    return patches.length > 0 ? combinePatches(patches) : null;
  },
);

/**
 * What the writes in progress change, or null without any. It overlays responses instead of editing
 * them, so a refetch cannot undo a write, and a refused write needs no rollback.
 */
export function usePendingPatch(): RecordPatch | null {
  const entries = useOutbox(state => state.entries);
  const mutationPatches = useMutationPatches(state => state.patches);
  return getPendingPatch(entries, mutationPatches);
}
