import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeetupDetail, PlaceSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import {
  getDurationMin,
  useMeetupTime,
} from '../../../components/meetup/meetupTime';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatDuration } from '../../../i18n/format';
import { radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

export function MeetupHeader({ meetup }: { meetup: MeetupDetail }) {
  const { t } = useTranslation();
  const { isActive, startLabel, statusLabel } = useMeetupTime(meetup);
  const { place, attendeeCount: count } = meetup;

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
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={startLabel}
          subtitle={formatDuration(getDurationMin(meetup))}
        />
        {place ? (
          <LocationRow place={place} />
        ) : (
          <ListRow
            icon="location-outline"
            tone="textSecondary"
            title={t('meetups.placeGone')}
          />
        )}
      </RowGroup>
      <View>
        <SectionHeader
          title={t(isActive ? 'meetups.going' : 'meetups.joined', { count })}
        />
        {isActive && !meetup.chatId && count > 1 && (
          <AppText variant="small" tone="textSecondary" style={styles.hint}>
            {t('meetups.attendeesHidden')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function LocationRow({ place }: { place: PlaceSummary }) {
  const { openPlace } = useOpenScreen();
  const distance = useDistanceLabel(place);
  return (
    <ListRow
      hasChevron
      icon="location-outline"
      title={place.title}
      subtitle={joinDetails(place.cityName, distance)}
      onPress={() => openPlace(place.id)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  photo: { aspectRatio: 1.8, borderRadius: radii.sheet },
  hint: { marginBottom: spacing.sm },
});
