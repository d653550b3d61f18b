import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceDetail, PlaceSummary } from '../../../api/generated';
import { Chip } from '../../../components/common/Chip';
import { useNative } from '../../../native/NativeCapabilities';
import { spacing } from '../../../styles/tokens';
import { showOpenFailure } from '../showOpenFailure';
import { CheckinButton } from './CheckinButton';
import { GalleryCheckinSheet } from './GalleryCheckinSheet';
import { HorizontalStrip } from './HorizontalStrip';
import { SaveButton } from './SaveButton';

type Props = {
  /** A summary from another screen's response, until the detail has loaded. */
  place: PlaceSummary & Partial<PlaceDetail>;
};

export function PlaceActions({ place }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useNative();
  const [isGallerySheetOpen, setIsGallerySheetOpen] = useState(false);
  const { id: placeId, saveKind, galleryPhotoKey } = place;
  const isListed = place.visibility === 'public' && place.status !== 'hidden';

  return (
    <>
      <View style={styles.buttons}>
        {(isListed || saveKind) && (
          <SaveButton place={place} style={styles.saveButton} />
        )}
        <CheckinButton
          place={place}
          nextCheckinAt={place.nextCheckinAt}
          style={styles.checkinButton}
        />
      </View>
      <HorizontalStrip>
        {isListed && (
          <>
            <Chip
              icon="paper-plane-outline"
              label={t('place.send')}
              requiresNetwork
              onPress={() => navigation.navigate('SendPlace', { placeId })}
            />
            <Chip
              icon="list-outline"
              label={t('place.addToList')}
              requiresNetwork
              onPress={() => navigation.navigate('AddToList', { placeId })}
            />
          </>
        )}
        {galleryPhotoKey ? (
          <Chip
            icon="checkmark-circle"
            label={t('place.galleryCheckin.completed')}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photoKeys: [galleryPhotoKey],
              })
            }
          />
        ) : (
          <Chip
            icon="images-outline"
            label={t('place.galleryCheckin.action')}
            requiresNetwork
            onPress={() => setIsGallerySheetOpen(true)}
          />
        )}
        <Chip
          icon="navigate-outline"
          label={t('place.directions')}
          onPress={() =>
            sharing.openDirections(place, place.title).catch(showOpenFailure)
          }
        />
        {isListed && (
          <Chip
            icon="calendar-outline"
            label={t('place.hostMeetup')}
            requiresNetwork
            onPress={() => navigation.navigate('CreateMeetup', { placeId })}
          />
        )}
      </HorizontalStrip>
      <GalleryCheckinSheet
        placeId={placeId}
        isOpen={isGallerySheetOpen}
        onClose={() => setIsGallerySheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
  checkinButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
