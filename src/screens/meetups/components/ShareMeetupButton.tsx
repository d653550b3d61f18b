import { useTranslation } from 'react-i18next';

import type { MeetupDetail } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import { useShareLink } from '../../../hooks/useShareLink';
import type { ViewerRole } from '../viewerRole';

type Props = { meetup: MeetupDetail; role: ViewerRole };

/** Only the host shares a meetup that is not public. */
export function ShareMeetupButton({ meetup, role }: Props) {
  const { t } = useTranslation();
  const { shareLink } = useShareLink();
  const { id: targetId, title, audience, place, hiddenReason } = meetup;
  const hasRight =
    role === 'host' || (audience === 'public' && role !== 'excludedOwner');

  if (!hasRight || !place || hiddenReason) {
    return null;
  }
  return (
    <IconButton
      requiresNetwork
      icon="share-outline"
      label={t('links.share')}
      onPress={() => shareLink({ targetType: 'meetup', targetId, title })}
    />
  );
}
