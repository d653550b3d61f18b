import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TextField } from '../../components/common/TextField';
import { Screen } from '../../components/layout/Screen';
import { AppMap, type AppMapHandle } from '../../components/map/AppMap';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useMapCenter } from '../../hooks/useLocation';
import { formatDistanceLimit } from '../../i18n/format';
import { useNative } from '../../native/NativeCapabilities';
import { useLocationStore } from '../../stores/location';
import {
  deletePrivateZone,
  savePrivateZone,
  usePrivateZones,
  ZONE_RADII_M,
} from '../../stores/privateZones';
import { fixedColors, radii, sizes, spacing } from '../../styles/tokens';
import { buildCircleOutline, type Position } from '../../utils/geo';
import { cleanText } from '../../utils/text';

const MAX_NAME_LENGTH = 30;
const [DEFAULT_RADIUS_M] = ZONE_RADII_M;
const DEFAULT_RADIUS_ZOOM = 15;

function getZoom(radiusM: number): number {
  return DEFAULT_RADIUS_ZOOM - Math.log2(radiusM / DEFAULT_RADIUS_M);
}

type Props = StaticScreenProps<{ zoneId?: string }>;

/** The map moves under the zone's center. */
export function PrivateZoneScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useNative();
  const mapRef = useRef<AppMapHandle>(null);
  const mapCenter = useMapCenter();
  const [{ zones }] = useState(usePrivateZones.getState);
  const zone = zones.find(({ id }) => id === route.params.zoneId);
  const [center, setCenter] = useState<Position>(
    zone ?? useLocationStore.getState().fix ?? mapCenter,
  );
  const [name, setName] = useState(
    zone?.name ?? (zones.length === 0 ? t('privateZones.home') : ''),
  );
  const [radiusM, setRadiusM] = useState(zone?.radiusM ?? DEFAULT_RADIUS_M);
  const [isDeleting, setIsDeleting] = useState(false);

  function changeRadius(newRadiusM: number) {
    setRadiusM(newRadiusM);
    mapRef.current?.focus({
      positions: [center],
      maxZoom: getZoom(newRadiusM),
    });
  }

  function saveZone() {
    savePrivateZone({
      ...center,
      id: zone?.id,
      name: cleanText(name) || t('privateZones.unnamed'),
      radiusM,
    });
    navigation.goBack();
  }

  return (
    <Screen
      title={t(zone ? 'privateZones.editTitle' : 'privateZones.addTitle')}
      actions={
        zone && (
          <IconButton
            icon="trash-outline"
            label={t('privateZones.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <>
          <AppText variant="small" tone="textSecondary" isCentered>
            {t('privateZones.dragHint')}
          </AppText>
          <TextField
            label={t('privateZones.name')}
            value={name}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={text =>
              setName([...text].slice(0, MAX_NAME_LENGTH).join(''))
            }
            returnKeyType="done"
          />
          <SegmentedControl
            label={t('privateZones.radius')}
            options={ZONE_RADII_M.map(value => ({
              value: String(value),
              label: formatDistanceLimit(value),
            }))}
            value={String(radiusM)}
            onChange={value => changeRadius(Number(value))}
          />
          <Button label={t('privateZones.save')} onPress={saveZone} />
        </>
      }
    >
      <View style={styles.map}>
        <AppMap
          ref={mapRef}
          initialView={{
            lat: center.lat,
            lng: center.lng,
            zoom: getZoom(radiusM),
          }}
          onViewportChange={({ camera }) => setCenter(camera)}
        >
          <map.Polygon
            outline={buildCircleOutline(center, radiusM)}
            fillColor={fixedColors.positionHalo}
            strokeColor={fixedColors.position}
            strokeWidth={2}
          />
        </AppMap>
        <View style={styles.center}>
          <Icon name="lock-closed" size={18} color={fixedColors.white} />
        </View>
      </View>
      {zone && (
        <ConfirmSheet
          isOpen={isDeleting}
          onClose={() => setIsDeleting(false)}
          title={t('privateZones.deleteTitle', { name: zone.name })}
          message={t('privateZones.deleteMessage')}
          confirm={{
            label: t('common.delete'),
            onPress: () => {
              deletePrivateZone(zone.id);
              navigation.goBack();
            },
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  center: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.position,
    pointerEvents: 'none',
  },
});
