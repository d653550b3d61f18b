import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlaceSummary } from '../../../api/generated';
import { Button } from '../../../components/common/Button';
import { usePermission } from '../../../hooks/usePermission';
import { useCheckinAvailability } from '../hooks/useCheckinAvailability';

type Props = {
  place: PlaceSummary;
  nextCheckinAt?: string | null;
  style: StyleProp<ViewStyle>;
};

export function CheckinButton({ place, nextCheckinAt, style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permission = usePermission('location');
  const { reason } = useCheckinAvailability(place);
  const isCompleted = !!nextCheckinAt && isFuture(nextCheckinAt);

  if (!isCompleted && permission.status && permission.status !== 'granted') {
    return (
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('place.checkin.permissionMissing')}
        onPress={permission.request}
        style={style}
      />
    );
  }
  const disabledReason = isCompleted ? 'completed' : reason;
  return (
    <Button
      icon={isCompleted ? 'checkmark-circle' : 'location-outline'}
      label={t(`place.checkin.${disabledReason ?? 'action'}`)}
      disabled={!!disabledReason}
      requiresNetwork
      onPress={() => navigation.navigate('Checkin', { place })}
      style={style}
    />
  );
}
