import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { RowSkeletons } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import {
  ReportSheet,
  type ReportTarget,
} from '../../components/safety/ReportSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { Avatar } from '../../components/user/Avatar';
import { useBlockedUsers, useUnblockUser } from '../../hooks/queries/safety';
import { useLastPresentValue } from '../../hooks/useLastPresentValue';
import { formatDate } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

export function BlockListScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const unblock = useUnblockUser();
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const sheetUser = useLastPresentValue(selectedUser);
  const closeSheet = () => setSelectedUser(null);
  const formatName = ({ username }: UserSummary) =>
    username ? `@${username}` : t('safety.thisPerson');

  return (
    <Screen title={t('safety.blockList')}>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        skeleton={<RowSkeletons isRound count={3} />}
        renderItem={({ item: user }) => (
          <ListRow
            title={user.displayName || t('safety.unnamedUser')}
            subtitle={joinDetails(
              user.username && `@${user.username}`,
              t('safety.blockedOn', { date: formatDate(user.blockedAt) }),
            )}
            leading={<Avatar user={user.username ? user : null} />}
            trailing={
              <Button
                isCompact
                requiresNetwork
                variant="secondary"
                label={t('safety.unblock')}
                aria-label={t('safety.unblockUser', { name: formatName(user) })}
                onPress={() => setSelectedUser(user)}
              />
            }
          />
        )}
        empty={{
          icon: 'shield-checkmark',
          title: t('safety.blockListEmptyTitle'),
          message: t('safety.blockListEmptyMessage'),
        }}
      />
      {sheetUser && (
        <Sheet
          isOpen={selectedUser !== null}
          onClose={closeSheet}
          title={t('safety.unblockTitle', { name: formatName(sheetUser) })}
          message={t('safety.unblockMessage')}
        >
          <Button
            requiresNetwork
            label={t('safety.unblock')}
            isLoading={unblock.isPending}
            onPress={() => unblock.mutate(sheetUser, { onSuccess: closeSheet })}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={closeSheet}
          />
          <Button
            variant="plain"
            label={t('safety.reportInstead')}
            onPress={() => {
              closeSheet();
              setReportTarget({ kind: 'user', id: sheetUser.id });
            }}
          />
        </Sheet>
      )}
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(null)}
      />
    </Screen>
  );
}
