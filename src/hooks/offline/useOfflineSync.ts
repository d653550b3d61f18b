import { useEffect } from 'react';

import { subscribeToChanges } from '../../data/changes';
import { requestThumbnails } from '../../data/thumbnails';
import { useNative } from '../../native/NativeCapabilities';
import { useIsOnline } from '../useIsOnline';
import {
  listOfflinePhotoKeys,
  syncOfflineData,
  type OfflineChange,
} from './syncOfflineData';

/** Lets an own write and its socket event share one run. */
const SYNC_DELAY_MS = 400;
const RETRY_DELAY_MS = 15_000;

/** Keeps the offline set current. Every reconnect announces `all`, so nothing is kept while offline. */
export function useOfflineSync(): void {
  const isOnline = useIsOnline();
  const { thumbnails } = useNative().images;

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const changes: OfflineChange[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isRunning = false;
    let isStopped = false;

    function scheduleSync(delayMs: number) {
      if (!isRunning && !isStopped) {
        timer ??= setTimeout(runSync, delayMs);
      }
    }

    async function runSync() {
      const batch = changes.splice(0);
      timer = undefined;
      isRunning = true;
      const isComplete = await syncOfflineData(batch);
      isRunning = false;
      if (!isStopped) {
        requestThumbnails(listOfflinePhotoKeys(), thumbnails);
      }
      const delayMs = changes.length > 0 ? SYNC_DELAY_MS : RETRY_DELAY_MS;
      changes.push(...(isComplete ? [] : batch));
      if (changes.length > 0) {
        scheduleSync(delayMs);
      }
    }

    const unsubscribe = subscribeToChanges(change => {
      changes.push(change);
      scheduleSync(SYNC_DELAY_MS);
    });
    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isOnline, thumbnails]);
}
