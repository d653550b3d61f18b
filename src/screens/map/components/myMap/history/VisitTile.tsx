import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Visit } from '../../../../../api/generated';
import { AppText } from '../../../../../components/common/AppText';
import { Icon } from '../../../../../components/common/Icon';
import { PhotoPill } from '../../../../../components/common/PhotoPill';
import { Touchable } from '../../../../../components/common/Touchable';
import { PlaceImage } from '../../../../../components/place/PlaceImage';
import { useOpenScreen } from '../../../../../hooks/useOpenScreen';
import { fixedColors, radii, spacing } from '../../../../../styles/tokens';

const PHOTO_HEIGHT = 96;
const SOURCE_ICONS = { gallery: 'images', place: 'camera' } as const;

type Props = { visit: Visit; rowLength: number };

/** Shows the user's own photo, else the place's. */
export function VisitTile({
  visit: { id, source, photoKey, place },
  rowLength,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPlace } = useOpenScreen();
  const title = place?.title ?? t('myMap.history.missingPlace');
  const sourceLabel = t(`myMap.history.sources.${source}`);

  function openVisit() {
    if (place) {
      openPlace(place.id);
    } else if (photoKey) {
      navigation.navigate('VisitPhotoViewer', { visitId: id, photoKey });
    }
  }

  return (
    <Touchable
      label={`${title}, ${sourceLabel}`}
      disabled={!place && !photoKey}
      onPress={openVisit}
      style={styles.tile}
    >
      <PlaceImage
        place={{
          photoKey: photoKey ?? place?.photoKey ?? null,
          category: place?.category,
        }}
        size={rowLength === 1 ? 'large' : 'medium'}
        style={styles.photo}
      >
        {source !== 'live' && (
          <View style={styles.source}>
            {source === 'gallery' && rowLength < 3 ? (
              <PhotoPill icon={SOURCE_ICONS[source]} text={sourceLabel} />
            ) : (
              <View style={styles.sourceBadge}>
                <Icon
                  name={SOURCE_ICONS[source]}
                  size={13}
                  color={fixedColors.white}
                />
              </View>
            )}
          </View>
        )}
      </PlaceImage>
      <AppText
        variant="captionBold"
        tone={place ? 'text' : 'textSecondary'}
        numberOfLines={2}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs },
  photo: { height: PHOTO_HEIGHT, borderRadius: radii.control },
  source: { flexDirection: 'row', padding: 6 },
  sourceBadge: {
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: fixedColors.scrim,
  },
});
