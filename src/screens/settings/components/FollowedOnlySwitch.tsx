import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useUpdateProfile } from '../../../hooks/queries/profiles';

export function FollowedOnlySwitch() {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useUpdateProfile();
  const { hasFollowedOnlyMessages } = update.isPending
    ? update.variables
    : account;

  return (
    <SwitchRow
      requiresNetwork
      icon="chatbubble-outline"
      title={t('chats.followedOnly')}
      subtitle={t('chats.followedOnlyHint')}
      value={!!hasFollowedOnlyMessages}
      onChange={value => update.mutate({ hasFollowedOnlyMessages: value })}
    />
  );
}
