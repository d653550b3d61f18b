import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import type { LoadingPlace } from '../../../hooks/queries/places';
import { usePermission } from '../../../hooks/usePermission';
import { useNative } from '../../../native/NativeCapabilities';
import { spacing } from '../../../styles/tokens';
import { useCheckinAvailability } from '../hooks/useCheckinAvailability';
import { showOpenFailure } from '../showOpenFailure';

/** At a font scale of 1. With less room, each button takes a row. */
const MIN_BUTTON_WIDTH = 130;

type Props = { place: LoadingPlace };

/** Directions and Check in. The primary one is the check-in only while it is possible. */
export function VisitButtons({ place }: Props) {
  const { nextCheckinAt, todayCheckin } = place;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useNative();
  const location = usePermission('location');
  const preciseLocation = usePermission('preciseLocation');
  const hasLocation = location.status === 'granted';
  const permission = hasLocation ? preciseLocation : location;
  const { reason } = useCheckinAvailability(place);
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const style = [styles.button, { flexBasis }];
  const isCompleted = !!nextCheckinAt && isFuture(nextCheckinAt);
  const needsPermission =
    !isCompleted && !!permission.status && permission.status !== 'granted';
  const isOnSite = !reason && !needsPermission;
  const canAddPhoto =
    isCompleted && isOnSite && todayCheckin?.photoKey === null;
  const canCheckIn = isOnSite && (!isCompleted || canAddPhoto);
  const detailKey = isCompleted ? canAddPhoto && 'addPhoto' : reason;

  const directionsButton = (
    <Button
      key="directions"
      variant={canCheckIn ? 'secondary' : 'primary'}
      icon="navigate"
      label={t('place.directions')}
      onPress={() =>
        sharing.openDirections(place, place.title).catch(showOpenFailure)
      }
      style={style}
    />
  );
  const checkinButton = needsPermission ? (
    <Button
      key="checkin"
      variant="secondary"
      icon="location-outline"
      label={t('place.checkin.action')}
      detail={t(
        `place.checkin.${hasLocation ? 'precisionMissing' : 'permissionMissing'}`,
      )}
      onPress={permission.request}
      style={style}
    />
  ) : (
    <Button
      key="checkin"
      icon={isCompleted ? 'checkmark-circle' : 'location-outline'}
      label={t(`place.checkin.${isCompleted ? 'completed' : 'action'}`)}
      detail={detailKey ? t(`place.checkin.${detailKey}`) : undefined}
      disabled={!canCheckIn}
      onPress={() => navigation.navigate('Checkin', { placeId: place.id })}
      style={style}
    />
  );

  return (
    <View style={styles.row}>
      {canCheckIn
        ? [checkinButton, directionsButton]
        : [directionsButton, checkinButton]}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.xs },
});
