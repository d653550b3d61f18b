import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListDetail } from '../../../api/generated';
import { RowSkeletons, Skeleton } from '../../../components/common/Skeleton';
import { FallbackScreen } from '../../../components/layout/FallbackScreen';
import { useList } from '../../../hooks/queries/lists';
import { radii } from '../../../styles/tokens';

type Props = {
  listId: string;
  children(list: ListDetail, refetch: () => unknown): ReactNode;
};

export function ListLoader({ listId, children }: Props) {
  const { t } = useTranslation();
  const query = useList(listId);

  const list = query.data;
  if (list) {
    return children(list, query.refetch);
  }
  return (
    <FallbackScreen
      query={query}
      skeleton={
        <>
          <Skeleton height={170} radius={radii.card} />
          <Skeleton width="60%" height={28} />
          <RowSkeletons count={4} />
        </>
      }
      notFound={{
        icon: 'albums',
        title: t('lists.goneTitle'),
        message: t('lists.goneMessage'),
      }}
    />
  );
}
