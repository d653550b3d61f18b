import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { useBlockUser } from '../../hooks/queries/safety';
import { useLastPresentValue } from '../../hooks/useLastPresentValue';
import { showToast } from '../../stores/toasts';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

type Props = {
  user: UserSummary | null;
  onClose(): void;
  /** Called after the block, to leave a screen whose content it hides. */
  onBlocked?(): void;
};

/** Open while `user` is set. */
export function BlockSheet({ user, onClose, onBlocked }: Props) {
  const { t } = useTranslation();
  const lastUser = useLastPresentValue(user);
  const block = useBlockUser<UserSummary>(({ username }) => {
    onClose();
    showToast({ message: t('safety.blocked', { username }) });
    onBlocked?.();
  });

  return (
    <ConfirmSheet
      isOpen={user !== null}
      onClose={onClose}
      title={t('safety.blockTitle', { username: lastUser?.username ?? '' })}
      message={t('safety.blockMessage')}
      confirm={{
        label: t('safety.block'),
        requiresNetwork: true,
        isLoading: block.isPending,
        onPress: () => user && block.mutate(user),
      }}
    />
  );
}
