import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { TextButton } from '../../../components/common/TextButton';
import { createPersistedAccountStore } from '../../../stores/accountStores';

/** Stored on the device, because deleting the photo would prevent a moderator from restoring it. */
const useDismissalStore = createPersistedAccountStore<{
  reason: string | null;
}>('hiddenPhotoDismissal', { reason: null });

type Props = { reason: string | null };

export function HiddenPhotoBanner({ reason }: Props) {
  const { t } = useTranslation();
  const dismissedReason = useDismissalStore(state => state.reason);

  // The next photo may be hidden for the same reason.
  useEffect(() => {
    if (reason === null && dismissedReason !== null) {
      useDismissalStore.setState({ reason: null });
    }
  }, [reason, dismissedReason]);

  if (reason === null || reason === dismissedReason) {
    return null;
  }
  return (
    <Banner
      icon="eye-off-outline"
      title={t('people.photoHidden')}
      message={reason}
    >
      <TextButton
        label={t('common.dismiss')}
        onPress={() => useDismissalStore.setState({ reason })}
      />
    </Banner>
  );
}
