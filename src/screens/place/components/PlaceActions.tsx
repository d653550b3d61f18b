import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LoadingPlace } from '../../../hooks/queries/places';
import { spacing } from '../../../styles/tokens';
import { ActionTile, useTileLayout } from './ActionTile';
import { GalleryCheckinSheet } from './GalleryCheckinSheet';
import { SaveButton } from './SaveButton';
import { VisitButtons } from './VisitButtons';

/** Whether other users can see `place`, and so whether it can be shared with them. */
export function isPlaceListed(place: LoadingPlace): boolean {
  return (
    place.visibility === 'public' &&
    place.status !== 'hidden' &&
    !place.publishAt
  );
}

type Props = { place: LoadingPlace };

export function PlaceActions({ place }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isGallerySheetOpen, setIsGallerySheetOpen] = useState(false);
  const { id: placeId, saveKind, galleryPhotoKey } = place;
  const tileLayout = useTileLayout();
  const isListed = isPlaceListed(place);

  return (
    <View style={styles.actions}>
      <VisitButtons place={place} />
      <View style={styles.tiles}>
        {(isListed || saveKind) && <SaveButton place={place} />}
        {isListed && (
          <>
            <ActionTile
              style={tileLayout}
              icon="list-outline"
              label={t('place.addToList')}
              requiresNetwork
              onPress={() => navigation.navigate('AddToList', { placeId })}
            />
            <ActionTile
              style={tileLayout}
              icon="paper-plane-outline"
              label={t('place.send')}
              requiresNetwork
              onPress={() => navigation.navigate('SendToChat', { placeId })}
            />
          </>
        )}
        {galleryPhotoKey ? (
          <ActionTile
            style={tileLayout}
            icon="images"
            label={t('place.galleryCheckin.completed')}
            onPress={() =>
              navigation.navigate('GalleryPhotoViewer', {
                placeId,
                photoKey: galleryPhotoKey,
              })
            }
          />
        ) : (
          <ActionTile
            style={tileLayout}
            icon="images-outline"
            label={t('place.galleryCheckin.action')}
            requiresNetwork
            onPress={() => setIsGallerySheetOpen(true)}
          />
        )}
      </View>
      <GalleryCheckinSheet
        placeId={placeId}
        isOpen={isGallerySheetOpen}
        onClose={() => setIsGallerySheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
