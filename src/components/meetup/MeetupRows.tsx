import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { MeetupDetail } from '../../api/generated';
import { useAllPages, type PagedQuery } from '../../hooks/useResource';
import { createThemedStyles } from '../../styles/theme';
import { fixedColors, radii, sizes, spacing } from '../../styles/tokens';
import { getLocalTime } from '../../utils/placeTime';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { useMeetupTime } from './meetupTime';

const COLLAPSED_ROW_COUNT = 2;
const MAX_ROW_COUNT = 60;

type Props = {
  query: PagedQuery<MeetupDetail>;
  /** Names each meetup's place, which Place Detail does not need. */
  hasPlaceTitles?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The upcoming meetups of a place or a list. Renders nothing while there are none. */
export function MeetupRows({ query, hasPlaceTitles, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = isExpanded ? MAX_ROW_COUNT : COLLAPSED_ROW_COUNT;
  useAllPages(query, rowCount);
  const meetups = query.data ?? [];
  if (meetups.length === 0) {
    return null;
  }
  return (
    <View style={[styles.card, style]}>
      {meetups.slice(0, rowCount).map(meetup => (
        <MeetupRow
          key={meetup.id}
          meetup={meetup}
          hasPlaceTitle={hasPlaceTitles}
        />
      ))}
      {!isExpanded && meetups.length > rowCount && (
        <TextButton
          tone="violet"
          label={t('meetups.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

type RowProps = { meetup: MeetupDetail; hasPlaceTitle?: boolean };

function MeetupRow({ meetup, hasPlaceTitle }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { startLabel, statusLabel } = useMeetupTime(meetup);
  const date = parseISO(getLocalTime(meetup.startsAt));
  return (
    <ListRow
      hasChevron
      title={t('meetups.listTitle', { title: meetup.title })}
      subtitle={joinDetails(
        statusLabel ?? startLabel,
        hasPlaceTitle && meetup.location?.title,
        t('meetups.going', { count: meetup.attendeeCount }),
        meetup.invitationStatus === 'pending' && t('meetups.youAreInvited'),
      )}
      leading={
        <View aria-hidden style={styles.date}>
          <AppText
            variant="captionBold"
            color={fixedColors.white}
            allowFontScaling={false}
          >
            {format(date, 'EEE')}
          </AppText>
          <AppText
            variant="subhead"
            color={fixedColors.white}
            allowFontScaling={false}
          >
            {format(date, 'd')}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.violetTint,
  },
  date: {
    width: sizes.touchTarget,
    height: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: fixedColors.meetup,
  },
}));
