import { useTranslation } from 'react-i18next';

import type { LinkTarget, UserSummary } from '../api/generated';
import { isOwnId } from '../auth/sessionStore';
import { useNative } from '../native/NativeCapabilities';
import { showToast } from '../stores/toasts';
import { useCreateLink } from './queries/shareLinks';

/** `title` names the target in the message that goes with the link. */
type SharedTarget = LinkTarget & { title: string };

/** `shareLink` gets the viewer's link to a target, and opens the share sheet with it. */
export function useShareLink() {
  const { t } = useTranslation();
  const { sharing } = useNative();
  const creation = useCreateLink<SharedTarget>(
    ({ url }, { targetType, targetId, title }) => {
      const kind = isOwnId(targetId) ? 'ownProfile' : targetType;
      sharing
        .shareText(`${t(`links.messages.${kind}`, { title })} ${url}`)
        .catch(() => {
          sharing.copyText(url);
          showToast({ message: t('links.copied') });
        });
    },
  );
  return {
    shareLink: (target: SharedTarget) => creation.mutate(target),
    isPending: creation.isPending,
  };
}

export function useShareProfile(user: UserSummary): () => void {
  const { shareLink } = useShareLink();
  return () =>
    shareLink({ targetType: 'user', targetId: user.id, title: user.username });
}
