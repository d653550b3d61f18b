import { useTranslation } from 'react-i18next';

import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';
import { ListRow } from '../common/ListRow';

export function SupportRow() {
  const { t } = useTranslation();
  const { config, sharing } = useNative();

  async function writeEmail() {
    try {
      await sharing.openUrl(`mailto:${config.contactEmail}`);
    } catch {
      // The phone has no mail app.
      sharing.copyText(config.contactEmail);
      showToast({ message: t('legal.addressCopied') });
    }
  }

  return (
    <ListRow
      icon="mail-outline"
      title={t('legal.contact')}
      subtitle={config.contactEmail}
      onPress={writeEmail}
    />
  );
}
