import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteVisitorPhoto } from '../../hooks/queries/checkins';
import { OwnPhotoViewer } from './components/OwnPhotoViewer';

type Props = StaticScreenProps<{ placeId: string; photoKey: string }>;

/** The photo of the viewer's own gallery check-in. */
export function GalleryPhotoViewerScreen({ route }: Props) {
  const { placeId, photoKey } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteVisitorPhoto(placeId);
  return (
    <OwnPhotoViewer
      photoKey={photoKey}
      caption={t('place.galleryCheckin.caption')}
      onDelete={() =>
        deletion.mutate(photoKey, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
