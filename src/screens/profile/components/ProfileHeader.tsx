import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OwnProfileDetails, Profile } from '../../../api/generated';
import { Badges } from '../../../components/area/Badges';
import { OwnedAreasButton } from '../../../components/area/OwnedAreasButton';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Avatar } from '../../../components/user/Avatar';
import { FollowButton } from '../../../components/user/FollowButton';
import { useOpenDirectChat } from '../../../hooks/queries/chats';
import { spacing } from '../../../styles/tokens';
import { HiddenPhotoBanner } from './HiddenPhotoBanner';
import { AVATAR_SIZE } from './ProfileSkeleton';
import { ProfileStats } from './ProfileStats';

const MAX_LARGE_NAME_LENGTH = 22;
/** At a font scale of 1. With less room than this, the text moves below the photo. */
const MIN_TEXT_WIDTH = 170;

type Props = { profile: Profile };

export function ProfileHeader({ profile }: Props) {
  const { fontScale } = useWindowDimensions();
  const isNameLong = profile.displayName.length > MAX_LARGE_NAME_LENGTH;
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <View>
          <Avatar user={profile} size={AVATAR_SIZE} />
          <View style={styles.corner}>
            <OwnedAreasButton user={profile} />
          </View>
        </View>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText
            variant={isNameLong ? 'subhead' : 'title'}
            maxFontSizeMultiplier={1.5}
          >
            {profile.displayName}
          </AppText>
          <ProfileStats profile={profile} />
        </View>
      </View>
      {profile.ownDetails ? (
        <OwnActions details={profile.ownDetails} />
      ) : (
        <VisitorActions profile={profile} />
      )}
      <Badges user={profile} />
    </View>
  );
}

function OwnActions({ details }: { details: OwnProfileDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.actions}>
        <Button
          icon="people-outline"
          label={t('people.friends')}
          onPress={() => navigation.navigate('Friends')}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('people.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.action}
        />
      </View>
      <HiddenPhotoBanner reason={details.photoHiddenReason} />
      {details.recentViewerCount > 0 && (
        <Banner
          icon="eye-outline"
          title={t('people.viewerCount', { count: details.recentViewerCount })}
          message={t('people.viewerMessage')}
        />
      )}
    </>
  );
}

function VisitorActions({ profile }: Props) {
  const { t } = useTranslation();
  const chat = useOpenDirectChat();
  return (
    <View style={styles.actions}>
      <FollowButton user={profile} style={styles.action} />
      <Button
        requiresNetwork
        variant="secondary"
        label={t('people.message')}
        isLoading={chat.isPending}
        onPress={() => chat.mutate(profile.id)}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
  corner: { position: 'absolute', right: -spacing.sm, bottom: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
