import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/errors';
import { Button } from '../../../../components/common/Button';
import { ListRow } from '../../../../components/common/ListRow';
import { RowSkeletons } from '../../../../components/common/Skeleton';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { MapCard } from '../MapDock';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
};

/** The offline, loading and error states of Area mode. */
export function AreaStatusCard({ query }: Props) {
  const { t } = useTranslation();

  if (!useIsOnline()) {
    return (
      <MapCard>
        <ListRow icon="flag-outline" title={t('areas.offline')} />
      </MapCard>
    );
  }
  return (
    <MapCard>
      {query.error && !query.isFetching ? (
        <ListRow
          title={t('areas.loadFailed')}
          subtitle={getErrorMessage(query.error)}
          trailing={
            <Button
              isCompact
              label={t('common.tryAgain')}
              onPress={query.refetch}
            />
          }
        />
      ) : (
        <RowSkeletons isRound count={1} />
      )}
    </MapCard>
  );
}
