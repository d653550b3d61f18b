import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '../../../api/errors';
import type { PlaceSummary } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { MAX_MEETUP_TITLE_LENGTH } from '../../../config/limits';
import { START_ERROR_CODES } from '../../../hooks/queries/meetups';
import { isBlankText, isValidText } from '../../../utils/text';
import type { MeetupDraft } from '../meetupDraft';
import { AudiencePicker } from './AudiencePicker';
import { ScheduleFields } from './ScheduleFields';

type Props = {
  screenTitle: string;
  submitLabel: string;
  placeRow: ReactNode;
  /** Null if its owner is in a block with the host. */
  place: PlaceSummary | null;
  draft: MeetupDraft;
  localStartsAt: string;
  localNow: string;
  mutation: { isPending: boolean; error: unknown; reset(): void };
  onChange(draft: MeetupDraft): void;
  onSubmit(): void;
  /** Shown below the audience. */
  children?: ReactNode;
};

export function MeetupForm(props: Props) {
  const { place, draft, mutation, onChange } = props;
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTitleMissing = isSubmitted && isBlankText(draft.title);

  function submitDraft() {
    setIsSubmitted(true);
    if (isValidText(draft.title, MAX_MEETUP_TITLE_LENGTH)) {
      props.onSubmit();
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
        {props.placeRow}
        <TextField
          label={t('meetups.titleField')}
          value={draft.title}
          maxLength={MAX_MEETUP_TITLE_LENGTH}
          error={isTitleMissing && t('meetups.titleMissing')}
          returnKeyType="done"
          onChangeText={title => onChange({ ...draft, title })}
        />
        <ScheduleFields
          localStartsAt={props.localStartsAt}
          localNow={props.localNow}
          durationMin={draft.durationMin}
          cityName={place?.cityName}
          onChange={change => {
            mutation.reset();
            onChange({ ...draft, ...change });
          }}
        />
        {START_ERROR_CODES.includes(getErrorCode(mutation.error)) && (
          <AppText role="alert" variant="small" tone="danger">
            {getErrorMessage(mutation.error)}
          </AppText>
        )}
        <AudiencePicker
          value={draft.audience}
          onChange={audience => onChange({ ...draft, audience })}
        />
        {draft.audience === 'public' &&
          place &&
          place.owner.id !== accountId && (
            <AppText variant="small" tone="textSecondary">
              {t('meetups.ownerHint', { name: place.owner.displayName })}
            </AppText>
          )}
        {props.children}
      </ScrollBody>
    </Screen>
  );
}
