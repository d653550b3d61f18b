import { useTranslation } from 'react-i18next';

import { useIsNewPlace } from '../../hooks/useIsNewPlace';
import { fixedColors } from '../../styles/tokens';
import { PhotoPill } from '../common/PhotoPill';

type Props = { createdAt: string };

/** Renders nothing once the place is 24 hours old. */
export function NewPlaceBadge({ createdAt }: Props) {
  const { t } = useTranslation();
  const isNew = useIsNewPlace(createdAt);
  return isNew ? (
    <PhotoPill
      icon="flame"
      text={t('common.new')}
      backgroundColor={fixedColors.newBadge}
    />
  ) : null;
}
