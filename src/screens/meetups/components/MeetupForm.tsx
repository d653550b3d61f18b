import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { FormLayout } from '../../../components/layout/FormScreen';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { MAX_MEETUP_TITLE_LENGTH } from '../../../config/limits';
import { isValidText } from '../../../utils/text';
import type { MeetupDraft, MeetupVenue } from '../meetupDraft';
import { MeetupFields } from './MeetupFields';

type Props = {
  screenTitle: string;
  submitLabel: string;
  initialDraft: MeetupDraft;
  venue?: MeetupVenue;
  /** A screen to show instead of the form, whose draft is kept. Required without `venue`. */
  step?: ReactNode;
  /** Whether `children` hold changes. */
  hasOtherChanges?: boolean;
  mutation: {
    isPending: boolean;
    isSuccess: boolean;
    error: unknown;
    reset(): void;
  };
  onSubmit(draft: MeetupDraft & { isEndConfirmed?: boolean }): void;
  onSaved?(): void;
  /** Shown below the audience. */
  children?: ReactNode;
};

/** The form of both a new and an existing meetup. */
export function MeetupForm({ venue, mutation, onSubmit, ...props }: Props) {
  const { t } = useTranslation();
  const [initialDraft] = useState(props.initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function changeDraft(change: Partial<MeetupDraft>) {
    if (mutation.error) {
      mutation.reset();
    }
    setDraft({ ...draft, ...change });
  }

  function submitDraft() {
    setIsSubmitted(true);
    if (isValidText(draft.title, MAX_MEETUP_TITLE_LENGTH)) {
      onSubmit(draft);
    }
  }

  return (
    <>
      {props.step || !venue ? (
        props.step
      ) : (
        <FormLayout
          title={props.screenTitle}
          submitLabel={props.submitLabel}
          mutation={mutation}
          onSubmit={submitDraft}
        >
          <MeetupFields
            venue={venue}
            draft={draft}
            isSubmitted={isSubmitted}
            error={mutation.error}
            onChange={changeDraft}
          />
          {props.children}
        </FormLayout>
      )}
      <ConfirmSheet
        isOpen={getErrorCode(mutation.error) === 'meetup_end_past'}
        onClose={mutation.reset}
        title={t('meetups.endNowTitle')}
        message={t('meetups.endNowMessage')}
        cancelLabel={t('meetups.keepEditing')}
        confirm={{
          label: t('meetups.endNow'),
          requiresNetwork: true,
          onPress: () => onSubmit({ ...draft, isEndConfirmed: true }),
        }}
      />
      <DiscardGuard
        hasChanges={draft !== initialDraft || !!props.hasOtherChanges}
        isSaving={mutation.isPending}
        isSaved={mutation.isSuccess}
        onSaved={props.onSaved}
      />
    </>
  );
}
