import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isRetryableError } from '../../api/errors';
import type { usePurchase } from '../../hooks/queries/purchases';
import { Banner } from '../common/Banner';

type Props = { purchase: ReturnType<typeof usePurchase> };

/** Shows why the last purchase or restore failed. Unlike a toast, it does not expire. */
export function PurchaseNotice({ purchase: { data: status, error } }: Props) {
  const { t } = useTranslation();

  if (isRetryableError(error)) {
    return (
      <Banner
        icon="time-outline"
        title={t('purchases.unconfirmedTitle')}
        message={t('purchases.unconfirmedMessage')}
      />
    );
  }
  if (error) {
    return (
      <Banner
        icon="alert-circle-outline"
        title={t('purchases.failedTitle')}
        message={
          isAxiosError(error)
            ? getErrorMessage(error)
            : t('purchases.storeFailed')
        }
      />
    );
  }
  if (status === 'pending' || status === 'notFound') {
    return (
      <Banner
        icon="information-circle-outline"
        title={t(`purchases.${status}Title`)}
        message={t(`purchases.${status}Message`)}
      />
    );
  }
  return null;
}
