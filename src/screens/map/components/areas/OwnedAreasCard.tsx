import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaSummary, UserSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { Avatar } from '../../../../components/user/Avatar';
import { useOwnedAreas } from '../../../../hooks/queries/areas';
import { setHighlightedOwner } from '../../../../stores/highlightedOwner';
import { focusMap } from '../../../../stores/map';
import { getCorners } from '../../../../utils/areaGeometry';
import { MapCard } from '../MapDock';
import { AreaStatusCard } from './AreaStatusCard';

const MAX_FOCUS_ZOOM = 14.5;

function focusAreas(areas: AreaSummary[]): void {
  focusMap({
    positions: areas.flatMap(area => getCorners(area.bounds)),
    maxZoom: MAX_FOCUS_ZOOM,
  });
}

type Props = { owner: UserSummary };

/** Fits all of the owner's areas, then steps through them, since they may be continents apart. */
export function OwnedAreasCard({ owner }: Props) {
  const { t } = useTranslation();
  const isViewer = owner.id === useAccount().id;
  const query = useOwnedAreas(owner.id);
  const {
    data: areas,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = query;
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const isComplete = !!areas && !hasNextPage;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const focusEveryArea = useEffectEvent(() => focusAreas(areas ?? []));
  useEffect(() => {
    if (isComplete) {
      focusEveryArea();
    }
  }, [isComplete]);

  if (!isComplete) {
    return <AreaStatusCard query={query} />;
  }

  const count = areas.length;
  const focusNextArea = () => {
    const index = ((focusedIndex ?? -1) + 1) % count;
    setFocusedIndex(index);
    focusAreas(areas.slice(index, index + 1));
  };
  return (
    <MapCard>
      <ListRow
        title={
          isViewer
            ? t('areas.viewerOwnedAreas')
            : t('areas.userOwnedAreas', { username: owner.username })
        }
        subtitle={
          focusedIndex === null
            ? t('areas.ownedCount', { count })
            : t('areas.ownedPosition', { position: focusedIndex + 1, count })
        }
        leading={<Avatar user={owner} />}
        trailing={
          <>
            {count > 1 && (
              <IconButton
                variant="secondary"
                icon="arrow-forward"
                label={t('areas.nextArea')}
                onPress={focusNextArea}
              />
            )}
            <IconButton
              icon="close"
              label={t('areas.showEveryOwner')}
              onPress={() => setHighlightedOwner(null)}
            />
          </>
        }
      />
    </MapCard>
  );
}
