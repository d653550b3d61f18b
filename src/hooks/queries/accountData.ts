import { useMutation } from '@tanstack/react-query';

import { deleteAccount, getAccount } from '../../api/generated';
import { completeDeletion, recordDeletionRequest } from '../../auth/session';
import { useSession } from '../../auth/useSession';
import { i18n } from '../../i18n';
import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';

const EXPORT_FILE_NAME = 'hereabouts-export.zip';

/** Streams the archive to a file, since it can exceed the app's memory, and opens the share sheet. */
export function useExportData() {
  const { config, files, sharing } = useNative();
  const { token } = useSession();

  return useMutation({
    mutationFn: async () => {
      const headers = { Authorization: `Bearer ${token}` };
      const { uri, status } = await files.downloadFile(
        `${config.apiUrl}/me/export`,
        headers,
        EXPORT_FILE_NAME,
      );
      if (status === 200) {
        await sharing.shareFile(uri, 'application/zip');
      } else {
        showToast({
          kind: 'error',
          message: i18n.t(
            status === 429 ? 'errors.rate_limited' : 'settings.exportFailed',
          ),
        });
      }
    },
    onError: () =>
      showToast({ kind: 'error', message: i18n.t('settings.exportFailed') }),
    meta: { handledErrors: 'all' },
  });
}

/** If the response is lost, the next request's 401 confirms the deletion. */
export function useDeleteAccount() {
  const native = useNative();
  return useMutation({
    mutationFn: async () => {
      // Rules out a session that had expired before, whose 401 would confirm nothing.
      await getAccount();
      await recordDeletionRequest(native);
      await deleteAccount().catch(async (error: unknown) => {
        await getAccount();
        throw error;
      });
    },
    onSuccess: () => completeDeletion(native),
    meta: { handledErrors: ['unauthorized'] },
  });
}
