import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useVisitorPhotos } from '../../hooks/queries/checkins';
import { spacing } from '../../styles/tokens';
import { VisitorPhotoTile } from './components/VisitorPhotoTile';

type Props = StaticScreenProps<{ placeId: string }>;

export function VisitorPhotosScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();

  return (
    <Screen title={t('place.visits.title')}>
      <PagedList
        query={useVisitorPhotos(placeId)}
        numColumns={3}
        keyExtractor={photo => photo.photoKey}
        renderItem={({ item, index }) => (
          <VisitorPhotoTile
            placeId={placeId}
            photo={item}
            index={index}
            style={styles.tile}
          />
        )}
        empty={{
          icon: 'camera',
          title: t('place.visits.empty'),
          message: t('place.visits.emptyMessage'),
        }}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md },
  tile: { padding: spacing.xs },
});
