import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/user/Avatar';
import { useNative } from '../../../../native/NativeCapabilities';
import { fixedColors, radii, spacing } from '../../../../styles/tokens';
import { getCenter } from '../../../../utils/areaGeometry';
import { zoomTowards } from '../../hooks/useOpenAreaAt';

const SIZE = { width: 80, height: 56 };
const ANCHOR = { x: 0.5, y: 0.5 };
const AVATAR_SIZE = 30;

type Props = {
  area: AreaSummary;
  /** It also stands for areas whose markers it would overlap. */ isCluster: boolean;
};

export const AreaMarker = memo(function AreaMarkerView({
  area,
  isCluster,
}: Props) {
  const { t } = useTranslation();
  const { map } = useNative();
  const navigation = useNavigation();
  const [loadedPhotoKey, setLoadedPhotoKey] = useState<string | null>(null);
  const { owner } = area;
  const isViewerOwner = owner?.id === useAccount().id;
  const photoKey = owner?.photoKey ?? null;
  const position = getCenter(area.bounds);

  const otherLabel = owner
    ? t('areas.userMarker', { username: owner.username })
    : t('areas.anonymousMarker');
  const label = isViewerOwner ? t('areas.viewerMarker') : otherLabel;
  const name =
    owner && (isViewerOwner ? t('common.you') : `@${owner.username}`);

  return (
    <map.Marker
      position={position}
      size={SIZE}
      anchor={ANCHOR}
      label={isCluster ? t('areas.clusterMarker', { area: label }) : label}
      contentKey={[name, owner?.displayName, owner?.color, photoKey].join()}
      isLoading={photoKey !== null && loadedPhotoKey !== photoKey}
      zIndex={1}
      onPress={() =>
        isCluster
          ? zoomTowards(position)
          : navigation.navigate('Area', { areaId: area.id })
      }
    >
      <View style={styles.marker}>
        <View style={styles.ring}>
          <Avatar
            user={owner}
            size={AVATAR_SIZE}
            onLoadEnd={() => setLoadedPhotoKey(photoKey)}
          />
        </View>
        {name && (
          <View style={styles.name}>
            <AppText
              variant="captionBold"
              color={fixedColors.ink}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {name}
            </AppText>
          </View>
        )}
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  marker: { ...SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  ring: {
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
  name: {
    maxWidth: SIZE.width,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
});
