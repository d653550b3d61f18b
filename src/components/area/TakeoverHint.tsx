import { useTranslation } from 'react-i18next';

import { useAreaAt } from '../../hooks/queries/areas';
import type { Position } from '../../utils/geo';
import { StatusLine } from '../common/StatusLine';

type Props = { position: Position };

/** Renders only if a fresh response shows that one more place at `position` takes its area. */
export function TakeoverHint({ position }: Props) {
  const { t } = useTranslation();
  const { data: area, isFetchedAfterMount, isSuccess } = useAreaAt(position);

  if (!isSuccess || !isFetchedAfterMount || area.requiredPlaceCount !== 1) {
    return null;
  }
  return <StatusLine icon="flag" text={t('areas.takeoverHint')} />;
}
