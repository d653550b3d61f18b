import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../api/generated';
import { useNative } from '../native/NativeCapabilities';
import { buildProfileLink } from '../utils/profileLink';

/** Returns the function that opens the share sheet with a link to the user's profile. */
export function useShareProfile(user: UserSummary): () => void {
  const { t } = useTranslation();
  const { sharing } = useNative();
  const link = buildProfileLink(user.id);
  return () =>
    sharing.shareText(t('people.shareText', { username: user.username, link }));
}
