import { useTranslation } from 'react-i18next';

import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { sharing } = useNative();
  return url =>
    sharing
      .openUrl(url)
      .catch(() =>
        showToast({ kind: 'error', message: t('imports.openFailed') }),
      );
}
