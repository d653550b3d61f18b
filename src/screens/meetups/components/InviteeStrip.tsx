import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Skeleton } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { Avatar } from '../../../components/user/Avatar';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import type { InviteeCandidates } from '../useInviteeCandidates';

const SUGGESTED_FRIEND_COUNT = 12;

type Props = {
  candidates: InviteeCandidates;
  selectedIds: string[];
  onToggle(userId: string): void;
  onSearch(): void;
};

/** The list's members, the first friends, and whoever was selected in the search. */
export function InviteeStrip({
  candidates,
  selectedIds,
  onToggle,
  onSearch,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { users, memberIds, friendsQuery } = candidates;
  const shownUsers = users.filter(
    ({ id }, index) =>
      index < memberIds.length + SUGGESTED_FRIEND_COUNT ||
      selectedIds.includes(id),
  );
  const hasNoFriends = users.length === 0 && !!friendsQuery.data;

  return (
    <View>
      <SectionHeader
        title={t('meetups.invite')}
        action={
          hasNoFriends
            ? undefined
            : { label: t('meetups.searchFriends'), onPress: onSearch }
        }
      />
      {hasNoFriends && (
        <AppText variant="small" tone="textSecondary">
          {t('meetups.noFriends')}
        </AppText>
      )}
      {users.length === 0 && friendsQuery.isLoading && (
        <Skeleton height={sizes.control} radius={radii.control} />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {shownUsers.map(user => {
          const isSelected = selectedIds.includes(user.id);
          return (
            <Touchable
              key={user.id}
              role="checkbox"
              label={user.displayName}
              aria-checked={isSelected}
              onPress={() => onToggle(user.id)}
              style={styles.person}
            >
              <View>
                <Avatar user={user} size={sizes.control} />
                <View
                  style={[styles.badge, isSelected && styles.selectedBadge]}
                >
                  <Icon
                    name={isSelected ? 'checkmark' : 'add'}
                    size={14}
                    tone={isSelected ? 'textInverse' : 'text'}
                  />
                </View>
              </View>
              <AppText
                variant="captionBold"
                tone={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {user.displayName.split(' ')[0]}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
  person: {
    width: sizes.control + spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    width: sizes.markerBadge + 2,
    height: sizes.markerBadge + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceSecondary,
  },
  selectedBadge: { backgroundColor: colors.text },
}));
