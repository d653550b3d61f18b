import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../../api/generated';
import { TakeoverHint } from '../../../components/area/TakeoverHint';
import type { Capture } from '../../../components/camera/Viewfinder';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { TextField } from '../../../components/common/TextField';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { CategoryPicker } from '../../../components/place/CategoryPicker';
import {
  MAX_NOTE_LENGTH,
  MAX_PLACE_TITLE_LENGTH,
  MAX_SUBMIT_DELAY_MS,
  SUBMIT_MARGIN_MS,
} from '../../../config/limits';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown } from '../../../i18n/format';
import { countCodePoints, isBlankText, isValidText } from '../../../utils/text';
import type { PlaceDraft } from '../placeDraft';
import { CapturePreview } from './CapturePreview';
import { DuplicatePrompt } from './DuplicatePrompt';

type Props = {
  capture: Capture;
  draft: PlaceDraft;
  isSubmitting: boolean;
  onChange(changes: Partial<PlaceDraft>): void;
  onRetake(): void;
  onSubmit(category: Category): void;
};

export function PlaceForm({
  capture,
  draft,
  isSubmitting,
  onChange,
  onRetake,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const remainingMs =
    capture.capturedAtMs +
    MAX_SUBMIT_DELAY_MS -
    SUBMIT_MARGIN_MS -
    useNow(1_000);
  const isPublic = draft.visibility === 'public';
  const isTitleMissing = isBlankText(draft.title);

  function submitDraft() {
    setIsSubmitted(true);
    const isNoteValid = countCodePoints(draft.note.trim()) <= MAX_NOTE_LENGTH;
    if (
      draft.category &&
      isNoteValid &&
      isValidText(draft.title, MAX_PLACE_TITLE_LENGTH)
    ) {
      onSubmit(draft.category);
    }
  }

  const footer =
    isPublic && remainingMs <= 0 ? (
      <>
        <AppText role="alert" variant="small" tone="danger" isCentered>
          {t('createPlace.expired')}
        </AppText>
        <Button
          icon="camera"
          label={t('createPlace.retakeExpired')}
          onPress={onRetake}
        />
      </>
    ) : (
      <>
        {isSubmitted && !draft.category && (
          <AppText role="alert" variant="small" tone="danger" isCentered>
            {t('createPlace.categoryMissing')}
          </AppText>
        )}
        {isPublic && <TakeoverHint position={capture.fix} />}
        <Button
          label={
            isPublic
              ? t('createPlace.submitPublic', {
                  time: formatCountdown(remainingMs),
                })
              : t('createPlace.submitPrivate')
          }
          isLoading={isSubmitting}
          onPress={submitDraft}
        />
      </>
    );

  return (
    <Screen title={t('createPlace.formTitle')} footer={footer}>
      <ScrollBody>
        <CapturePreview capture={capture} onRetake={onRetake} />
        <DuplicatePrompt position={capture.fix} />
        <TextField
          label={t('createPlace.title')}
          value={draft.title}
          maxLength={MAX_PLACE_TITLE_LENGTH}
          error={isSubmitted && isTitleMissing && t('createPlace.titleMissing')}
          onChangeText={title => onChange({ title })}
          returnKeyType="done"
        />
        <CategoryPicker
          value={draft.category}
          onChange={category => onChange({ category })}
        />
        <TextField
          label={t('createPlace.note')}
          value={draft.note}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={note => onChange({ note })}
          multiline
        />
        <SegmentedControl
          label={t('createPlace.visibility')}
          options={[
            { value: 'public', label: t('createPlace.public') },
            { value: 'private', label: t('createPlace.private') },
          ]}
          value={draft.visibility}
          onChange={visibility => onChange({ visibility })}
        />
        <AppText variant="small" tone="textSecondary" isCentered>
          {t(isPublic ? 'createPlace.publicHint' : 'createPlace.privateHint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
