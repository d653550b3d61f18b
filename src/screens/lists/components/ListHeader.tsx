import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListDetail } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Photo } from '../../../components/common/Photo';
import { Touchable } from '../../../components/common/Touchable';
import { describeList } from '../../../components/list/describeList';
import { MeetupRows } from '../../../components/meetup/MeetupRows';
import { AvatarStack } from '../../../components/user/Avatar';
import { useListMeetups } from '../../../hooks/queries/meetups';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { useShareLink } from '../../../hooks/useShareLink';
import { radii, sizes, spacing } from '../../../styles/tokens';

export function ListHeader({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMap } = useMapNavigation();
  const meetups = useListMeetups(list.id);
  const { shareLink, isPending } = useShareLink();
  const isOwner = useAccount().id === list.ownerId;
  const params = { listId: list.id };
  const openMembers = () => navigation.navigate('ListMembers', params);

  return (
    <View>
      <Cover photoKeys={list.coverPhotoKeys} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {list.name}
      </AppText>
      <View style={styles.people}>
        <Touchable
          label={describeList(list)}
          onPress={openMembers}
          style={styles.members}
        >
          <AvatarStack users={list.members} />
          <AppText variant="small" tone="textSecondary" style={styles.counts}>
            {describeList(list)}
          </AppText>
        </Touchable>
        {isOwner && (
          <IconButton
            variant="secondary"
            icon="person-add-outline"
            label={t('lists.invite')}
            onPress={openMembers}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          requiresNetwork
          icon="add"
          label={t('lists.addPlace')}
          onPress={() => navigation.navigate('AddListPlace', params)}
        />
        {isOwner && (
          <Button
            isCompact
            requiresNetwork
            variant="secondary"
            icon="link-outline"
            label={t('links.inviteByLink')}
            isLoading={isPending}
            onPress={() =>
              shareLink({
                targetType: 'list',
                targetId: list.id,
                title: list.name,
              })
            }
          />
        )}
        {list.placeCount > 0 && (
          <Button
            isCompact
            variant="secondary"
            icon="map-outline"
            label={t('lists.map')}
            onPress={() => showMap({ type: 'list', listId: list.id })}
          />
        )}
      </View>
      <MeetupRows hasPlaceTitles query={meetups} style={styles.meetups} />
    </View>
  );
}

function Cover({ photoKeys: [mainKey, ...sideKeys] }: { photoKeys: string[] }) {
  if (!mainKey) {
    return null;
  }
  return (
    <View style={styles.cover}>
      <Photo photoKey={mainKey} size="medium" style={styles.mainPhoto} />
      {sideKeys.length > 0 && (
        <View style={styles.side}>
          {sideKeys.map(key => (
            <Photo
              key={key}
              photoKey={key}
              size="medium"
              style={styles.sidePhoto}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 2.1,
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.md,
  },
  mainPhoto: { flex: 2, borderRadius: radii.card },
  side: { flex: 1, gap: spacing.xs },
  sidePhoto: { flex: 1, borderRadius: radii.control },
  people: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  members: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  meetups: { marginVertical: spacing.xs },
  counts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
