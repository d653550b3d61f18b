import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { formatLocalTime } from '../../../components/meetup/meetupTime';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatClockTime, formatDuration } from '../../../i18n/format';
import { useNative } from '../../../native/NativeCapabilities';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { convertPickerDate } from '../../../utils/placeTime';

const DURATIONS_MIN = [30, 60, 90, 120, 180, 240, 480];

type Props = {
  localStartsAt: string;
  localNow: string;
  durationMin: number;
  cityName?: string;
  onChange(change: { localStartsAt: string } | { durationMin: number }): void;
};

export function ScheduleFields({
  localStartsAt,
  localNow,
  durationMin,
  cityName,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = useNative();
  const [openPicker, setOpenPicker] = useState<'start' | 'duration' | null>(
    null,
  );
  const closePicker = () => setOpenPicker(null);
  const localEndsAt = convertPickerDate(
    addMinutes(parseISO(localStartsAt), durationMin),
  );

  return (
    <View style={styles.row}>
      <Tile
        icon="calendar-outline"
        name={t('meetups.starts')}
        value={formatLocalTime(localStartsAt, localNow)}
        detail={
          cityName
            ? t('meetups.cityTime', { city: cityName })
            : t('meetups.placeTime')
        }
        onPress={() => {
          Keyboard.dismiss();
          setOpenPicker('start');
        }}
      />
      <Tile
        icon="time-outline"
        name={t('meetups.duration')}
        value={formatDuration(durationMin)}
        detail={t('meetups.until', { time: formatClockTime(localEndsAt) })}
        onPress={() => setOpenPicker('duration')}
      />
      <DatePicker
        isVisible={openPicker === 'start'}
        value={parseISO(localStartsAt)}
        minimumDate={parseISO(localNow)}
        onConfirm={date => {
          closePicker();
          onChange({ localStartsAt: convertPickerDate(date) });
        }}
        onCancel={closePicker}
      />
      <Sheet
        isOpen={openPicker === 'duration'}
        onClose={closePicker}
        title={t('meetups.duration')}
      >
        <View
          role="radiogroup"
          aria-label={t('meetups.duration')}
          style={styles.row}
        >
          {DURATIONS_MIN.map(option => (
            <Chip
              key={option}
              role="radio"
              label={formatDuration(option)}
              isSelected={option === durationMin}
              onPress={() => {
                closePicker();
                onChange({ durationMin: option });
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

type TileProps = {
  icon: IconName;
  name: string;
  value: string;
  detail: string;
  onPress(): void;
};

function Tile({ icon, name, value, detail, onPress }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={[value, name, detail].join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={22} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{value}</AppText>
        <AppText variant="small" tone="textSecondary">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.thumbnail,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSecondary,
  },
  text: { flexShrink: 1 },
}));
