import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { PurchaseNotice } from '../../../components/purchases/PurchaseNotice';
import { MAX_FREE_SAVE_COUNT } from '../../../config/limits';
import { usePurchase } from '../../../hooks/queries/purchases';

export function PurchaseSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const purchase = usePurchase();

  if (isPremium) {
    return (
      <RowGroup title={t('purchases.settingsTitle')}>
        <ListRow
          icon="infinite"
          title={t('purchases.unlimitedTitle')}
          subtitle={t('purchases.settingsUnlocked')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup title={t('purchases.settingsTitle')}>
        <ListRow
          icon="infinite"
          title={t('purchases.settingsUnlock')}
          subtitle={t('purchases.limitExplained', {
            limit: MAX_FREE_SAVE_COUNT,
          })}
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="refresh-outline"
          title={t(
            purchase.isPending ? 'purchases.restoring' : 'purchases.restore',
          )}
          requiresNetwork
          onPress={
            purchase.isPending ? undefined : () => purchase.mutate('restore')
          }
        />
      </RowGroup>
      <PurchaseNotice purchase={purchase} />
    </>
  );
}
