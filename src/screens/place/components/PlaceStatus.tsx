import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { Sheet } from '../../../components/sheets/Sheet';
import { AvatarStack } from '../../../components/user/Avatar';
import { UserRow } from '../../../components/user/UserRow';
import { useActiveCheckins } from '../../../hooks/queries/checkins';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatClockTime, formatDate } from '../../../i18n/format';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing, type ColorName } from '../../../styles/tokens';

type Props = { place: PlaceDetail };

/** Friends' active check-ins, today's sunset and the date of the last check-in. */
export function PlaceStatus({ place }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openProfile } = useOpenScreen();
  const [isListOpen, setIsListOpen] = useState(false);
  const { data: checkins = [] } = useActiveCheckins(place.id);
  // Cached `checkins` may have expired, so they are hidden offline.
  const friends = useIsOnline() ? checkins.map(({ user }) => user) : [];
  const friendsLabel = t('place.friendsHere', {
    count: friends.length,
    name: friends[0]?.displayName ?? '',
  });

  if (friends.length === 0 && !place.sunsetAt && !place.lastCheckinDate) {
    return null;
  }
  return (
    <View style={styles.card}>
      {friends.length > 0 && (
        <Touchable
          label={friendsLabel}
          onPress={() => setIsListOpen(true)}
          style={[styles.item, styles.friends]}
        >
          <AvatarStack users={friends} />
          <AppText variant="smallBold" style={styles.text}>
            {friendsLabel}
          </AppText>
        </Touchable>
      )}
      {place.sunsetAt && (
        <StatusItem
          icon="sunny-outline"
          tone="accent"
          text={t('place.sunset', { time: formatClockTime(place.sunsetAt) })}
        />
      )}
      {place.lastCheckinDate && (
        <StatusItem
          icon="checkmark-circle-outline"
          tone="textSecondary"
          text={t('place.lastConfirmed', {
            date: formatDate(place.lastCheckinDate),
          })}
        />
      )}
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('place.hereNow')}
        message={t('place.hereNowMessage')}
      >
        {friends.map(user => (
          <UserRow
            key={user.id}
            user={user}
            onPress={() => {
              setIsListOpen(false);
              openProfile(user.id);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

type StatusItemProps = { icon: IconName; tone: ColorName; text: string };

function StatusItem({ icon, tone, text }: StatusItemProps) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="smallBold" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSecondary,
  },
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
  },
  friends: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
  text: { flexShrink: 1 },
}));
