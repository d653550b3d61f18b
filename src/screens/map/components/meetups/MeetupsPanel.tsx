import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { PagedList } from '../../../../components/common/PagedList';
import {
  getMeetupStatus,
  MEETUP_CLOCK_INTERVAL_MS,
} from '../../../../components/meetup/meetupTime';
import { Panel } from '../../../../components/sheets/Panel';
import { useNearbyMeetups } from '../../../../hooks/queries/meetups';
import { useMapCenter } from '../../../../hooks/useLocation';
import { useNow } from '../../../../hooks/useNow';
import { spacing } from '../../../../styles/tokens';
import { MeetupCard } from './MeetupCard';

export function MeetupsPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNearbyMeetups(useMapCenter());
  const nowMs = useNow(MEETUP_CLOCK_INTERVAL_MS);
  const meetups = query.data?.filter(
    meetup => getMeetupStatus(meetup, nowMs) !== 'ended',
  );

  return (
    <Panel>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {t('meetups.title')}
          </AppText>
          <AppText
            variant="small"
            tone="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {t('meetups.radius')}
          </AppText>
        </View>
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          icon="add"
          label={t('meetups.host')}
          aria-label={t('meetups.hostMeetup')}
          onPress={() => navigation.navigate('CreateMeetup')}
        />
      </View>
      <PagedList
        query={query}
        items={meetups}
        keyExtractor={meetup => meetup.id}
        renderItem={({ item }) =>
          item.location && <MeetupCard meetup={item} location={item.location} />
        }
        empty={{
          icon: 'calendar',
          title: t('meetups.emptyTitle'),
          message: t('meetups.emptyMessage'),
        }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
