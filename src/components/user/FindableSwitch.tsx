import { useTranslation } from 'react-i18next';

import { useAccount } from '../../auth/useSession';
import { useUpdateProfile } from '../../hooks/queries/profiles';
import { SwitchRow } from '../common/SwitchRow';

export function FindableSwitch() {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useUpdateProfile();
  const { isFindableByContacts } = update.isPending
    ? update.variables
    : account;

  return (
    <SwitchRow
      requiresNetwork
      icon="person-add-outline"
      title={t('people.findable')}
      subtitle={t('people.findableHint')}
      value={!!isFindableByContacts}
      onChange={value => update.mutate({ isFindableByContacts: value })}
    />
  );
}
