import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../../api/errors';
import type { PlaceSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextField } from '../../../components/common/TextField';
import { FallbackScreen } from '../../../components/layout/FallbackScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { formatLocalTime } from '../../../components/meetup/meetupTime';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { MAX_MEETUP_TITLE_LENGTH } from '../../../config/limits';
import {
  START_ERROR_CODES,
  usePlaceTime,
} from '../../../hooks/queries/meetups';
import { formatDuration } from '../../../i18n/format';
import { useNative } from '../../../native/NativeCapabilities';
import { spacing } from '../../../styles/tokens';
import {
  convertPickerDate,
  getDefaultStart,
  getLocalTime,
  hasPhoneOffset,
} from '../../../utils/placeTime';
import { isValidText } from '../../../utils/text';
import type { MeetupDraft } from '../meetupDraft';

const DURATIONS_MIN = [30, 60, 120, 180, 240, 480];

type Props = {
  screenTitle: string;
  submitLabel: string;
  place: PlaceSummary;
  placeAction?: ReactNode;
  draft: MeetupDraft;
  mutation: { isPending: boolean; error: unknown; reset(): void };
  onChange(draft: MeetupDraft): void;
  onSubmit(localStartsAt: string): void;
};

export function MeetupForm(props: Props) {
  const { place, draft, mutation, onChange } = props;
  const { t } = useTranslation();
  const { DatePicker } = useNative();
  const timeQuery = usePlaceTime(place.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!timeQuery.data) {
    return <FallbackScreen query={timeQuery} title={props.screenTitle} />;
  }
  const { time } = timeQuery.data;
  const localNow = getLocalTime(time);
  const localStartsAt = draft.localStartsAt ?? getDefaultStart(time);
  const isTitleMissing = isSubmitted && draft.title.trim() === '';

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function pickStart(date: Date) {
    setIsPickerVisible(false);
    mutation.reset();
    onChange({ ...draft, localStartsAt: convertPickerDate(date) });
  }

  function submitDraft() {
    setIsSubmitted(true);
    if (isValidText(draft.title, MAX_MEETUP_TITLE_LENGTH)) {
      props.onSubmit(localStartsAt);
    }
  }

  return (
    <Screen
      title={props.screenTitle}
      footer={
        <Button
          requiresNetwork
          label={props.submitLabel}
          isLoading={mutation.isPending}
          onPress={submitDraft}
        />
      }
    >
      <ScrollBody>
        <PlaceRow place={place} trailing={props.placeAction} />
        <View>
          <SectionHeader title={t('meetups.titleField')} />
          <TextField
            placeholder={t('meetups.titleExample')}
            label={t('meetups.titleField')}
            value={draft.title}
            maxLength={MAX_MEETUP_TITLE_LENGTH}
            error={isTitleMissing && t('meetups.titleMissing')}
            returnKeyType="done"
            onChangeText={title => onChange({ ...draft, title })}
          />
        </View>
        <RowGroup>
          <ListRow
            hasChevron
            icon="calendar-outline"
            title={formatLocalTime(localStartsAt, localNow)}
            subtitle={
              hasPhoneOffset(time)
                ? t('meetups.starts')
                : t('meetups.startsInCity', { city: place.cityName })
            }
            onPress={openPicker}
          />
        </RowGroup>
        {START_ERROR_CODES.includes(getErrorCode(mutation.error)) && (
          <AppText role="alert" variant="small" tone="danger">
            {getErrorMessage(mutation.error)}
          </AppText>
        )}
        <View role="radiogroup" aria-label={t('meetups.duration')}>
          <SectionHeader title={t('meetups.duration')} />
          <View style={styles.durations}>
            {DURATIONS_MIN.map(durationMin => (
              <Chip
                key={durationMin}
                role="radio"
                label={formatDuration(durationMin)}
                isSelected={durationMin === draft.durationMin}
                onPress={() => onChange({ ...draft, durationMin })}
              />
            ))}
          </View>
        </View>
        <AppText variant="small" tone="textSecondary">
          {t('meetups.publicHint')}
        </AppText>
      </ScrollBody>
      <DatePicker
        isVisible={isPickerVisible}
        value={parseISO(localStartsAt)}
        minimumDate={parseISO(localNow)}
        onConfirm={pickStart}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
