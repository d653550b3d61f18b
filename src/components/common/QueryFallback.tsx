import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RowSkeletons } from './Skeleton';
import { StateView, type StateViewProps } from './StateView';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
  skeleton?: ReactNode;
  notFound?: StateViewProps;
};

/** What to render while a query has no data: its offline, loading, not-found or error state. */
export function QueryFallback({
  query,
  skeleton = <RowSkeletons />,
  notFound,
}: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StateView
        icon="cloud-offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.error || query.isFetching) {
    return skeleton;
  }
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <StateView icon="eye-off" title={t('errors.not_found')} {...notFound} />
    );
  }
  return (
    <StateView
      icon="alert-circle"
      title={t('common.errorTitle')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
    />
  );
}
