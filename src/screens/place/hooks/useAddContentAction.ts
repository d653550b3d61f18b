import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlace } from '../../../hooks/queries/places';
import { showToast } from '../../../stores/toasts';
import { CONTENT_KINDS, type ContentKind } from '../contentKinds';

export function useRemainingContentCount(kind: ContentKind, placeId: string) {
  const { maxOwnCount, ownCountField } = CONTENT_KINDS[kind];
  return maxOwnCount - (usePlace(placeId).data?.[ownCountField] ?? 0);
}

/** Opens the form, or shows a toast if the user has reached `maxOwnCount`. */
export function useAddContentAction(kind: ContentKind, placeId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount = useRemainingContentCount(kind, placeId);
  const { formRoute, limitErrorCode } = CONTENT_KINDS[kind];

  return {
    label: t(`place.${kind}.add`),
    requiresNetwork: true,
    onPress: () =>
      remainingCount > 0
        ? navigation.navigate(formRoute, { placeId })
        : showToast({ kind: 'info', message: t(`errors.${limitErrorCode}`) }),
  };
}
