import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { InboxEntry } from '../../../api/generated';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { TYPE_APPEARANCE } from '../../../components/notifications/typeAppearance';
import { Avatar } from '../../../components/user/Avatar';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatAge } from '../../../i18n/format';
import { formatNotification } from '../../../notifications/content';
import { getTarget, useOpenTarget } from '../../../notifications/targets';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { describeSubject } from '../entryDetails';
import { FollowBackButton, InvitationAnswer } from './EntryActions';

type Props = {
  entry: InboxEntry;
  eventCount: number;
  nowMs: number;
};

export function InboxRow({ entry, eventCount, nowMs }: Props) {
  const styles = useStyles();
  const { title, body } = formatNotification(entry, eventCount);
  const { id, type, actor, meetup } = entry;
  return (
    <View>
      <ListRow
        title={title}
        subtitle={joinDetails(
          formatAge(entry.createdAt, nowMs),
          describeSubject(entry, nowMs) ?? body,
        )}
        leading={<EntryPicture entry={entry} />}
        onPress={useEntryAction(entry)}
      />
      <View key={id} style={styles.actions}>
        {type === 'new_follower' && actor && !entry.isActorFollowed && (
          <FollowBackButton entryId={id} user={actor} />
        )}
        {type === 'meetup_invitation' && meetup?.isOpen && (
          <InvitationAnswer meetup={meetup} />
        )}
      </View>
    </View>
  );
}

/** Undefined for an entry that has nothing to open. */
function useEntryAction(entry: InboxEntry): (() => void) | undefined {
  const navigation = useNavigation();
  const { openPlace, openProfile } = useOpenScreen();
  const openTarget = useOpenTarget();
  const { type, actor, place, meetup, sharedList } = entry;
  if (meetup) {
    return () => navigation.navigate('Meetup', { meetupId: meetup.id });
  }
  if (sharedList) {
    return () => navigation.navigate('List', { listId: sharedList.id });
  }
  switch (type) {
    case 'new_follower':
      return actor ? () => openProfile(actor.id) : undefined;
    case 'content_hidden':
      return place ? () => openPlace(place.id) : undefined;
    case 'meetup_cancelled':
      return undefined;
    default:
      return () => openTarget(getTarget(entry));
  }
}

/** The actor or the place, with the type's icon as a badge; with neither, the icon alone. */
function EntryPicture({ entry }: Pick<Props, 'entry'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone, tint } = TYPE_APPEARANCE[entry.type];
  const background = { backgroundColor: colors[tint] };
  const picture = entry.actor ? (
    <Avatar user={entry.actor} size={sizes.thumbnail} />
  ) : (
    entry.place && (
      <PlaceImage place={entry.place} size="small" style={styles.tile} />
    )
  );

  if (!picture) {
    return (
      <View style={[styles.tile, background]}>
        <Icon name={icon} size={24} tone={tone} />
      </View>
    );
  }
  return (
    <View>
      {picture}
      <View style={[styles.badge, background]}>
        <Icon name={icon} size={13} tone={tone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { paddingLeft: sizes.thumbnail + spacing.md },
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: sizes.markerBadge + spacing.xs,
    height: sizes.markerBadge + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
