import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { MAX_CAPTURE_PROMPT_DISTANCE_M } from '../../config/limits';
import { useLocationStore } from '../../stores/location';
import { spacing } from '../../styles/tokens';
import { calculateDistanceM } from '../../utils/geo';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';

/** The nearest of `places` that has no photo and is within range of the user. */
export function useCapturablePlace(
  places: readonly PlaceSummary[],
): PlaceSummary | undefined {
  return useLocationStore(({ fix }) =>
    fix
      ? places
          .filter(place => place.photoKey === null)
          .map(place => ({ place, distanceM: calculateDistanceM(fix, place) }))
          .filter(({ distanceM }) => distanceM <= MAX_CAPTURE_PROMPT_DISTANCE_M)
          .sort((first, second) => first.distanceM - second.distanceM)[0]?.place
      : undefined,
  );
}

type Props = { place: PlaceSummary; isFloating?: boolean; onDismiss?(): void };

/** Offers to turn a private place without a photo into a place with one. */
export function CapturePrompt({ place, isFloating, onDismiss }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="camera-outline"
      title={t('privatePlace.arrived', { title: place.title })}
      isFloating={isFloating}
    >
      <View style={styles.actions}>
        <TextButton
          label={t('privatePlace.capture')}
          onPress={() =>
            navigation.navigate('CreatePlace', { sourcePlaceId: place.id })
          }
        />
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('privatePlace.dismissCapture')}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>{' '}
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: -spacing.md },
  dismissButton: { marginRight: -14 },
});
