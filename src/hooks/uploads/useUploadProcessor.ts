import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from '../../i18n';
import type { FileStore } from '../../native/files';
import { useNative } from '../../native/NativeCapabilities';
import { showToast, type Toast } from '../../stores/toasts';
import {
  removeUpload,
  updateUpload,
  useActiveUpload,
  useUploadQueue,
  type PendingUpload,
} from '../../stores/uploadQueue';
import { useIsOnline } from '../useIsOnline';
import { useMapNavigation } from '../useMapNavigation';
import { useNow } from '../useNow';
import { getRemainingSendTimeMs, sendUpload } from './sendUpload';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** A private place is not on the Explore map, where the upload's card was. */
function buildSentToast(
  { title, visibility }: PendingUpload,
  showPrivatePlaces: () => void,
): Toast {
  return visibility === 'public'
    ? { message: i18n.t('uploads.sentPublic', { title }) }
    : {
        message: i18n.t('uploads.sentPrivate', { title }),
        action: {
          label: i18n.t('uploads.showPrivate'),
          onPress: showPrivatePlaces,
        },
      };
}

async function processUpload(
  upload: PendingUpload,
  files: FileStore,
  queryClient: QueryClient,
  showPrivatePlaces: () => void,
): Promise<void> {
  const { placeId } = upload;
  const isCancelled = () => useActiveUpload.getState().placeId !== placeId;
  useActiveUpload.setState({ placeId, progress: 0 });
  updateUpload(placeId, { hasBeenSent: true });

  const outcome = await sendUpload(upload, {
    files,
    isCancelled,
    onProgress: progress => useActiveUpload.setState({ progress }),
  });
  if (isCancelled()) {
    return;
  }
  if (outcome === 'sent') {
    removeUpload(placeId);
    files.deleteFile(upload.fileName);
    showToast(buildSentToast(upload, showPrivatePlaces));
    queryClient.invalidateQueries();
  } else {
    updateUpload(placeId, outcome);
  }
  useActiveUpload.setState({ placeId: null });
}

/** Sends queued uploads one at a time while online, and expires the public ones. */
export function useUploadProcessor(): void {
  const { files } = useNative();
  const queryClient = useQueryClient();
  const { showMyMap } = useMapNavigation();
  const isOnline = useIsOnline();
  const uploads = useUploadQueue(state => state.uploads);
  const isIdle = useActiveUpload(state => state.placeId === null);
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);

  useEffect(() => {
    const nextUpload = uploads.find(upload => upload.status === 'waiting');
    if (isOnline && isIdle && nextUpload) {
      processUpload(nextUpload, files, queryClient, () => showMyMap('private'));
    }
  }, [files, isIdle, isOnline, queryClient, showMyMap, uploads]);

  useEffect(() => {
    // An upload that was sent may have arrived, so its next attempt asks the server instead.
    for (const upload of uploads) {
      const isUnsent = upload.status === 'waiting' && !upload.hasBeenSent;
      if (isUnsent && getRemainingSendTimeMs(upload, nowMs) <= 0) {
        updateUpload(upload.placeId, { status: 'expired' });
      }
    }
  }, [nowMs, uploads]);
}
