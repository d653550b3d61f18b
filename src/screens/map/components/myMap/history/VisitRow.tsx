import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../../components/common/AppText';
import { formatDate, formatWeekday } from '../../../../../i18n/format';
import { createThemedStyles } from '../../../../../styles/theme';
import { radii, sizes, spacing } from '../../../../../styles/tokens';
import { joinDetails } from '../../../../../utils/text';
import { PrivateNotePill } from '../PrivateNotePill';
import type { HistoryRow } from './historyRows';
import { VisitTile } from './VisitTile';

const NOTE_LINE_COUNT = 2;

type Props = { row: HistoryRow };

export function VisitRow({
  row: { localDate, visits, isFirstOfDay, heading, notedVisits },
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrentDay = isToday(new Date(`${localDate}T12:00:00`));

  return (
    <View style={styles.row}>
      <View aria-hidden collapsable={false} style={styles.timeline}>
        {isFirstOfDay && (
          <View style={[styles.day, isCurrentDay && styles.currentDay]}>
            <AppText
              variant="captionBold"
              tone={isCurrentDay ? 'textInverse' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(localDate)}
            </AppText>
            <AppText
              variant="subhead"
              tone={isCurrentDay ? 'textInverse' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {Number(localDate.slice(8))}
            </AppText>
          </View>
        )}
        <View style={styles.line} />
      </View>
      <View style={styles.content}>
        {heading && (
          <View style={styles.heading}>
            <AppText role="heading" variant="subhead">
              {heading.cityName || t('myMap.unknownCity')}
            </AppText>
            <AppText variant="small" tone="textSecondary">
              {joinDetails(
                isCurrentDay
                  ? t('myMap.history.today')
                  : formatDate(localDate, { isMonthShort: true }),
                t('common.placeCount', { count: heading.placeCount }),
              )}
            </AppText>
          </View>
        )}
        <View style={styles.tiles}>
          {visits.map(visit => (
            <VisitTile key={visit.id} visit={visit} rowLength={visits.length} />
          ))}
        </View>
        {notedVisits.map(({ id, place }) => (
          <View key={id} style={styles.note}>
            <PrivateNotePill
              lineCount={NOTE_LINE_COUNT}
              text={joinDetails(
                visits.length > 1 && place?.title,
                place?.privateNote,
              )}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  timeline: { width: sizes.touchTarget, alignItems: 'center' },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginVertical: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSecondary,
  },
  currentDay: { backgroundColor: colors.text },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, gap: 6, paddingVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  tiles: { flexDirection: 'row', gap: 6 },
  note: { flexDirection: 'row' },
}));
