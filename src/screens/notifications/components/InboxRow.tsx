import { View } from 'react-native';

import type { InboxEntry } from '../../../api/generated';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { TYPE_APPEARANCE } from '../../../components/notifications/typeAppearance';
import { Avatar } from '../../../components/user/Avatar';
import { formatAge } from '../../../i18n/format';
import { formatNotification } from '../../../notifications/content';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

type Props = {
  entry: InboxEntry;
  eventCount: number;
  nowMs: number;
  onPress(): void;
};

export function InboxRow({ entry, eventCount, nowMs, onPress }: Props) {
  const { title, body } = formatNotification(entry, eventCount);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatAge(entry.createdAt, nowMs), body)}
      leading={<EntryPicture entry={entry} />}
      onPress={onPress}
    />
  );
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
