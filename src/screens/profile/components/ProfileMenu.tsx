import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import { BlockSheet } from '../../../components/safety/BlockSheet';
import {
  ReportSheet,
  type ReportTarget,
} from '../../../components/safety/ReportSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useShareProfile } from '../../../hooks/useShareLink';

type Props = { user: UserSummary };

export function ProfileMenu({ user }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareProfile = useShareProfile(user);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isBlocking, setIsBlocking] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { photoKey } = user;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={user.displayName}
        items={[
          {
            label: t('people.shareProfile'),
            icon: 'share-outline',
            requiresNetwork: true,
            onPress: shareProfile,
          },
          {
            label: t('safety.reportTitles.user'),
            icon: 'flag-outline',
            requiresNetwork: true,
            onPress: () => setReportTarget({ kind: 'user', id: user.id }),
          },
          photoKey !== null && {
            label: t('safety.reportProfilePhoto'),
            icon: 'image-outline',
            requiresNetwork: true,
            onPress: () => setReportTarget({ kind: 'photo', id: photoKey }),
          },
          {
            label: t('safety.block'),
            icon: 'ban-outline',
            isDestructive: true,
            requiresNetwork: true,
            onPress: () => setIsBlocking(true),
          },
        ]}
      />
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(null)}
      />
      <BlockSheet
        user={isBlocking ? user : null}
        onClose={() => setIsBlocking(false)}
        onBlocked={navigation.goBack}
      />
    </>
  );
}
