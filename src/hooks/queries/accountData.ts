import { useMutation } from '@tanstack/react-query';

import { deleteAccount } from '../../api/generated';
import { endSession } from '../../auth/session';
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

export function useDeleteAccount() {
  const native = useNative();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: async () => {
      await endSession(native);
      showToast({ message: i18n.t('settings.deleted') });
    },
  });
}
