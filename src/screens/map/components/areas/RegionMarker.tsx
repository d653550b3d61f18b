import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AreaSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Avatar } from '../../../../components/user/Avatar';
import { useNative } from '../../../../native/NativeCapabilities';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { fixedColors, radii, spacing } from '../../../../styles/tokens';
import { joinDetails } from '../../../../utils/text';
import { zoomTowards } from '../../hooks/useOpenAreaAt';

const ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_HEIGHT = 44;
const VIEWER_MARKER_HEIGHT = 72;
const AVATAR_SIZE = 26;
const VIEWER_AVATAR_SIZE = 42;

type Props = {
  area: AreaSummary;
  lat: number;
  lng: number;
  /** The width available for the owner's name. Null shows the avatar alone. */
  labelWidth: number | null;
  /** The cells of the region, if all of them are known. */
  cellCount: number | null;
  /** The cell holds another marker too, so the viewer's label takes its small form. */
  isCrowded: boolean;
  /** Whether it also represents regions whose markers it would overlap. */
  isCluster: boolean;
};

export const RegionMarker = memo(function RegionMarkerView({
  area: { id: areaId, owner },
  lat,
  lng,
  labelWidth,
  cellCount,
  isCrowded,
  isCluster,
}: Props) {
  const { t } = useTranslation();
  const { map } = useNative();
  const { isDark } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const [loadedPhotoKey, setLoadedPhotoKey] = useState<string | null>(null);
  const isViewerOwner = owner?.id === useAccount().id;

  const otherLabel = owner
    ? t('areas.userMarker', { username: owner.username })
    : t('areas.anonymousMarker');
  const label = isViewerOwner ? t('areas.viewerMarker') : otherLabel;
  const name = isViewerOwner
    ? joinDetails(
        t('common.you'),
        !!cellCount && cellCount > 1 && `${cellCount}`,
      )
    : owner && `@${owner.username}`;
  const hasName = !!name && labelWidth !== null;
  const isProminent = isViewerOwner && hasName && !isCrowded;
  const hasAvatar = !(isViewerOwner && hasName && isCrowded);
  const photoKey = (hasAvatar && owner?.photoKey) || null;
  const size = {
    width: hasName ? labelWidth : MARKER_HEIGHT,
    height: isProminent ? VIEWER_MARKER_HEIGHT : MARKER_HEIGHT,
  };
  const avatar = (
    <Avatar
      user={owner}
      size={isProminent ? VIEWER_AVATAR_SIZE : AVATAR_SIZE}
      onLoadEnd={() => setLoadedPhotoKey(photoKey)}
    />
  );
  const nameText = hasName && (
    <AppText
      variant="captionBold"
      tone={isViewerOwner ? 'textInverse' : 'text'}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.name}
    >
      {name}
    </AppText>
  );

  return (
    <map.Marker
      position={{ lat, lng }}
      size={size}
      anchor={ANCHOR}
      label={isCluster ? t('areas.clusterMarker', { area: label }) : label}
      contentKey={[
        name,
        owner?.displayName,
        owner?.color,
        photoKey,
        size.width,
        size.height,
        isDark,
      ].join()}
      isLoading={photoKey !== null && loadedPhotoKey !== photoKey}
      zIndex={isViewerOwner ? 3 : 2}
      onPress={() =>
        isCluster
          ? zoomTowards({ lat, lng })
          : navigation.navigate('Area', { areaId })
      }
    >
      <View style={[styles.marker, size]}>
        {isProminent && <View style={styles.ring}>{avatar}</View>}
        {isViewerOwner && hasName ? (
          <View style={[styles.pill, styles.viewerPill]}>
            <Icon name="flag" size={12} tone="textInverse" />
            {nameText}
          </View>
        ) : (
          <View style={[styles.pill, isViewerOwner && styles.viewerRing]}>
            {avatar}
            {nameText}
          </View>
        )}
      </View>
    </map.Marker>
  );
});

const useStyles = createThemedStyles(({ colors, markerSurface }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  pill: {
    ...markerSurface,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 2,
    borderRadius: radii.full,
  },
  viewerPill: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderColor: colors.text,
    backgroundColor: colors.text,
  },
  viewerRing: { borderColor: colors.text, backgroundColor: colors.text },
  ring: {
    marginBottom: -spacing.sm,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
  name: { flexShrink: 1, paddingRight: 6 },
}));
