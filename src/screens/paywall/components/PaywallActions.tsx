import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { TextButton } from '../../../components/common/TextButton';
import { PurchaseNotice } from '../../../components/purchases/PurchaseNotice';
import { useProduct, usePurchase } from '../../../hooks/queries/purchases';
import { useMapNavigation } from '../../../hooks/useMapNavigation';

export function PaywallActions() {
  const { t } = useTranslation();
  const { showMyMap } = useMapNavigation();
  const productQuery = useProduct();
  const purchase = usePurchase();
  const price = productQuery.data?.price;
  const isStoreUnavailable = !productQuery.isPending && !price;
  const runningAction = purchase.isPending ? purchase.variables : null;

  const manageButton = (
    <Button
      variant={isStoreUnavailable ? 'primary' : 'secondary'}
      label={t('purchases.manageSaves')}
      onPress={() => showMyMap('saved')}
    />
  );

  if (isStoreUnavailable) {
    return (
      <>
        <Banner
          icon="storefront-outline"
          title={t('purchases.unavailableTitle')}
          message={t('purchases.unavailableMessage')}
        />
        {manageButton}
        <TextButton
          tone="textSecondary"
          label={t('common.tryAgain')}
          onPress={() => productQuery.refetch()}
        />
      </>
    );
  }
  return (
    <>
      <PurchaseNotice purchase={purchase} />
      <Button
        label={
          price ? t('purchases.buy', { price }) : t('purchases.loadingPrice')
        }
        isLoading={!price || runningAction === 'buy'}
        disabled={runningAction === 'restore' || purchase.data === 'pending'}
        requiresNetwork
        onPress={() => purchase.mutate('buy')}
      />
      {manageButton}
      <TextButton
        tone="textSecondary"
        label={t(
          runningAction === 'restore'
            ? 'purchases.restoring'
            : 'purchases.restore',
        )}
        disabled={purchase.isPending}
        requiresNetwork
        onPress={() => purchase.mutate('restore')}
      />
    </>
  );
}
