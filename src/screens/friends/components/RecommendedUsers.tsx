import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { SimilarUser, SuggestedUser } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { Avatar } from '../../../components/user/Avatar';
import { FollowButton } from '../../../components/user/FollowButton';
import { PreviewPhotos } from '../../../components/user/PreviewPhotos';
import {
  useSimilarUsers,
  useSuggestedUsers,
} from '../../../hooks/queries/userSearch';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useLocationStore } from '../../../stores/location';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const CARD_SIZE = { width: 216, height: 210 };
const PHOTO_HEIGHT = 96;

/** Shows similar users, or suggested contributors if the viewer has no similar users. */
export function RecommendedUsers() {
  const { t } = useTranslation();
  const styles = useStyles();
  // Read once, so that position updates do not reorder the cards.
  const [position] = useState(() => useLocationStore.getState().fix);
  const similar = useSimilarUsers();
  const hasNoSimilarUsers = similar.data?.length === 0;
  const suggested = useSuggestedUsers(position, hasNoSimilarUsers);
  const { data: users, isLoading } = hasNoSimilarUsers ? suggested : similar;

  if (!isLoading && !users?.length) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t(
          hasNoSimilarUsers ? 'people.suggestedUsers' : 'people.similarUsers',
        )}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {users?.map(user => <UserCard key={user.id} user={user} />) ?? (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton {...CARD_SIZE} radius={radii.card} />
            <Skeleton {...CARD_SIZE} radius={radii.card} />
          </SkeletonGroup>
        )}
      </ScrollView>
    </View>
  );
}

function UserCard({ user }: { user: SimilarUser | SuggestedUser }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openProfile } = useOpenScreen();
  const detail = joinDetails(
    'commonPlaceCount' in user
      ? t('people.commonPlaces', { count: user.commonPlaceCount })
      : t('common.placeCount', { count: user.placeCount }),
    user.cityName,
  );

  return (
    <View style={styles.card}>
      <Touchable
        label={t('people.openProfile', { username: user.username, detail })}
        onPress={() => openProfile(user.id)}
        style={styles.preview}
      >
        <PreviewPhotos photoKeys={user.placePhotoKeys} height={PHOTO_HEIGHT} />
        <View style={styles.identity}>
          <Avatar user={user} size={sizes.chip} />
          <View style={styles.text}>
            <AppText variant="bodyBold" numberOfLines={1}>
              @{user.username}
            </AppText>
            <AppText variant="small" tone="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      </Touchable>
      <FollowButton isCompact user={user} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  carousel: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  skeleton: { flexDirection: 'row', paddingVertical: 0 },
  card: {
    width: CARD_SIZE.width,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  preview: { gap: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));
