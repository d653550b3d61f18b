import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  MeetupDetail,
  MeetupLocation,
  PlaceSummary,
} from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { ListRow } from '../../../components/common/ListRow';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { AUDIENCE_ICONS } from '../../../components/meetup/audiences';
import {
  getDurationMin,
  useMeetupTime,
} from '../../../components/meetup/meetupTime';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatDuration } from '../../../i18n/format';
import { radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import type { ViewerRole } from '../viewerRole';

type Props = { meetup: MeetupDetail; role: ViewerRole };

export function MeetupHeader({ meetup, role }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isActive, startLabel, statusLabel } = useMeetupTime(meetup);
  const {
    id: meetupId,
    place,
    location,
    audience,
    attendeeCount: count,
  } = meetup;
  const inviteAction = {
    label: t('meetups.invite'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('InviteToMeetup', { meetupId }),
  };

  return (
    <View style={styles.header}>
      {place && <PlaceImage place={place} size="large" style={styles.photo} />}
      <View>
        {statusLabel && (
          <AppText variant="smallBold" tone={isActive ? 'success' : 'danger'}>
            {statusLabel}
          </AppText>
        )}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {meetup.title}
        </AppText>
      </View>
      <MeetupNotice meetup={meetup} role={role} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={startLabel}
          subtitle={formatDuration(getDurationMin(meetup))}
        />
        {location ? (
          <LocationRow location={location} place={place} />
        ) : (
          <ListRow
            icon="location-outline"
            tone="textSecondary"
            title={t('meetups.placeGone')}
          />
        )}
        <ListRow
          icon={AUDIENCE_ICONS[audience]}
          title={t(`meetups.audiences.${audience}`)}
          subtitle={t(`meetups.audienceDetails.${audience}`)}
        />
      </RowGroup>
      <View>
        <SectionHeader
          title={t(isActive ? 'meetups.going' : 'meetups.joined', { count })}
          action={
            role === 'host' && isActive && !meetup.hiddenReason
              ? inviteAction
              : undefined
          }
        />
        {meetup.isJoinable && audience !== 'invited' && count > 1 && (
          <AppText variant="small" tone="textSecondary" style={styles.hint}>
            {t('meetups.attendeesHidden')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function MeetupNotice({ meetup, role }: Props) {
  const { t } = useTranslation();
  const { hiddenReason, isJoinable, invitationStatus, host } = meetup;
  if (hiddenReason) {
    return (
      <Banner
        icon="eye-off-outline"
        title={t('meetups.hiddenTitle')}
        message={hiddenReason}
      />
    );
  }
  if (role === 'excludedOwner') {
    return (
      <Banner
        icon="location-outline"
        title={t('meetups.atYourPlace')}
        message={t('meetups.atYourPlaceHint')}
      />
    );
  }
  if (!isJoinable || !invitationStatus || !host) {
    return null;
  }
  return invitationStatus === 'pending' ? (
    <Banner
      icon="mail-outline"
      title={t('meetups.invitedBy', { name: host.displayName })}
    />
  ) : (
    <Banner
      icon="mail-open-outline"
      title={t('meetups.declinedTitle')}
      message={t('meetups.declinedHint')}
    />
  );
}

type LocationProps = { location: MeetupLocation; place: PlaceSummary | null };

/** Without `place`, whose owner is in a block with the viewer, it opens the map. */
function LocationRow({ location, place }: LocationProps) {
  const { openPlace } = useOpenScreen();
  const { showPosition } = useMapNavigation();
  const distance = useDistanceLabel(location);
  return (
    <ListRow
      hasChevron
      icon="location-outline"
      title={location.title}
      subtitle={joinDetails(place?.cityName, distance)}
      onPress={() => (place ? openPlace(place.id) : showPosition(location))}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  photo: { aspectRatio: 1.8, borderRadius: radii.sheet },
  hint: { marginBottom: spacing.sm },
});
