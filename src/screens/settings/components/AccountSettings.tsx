import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSignOut } from '../../../hooks/queries/account';
import { useOutbox } from '../../../outbox/store';
import { ExportRow } from './ExportRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const signOut = useSignOut();
  const pendingCount = useOutbox(
    ({ entries }) => entries.filter(entry => entry.status !== 'sent').length,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <RowGroup title={t('settings.account')}>
      <ListRow
        icon="folder-open-outline"
        title={t('imports.title')}
        subtitle={t('imports.settingsHint')}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <ExportRow />
      <ListRow
        icon="log-out-outline"
        title={t('settings.signOut')}
        subtitle={t('settings.signedInAs', { email })}
        onPress={() => setIsConfirming(true)}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('settings.delete')}
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOutTitle')}
        message={
          pendingCount > 0
            ? t('settings.signOutPending', { count: pendingCount })
            : t('settings.signOutMessage')
        }
        confirm={{
          label: t('settings.signOut'),
          isLoading: signOut.isPending,
          onPress: signOut.mutate,
        }}
      />
    </RowGroup>
  );
}
