import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteVisitPhoto } from '../../hooks/queries/visits';
import { OwnPhotoViewer } from './components/OwnPhotoViewer';

type Props = StaticScreenProps<{ visitId: string; photoKey: string }>;

/** The photo of a visit whose place is gone. */
export function VisitPhotoViewerScreen({ route }: Props) {
  const { visitId, photoKey } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteVisitPhoto(visitId);
  return (
    <OwnPhotoViewer
      photoKey={photoKey}
      caption={t('myMap.history.missingPlace')}
      onDelete={() =>
        deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
