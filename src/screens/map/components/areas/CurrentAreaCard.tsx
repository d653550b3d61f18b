import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaDetail } from '../../../../api/generated';
import {
  AreaProgress,
  isViewerOwner,
} from '../../../../components/area/AreaProgress';
import { OwnerAvatar } from '../../../../components/area/OwnerAvatar';
import { Banner } from '../../../../components/common/Banner';
import { ListRow } from '../../../../components/common/ListRow';
import { useMapAreas } from '../../../../hooks/queries/areas';
import { i18n } from '../../../../i18n';
import { spacing } from '../../../../styles/tokens';
import { joinDetails } from '../../../../utils/text';
import { MapCard } from '../MapDock';
import { AreaStatusCard } from './AreaStatusCard';
import { useCurrentArea } from './useCurrentArea';

function formatTitle(area: AreaDetail, isViewerInside: boolean): string {
  if (!area.ownedSince) {
    return i18n.t('areas.unowned');
  }
  if (isViewerOwner(area)) {
    return i18n.t(isViewerInside ? 'areas.inViewerArea' : 'areas.viewerMarker');
  }
  if (!area.owner) {
    return i18n.t(
      isViewerInside ? 'areas.inAnonymousArea' : 'areas.anonymousMarker',
    );
  }
  return i18n.t(isViewerInside ? 'areas.inUserArea' : 'areas.userMarker', {
    username: area.owner.username,
  });
}

export function CurrentAreaCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mapQuery = useMapAreas();
  const { query, isViewerInside } = useCurrentArea();
  const area = query.data;

  if (!area || mapQuery.isError) {
    const refetch = () => Promise.all([query.refetch(), mapQuery.refetch()]);
    const { error, isFetching } = area ? mapQuery : query;
    return <AreaStatusCard query={{ error, isFetching, refetch }} />;
  }
  const counts = joinDetails(
    t('common.placeCount', { count: area.placeCount }),
    t('areas.loveCount', { count: area.loveCount }),
  );
  return (
    <>
      {mapQuery.data?.isSampled && (
        <Banner isFloating icon="search" title={t('areas.sampledHint')} />
      )}
      <MapCard>
        <ListRow
          title={formatTitle(area, isViewerInside)}
          subtitle={t('areas.allTimeCounts', { counts })}
          leading={<OwnerAvatar area={area} />}
          hasChevron
          onPress={() => navigation.navigate('Area', { areaId: area.id })}
        />
        <View style={styles.progress}>
          <AreaProgress area={area} isCompact />
        </View>
      </MapCard>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: spacing.sm } });
