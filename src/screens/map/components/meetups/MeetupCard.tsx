import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeetupDetail, MeetupLocation } from '../../../../api/generated';
import { AppText } from '../../../../components/common/AppText';
import { PlaceImage } from '../../../../components/place/PlaceImage';
import { Touchable } from '../../../../components/common/Touchable';
import { AttendButton } from '../../../../components/meetup/AttendButton';
import { useMeetupTime } from '../../../../components/meetup/meetupTime';
import { AvatarStack } from '../../../../components/user/Avatar';
import { useDistanceLabel } from '../../../../hooks/useLocation';
import { createThemedStyles } from '../../../../styles/theme';
import { radii, spacing } from '../../../../styles/tokens';
import { joinDetails } from '../../../../utils/text';

const PHOTO_SIZE = 80;
/** With less room than this, the button moves to a line of its own. */
const MIN_ATTENDEES_WIDTH = 72;
/** Drawn for a place whose owner is in a block with the viewer. */
const BLOCKED_PLACE = { photoKey: null, category: 'other' } as const;

type Props = { meetup: MeetupDetail; location: MeetupLocation };

export function MeetupCard({ meetup, location }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const distance = useDistanceLabel(location);
  const { startLabel, statusLabel } = useMeetupTime(meetup);
  const details = joinDetails(
    statusLabel ?? startLabel,
    distance ?? meetup.place?.cityName,
    meetup.audience !== 'public' && t(`meetups.audiences.${meetup.audience}`),
  );
  const going = t('meetups.going', { count: meetup.attendeeCount });

  // The press area lies behind the content, so that the button is not nested in it.
  return (
    <View style={styles.card}>
      <Touchable
        label={[meetup.title, details, going].join(', ')}
        onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
        style={styles.pressArea}
      >
        <PlaceImage
          place={meetup.place ?? BLOCKED_PLACE}
          size="medium"
          style={styles.photo}
        />
      </Touchable>
      <View style={styles.content}>
        <View aria-hidden style={styles.passive}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {meetup.title}
          </AppText>
          <AppText variant="small" tone="textSecondary">
            {details}
          </AppText>
        </View>
        <View style={styles.footer}>
          <View aria-hidden style={[styles.attendees, styles.passive]}>
            <AvatarStack users={meetup.attendeePreview} size={22} />
            <AppText variant="captionBold" tone="textSecondary">
              {going}
            </AppText>
          </View>
          <AttendButton isCompact meetup={meetup} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: PHOTO_SIZE + 2 * spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pressArea: { ...StyleSheet.absoluteFill, padding: spacing.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.control },
  content: {
    pointerEvents: 'box-none',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: PHOTO_SIZE + 2 * spacing.md,
  },
  passive: { pointerEvents: 'none' },
  footer: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  attendees: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_ATTENDEES_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
