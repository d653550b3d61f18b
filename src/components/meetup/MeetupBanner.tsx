import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetupDetail } from '../../api/generated';
import { useMeetup } from '../../hooks/queries/meetups';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { LeaveMeetupSheet } from './LeaveMeetupSheet';
import { useMeetupTime } from './meetupTime';

/** The meetup's time and place, for the top of its chat. */
export function MeetupBanner({ meetupId }: { meetupId: string }) {
  const { data: meetup } = useMeetup(meetupId);
  return meetup ? <LoadedBanner meetup={meetup} /> : null;
}

/** For an attendee who is in a block with the host, or whose meetup a moderator hid. */
export function UnavailableMeetupBanner({ meetupId }: { meetupId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <Banner
        icon="calendar-outline"
        title={t('meetups.unavailable')}
        style={styles.margins}
      >
        <TextButton
          requiresNetwork
          label={t('meetups.leaveShort')}
          aria-label={t('meetups.leave')}
          onPress={() => setIsLeaving(true)}
        />
      </Banner>
      <LeaveMeetupSheet
        meetupId={meetupId}
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </>
  );
}

function LoadedBanner({ meetup }: { meetup: MeetupDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isActive, startLabel, statusLabel } = useMeetupTime(meetup);
  const summary = joinDetails(
    statusLabel ?? startLabel,
    isActive ? meetup.location?.title : t('meetups.closedChatHint'),
  );

  return (
    <Touchable
      label={`${t('meetups.details')}, ${summary}`}
      onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
      style={[styles.banner, styles.margins]}
    >
      <Icon name="calendar-outline" size={18} tone="violet" />
      <AppText variant="smallBold" numberOfLines={2} style={styles.summary}>
        {summary}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.violetTint,
  },
  margins: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  summary: { flex: 1 },
}));
