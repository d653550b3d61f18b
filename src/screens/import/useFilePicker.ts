import { useTranslation } from 'react-i18next';

import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_COUNT,
} from '../../config/limits';
import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';
import { addDraftFiles, useImportDraft } from './importDraft';

/** Returns the function that adds the user's choice of files to the draft. */
export function useFilePicker(): () => Promise<void> {
  const { t } = useTranslation();
  const { documents } = useNative();

  return async function pickFiles() {
    try {
      const picked = await documents.pickDocuments(MAX_IMPORT_FILE_BYTES);
      const freeCount =
        MAX_IMPORT_FILE_COUNT - useImportDraft.getState().files.length;
      addDraftFiles(picked.slice(0, freeCount));
      if (picked.length > freeCount) {
        showToast({
          kind: 'error',
          message: t('imports.tooManyFiles', { count: MAX_IMPORT_FILE_COUNT }),
        });
      }
    } catch {
      showToast({ kind: 'error', message: t('imports.pickFailed') });
    }
  };
}
