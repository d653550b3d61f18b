import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LinkTargetType, ShareLinkSummary } from '../../api/generated';
import { isOwnId } from '../../auth/sessionStore';
import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOwnLinks, useRevokeLink } from '../../hooks/queries/shareLinks';
import { useShareProfile } from '../../hooks/useShareLink';
import { formatDate } from '../../i18n/format';
import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';

const TYPE_ICONS: Record<LinkTargetType, IconName> = {
  place: 'location-outline',
  list: 'list-outline',
  meetup: 'calendar-outline',
  plan: 'trail-sign-outline',
  user: 'person-outline',
};

export function OwnLinksScreen() {
  const { t } = useTranslation();
  const { sharing } = useNative();
  const query = useOwnLinks();
  const revocation = useRevokeLink();
  const shareProfile = useShareProfile(useAccount());
  const [link, setLink] = useState<ShareLinkSummary | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen title={t('links.ownLinks')}>
      <PagedList
        query={query}
        keyExtractor={item => item.token}
        ListHeaderComponent={
          query.data?.length ? (
            <AppText variant="small" tone="textSecondary" style={styles.hint}>
              {t('links.ownLinksHint')}
            </AppText>
          ) : null
        }
        renderItem={({ item }) => (
          <ListRow
            hasChevron
            icon={TYPE_ICONS[item.targetType]}
            title={item.title ?? t('links.targetGone')}
            subtitle={joinDetails(
              t(`links.types.${item.targetType}`),
              formatDate(item.createdAt),
            )}
            onPress={() => {
              setLink(item);
              setIsMenuOpen(true);
            }}
          />
        )}
        empty={{
          icon: 'link',
          title: t('links.emptyTitle'),
          message: t('links.emptyMessage'),
          action: {
            label: t('people.inviteFriend'),
            requiresNetwork: true,
            onPress: shareProfile,
          },
        }}
      />
      {link && (
        <MenuSheet
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={link.title ?? t('links.targetGone')}
          items={[
            link.title !== null && {
              label: t('links.copy'),
              icon: 'copy-outline',
              onPress: () => {
                sharing.copyText(link.url);
                showToast({ message: t('links.copied') });
              },
            },
            {
              label: t('links.revoke'),
              icon: 'unlink-outline',
              isDestructive: true,
              requiresNetwork: true,
              confirmation: {
                title: t('links.revokeTitle'),
                message: t(
                  isOwnId(link.targetId)
                    ? 'links.revokeProfileMessage'
                    : 'links.revokeMessage',
                ),
                isLoading: revocation.isPending,
                onConfirm: onSettled =>
                  revocation.mutate(link.token, {
                    onSuccess: () => showToast({ message: t('links.revoked') }),
                    onSettled,
                  }),
              },
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.md } });
