import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { TextField } from '../../components/common/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useDeleteAccount } from '../../hooks/queries/accountData';
import { normalizeUsername } from '../../utils/username';
import { ExportRow } from './components/ExportRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { username } = useAccount();
  const deletion = useDeleteAccount();
  const [text, setText] = useState('');
  const confirmationLabel = t('settings.deleteConfirmation', { username });

  return (
    <Screen
      title={t('settings.delete')}
      footer={
        <>
          <TextField
            label={confirmationLabel}
            placeholder={t('auth.username')}
            hint={confirmationLabel}
            value={text}
            onChangeText={setText}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            variant="danger"
            label={t('settings.deleteAction')}
            disabled={normalizeUsername(text) !== username}
            isLoading={deletion.isPending}
            requiresNetwork
            onPress={deletion.mutate}
          />
        </>
      }
    >
      <ScrollBody>
        <AppText role="heading" variant="title">
          {t('settings.deleteTitle')}
        </AppText>
        <RowGroup>
          <ListRow
            icon="images-outline"
            title={t('settings.deleteContent')}
            subtitle={t('settings.deleteContentHint')}
          />
          <ListRow
            icon="flag-outline"
            title={t('settings.deleteAreas')}
            subtitle={t('settings.deleteAreasHint')}
          />
          <ListRow
            icon="people-outline"
            title={t('settings.deleteShared')}
            subtitle={t('settings.deleteSharedHint')}
          />
        </RowGroup>
        <RowGroup title={t('settings.exportFirst')}>
          <ExportRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
