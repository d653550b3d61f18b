import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { Avatar } from '../../../../components/user/Avatar';
import { useOwnedAreas } from '../../../../hooks/queries/areas';
import { useProfile } from '../../../../hooks/queries/profiles';
import { useAllPages } from '../../../../hooks/useResource';
import { focusMap, setMapMode } from '../../../../stores/map';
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

type Props = { ownerId: string };

/** Fits all of the owner's areas, then steps through them, since they may be continents apart. */
export function OwnedAreasCard({ ownerId }: Props) {
  const { t } = useTranslation();
  const isViewer = ownerId === useAccount().id;
  const ownerQuery = useProfile(ownerId);
  const query = useOwnedAreas(ownerId);
  const { isComplete } = useAllPages(query);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const owner = ownerQuery.data;
  const areas = query.data ?? [];

  const focusEveryArea = useEffectEvent(() => focusAreas(areas));
  useEffect(() => {
    if (isComplete) {
      focusEveryArea();
    }
  }, [isComplete]);

  if (!isComplete || !owner) {
    return <AreaStatusCard query={owner ? query : ownerQuery} />;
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
              onPress={() => setMapMode({ type: 'areas' })}
            />
          </>
        }
      />
    </MapCard>
  );
}
