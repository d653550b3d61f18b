import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  LinkPlace,
  LinkPreview,
  LinkSchedule,
} from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import {
  formatMeetupStart,
  MEETUP_CLOCK_INTERVAL_MS,
} from '../../../components/meetup/meetupTime';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { useNow } from '../../../hooks/useNow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatClockTime, formatDuration } from '../../../i18n/format';
import { useTheme } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

/** The server bounds `places`, so the rows need no virtualization. */
export function LinkDetails({ preview }: { preview: LinkPreview }) {
  const { t } = useTranslation();
  const { schedule, places, placeCount } = preview;

  return (
    <View>
      {schedule && <ScheduleRow schedule={schedule} />}
      {places.map((place, index) => (
        <Fragment key={place.id}>
          {!!place.dayNumber &&
            place.dayNumber !== places[index - 1]?.dayNumber && (
              <SectionHeader
                title={t('links.day', { number: place.dayNumber })}
              />
            )}
          <LinkPlaceRow place={place} />
        </Fragment>
      ))}
      {placeCount > places.length && (
        <AppText variant="small" tone="textSecondary" style={styles.more}>
          {t('links.moreCount', { count: placeCount - places.length })}
        </AppText>
      )}
    </View>
  );
}

function ScheduleRow({ schedule }: { schedule: LinkSchedule }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNow(MEETUP_CLOCK_INTERVAL_MS);
  return (
    <ListRow
      title={formatMeetupStart(schedule.startsAt, nowMs)}
      subtitle={t('links.until', { time: formatClockTime(schedule.endsAt) })}
      leading={
        <View style={[styles.tile, { backgroundColor: colors.violetTint }]}>
          <Icon name="calendar" tone="violet" />
        </View>
      }
    />
  );
}

function LinkPlaceRow({ place }: { place: LinkPlace }) {
  const { t } = useTranslation();
  const { openPlace } = useOpenScreen();
  return (
    <ListRow
      hasChevron
      title={place.title}
      subtitle={joinDetails(
        t(`categories.${place.category}`),
        place.stayMin
          ? t('links.stay', { duration: formatDuration(place.stayMin) })
          : place.cityName,
      )}
      leading={<PlaceImage place={place} size="small" style={styles.tile} />}
      onPress={() => openPlace(place.id)}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  more: { paddingTop: spacing.sm },
});
