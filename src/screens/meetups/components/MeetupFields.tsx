import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '../../../api/errors';
import { useAccount } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { TextButton } from '../../../components/common/TextButton';
import { TextField } from '../../../components/common/TextField';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { MAX_MEETUP_TITLE_LENGTH } from '../../../config/limits';
import { START_ERROR_CODES } from '../../../hooks/queries/meetups';
import { isBlankText } from '../../../utils/text';
import type { MeetupDraft, MeetupVenue } from '../meetupDraft';
import { AudiencePicker } from './AudiencePicker';
import { ScheduleFields } from './ScheduleFields';

type Props = {
  venue: MeetupVenue;
  draft: MeetupDraft;
  isSubmitted: boolean;
  error: unknown;
  onChange(change: Partial<MeetupDraft>): void;
};

export function MeetupFields(props: Props) {
  const { venue, draft, error, onChange } = props;
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const { place } = venue;
  const isTitleMissing = props.isSubmitted && isBlankText(draft.title);

  return (
    <>
      {place ? (
        <PlaceRow
          place={place}
          subtitle={venue.subtitle}
          trailing={
            venue.onChange && (
              <TextButton
                label={t('meetups.changePlace')}
                onPress={venue.onChange}
              />
            )
          }
        />
      ) : (
        <ListRow
          icon="location-outline"
          title={venue.fallbackTitle ?? t('meetups.placeGone')}
        />
      )}
      <TextField
        label={t('meetups.titleField')}
        value={draft.title}
        maxLength={MAX_MEETUP_TITLE_LENGTH}
        error={isTitleMissing && t('meetups.titleMissing')}
        returnKeyType="done"
        onChangeText={title => onChange({ title })}
      />
      <ScheduleFields
        localStartsAt={draft.localStartsAt ?? venue.defaultLocalStartsAt}
        localNow={venue.localNow}
        durationMin={draft.durationMin}
        cityName={place?.cityName}
        onChange={onChange}
      />
      {START_ERROR_CODES.includes(getErrorCode(error)) && (
        <AppText role="alert" variant="small" tone="danger">
          {getErrorMessage(error)}
        </AppText>
      )}
      <AudiencePicker
        value={draft.audience}
        onChange={audience => onChange({ audience })}
      />
      {draft.audience === 'public' && place && place.owner.id !== accountId && (
        <AppText variant="small" tone="textSecondary">
          {t('meetups.ownerHint', { name: place.owner.displayName })}
        </AppText>
      )}
    </>
  );
}
