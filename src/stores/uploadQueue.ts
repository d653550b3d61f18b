import type { ErrorCode } from '../api/errors';
import type { Category, Visibility } from '../api/generated';
import type { LocationFix } from '../native/location';
import {
  createAccountStore,
  createPersistedAccountStore,
} from './accountStores';

export type PendingUpload = {
  placeId: string;
  photoId: string;
  fileName: string;
  title: string;
  category: Category;
  note: string;
  visibility: Visibility;
  fix: LocationFix;
  capturedAtMs: number;
  submittedAtMs: number;
  /** `failed` can be retried; `expired` and `refused` cannot become public. */
  status: 'waiting' | 'failed' | 'expired' | 'refused';
  /** Once true, the server may hold the place even though no response arrived. */
  hasBeenSent: boolean;
  errorCode?: ErrorCode;
};

export const useUploadQueue = createPersistedAccountStore<{
  uploads: PendingUpload[];
}>('uploadQueue', { uploads: [] });

/** Kept apart from the queue, so that progress events are not written to storage. */
export const useActiveUpload = createAccountStore<{
  placeId: string | null;
  progress: number;
}>({
  placeId: null,
  progress: 0,
});

export function addUpload(upload: PendingUpload): void {
  useUploadQueue.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(
  placeId: string,
  changes: Partial<PendingUpload>,
): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.map(upload =>
      upload.placeId === placeId ? { ...upload, ...changes } : upload,
    ),
  }));
}

export function removeUpload(placeId: string): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.filter(upload => upload.placeId !== placeId),
  }));
}
