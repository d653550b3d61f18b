import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../../api/generated';
import type { Capture } from '../../../components/camera/Viewfinder';
import { TextField } from '../../../components/common/TextField';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { CategoryPicker } from '../../../components/place/CategoryPicker';
import {
  MAX_NOTE_LENGTH,
  MAX_PLACE_TITLE_LENGTH,
} from '../../../config/limits';
import {
  cleanText,
  countCodePoints,
  isBlankText,
  isValidText,
} from '../../../utils/text';
import type { Audience, PlaceDraft } from '../placeDraft';
import { CapturePreview } from './CapturePreview';
import { DuplicatePrompt } from './DuplicatePrompt';
import { PlaceFormFooter } from './PlaceFormFooter';

type Props = {
  capture: Capture;
  draft: PlaceDraft;
  sourcePlaceId?: string;
  isSubmitting: boolean;
  onChange(changes: Partial<PlaceDraft>): void;
  onRetake(): void;
  onSubmit(category: Category, audience: Audience): void;
};

export function PlaceForm({
  capture,
  draft,
  sourcePlaceId,
  isSubmitting,
  onChange,
  onRetake,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTitleMissing = isBlankText(draft.title);

  function validateForm(): boolean {
    setIsSubmitted(true);
    return (
      draft.category !== null &&
      countCodePoints(cleanText(draft.note)) <= MAX_NOTE_LENGTH &&
      isValidText(draft.title, MAX_PLACE_TITLE_LENGTH)
    );
  }

  const footer = (
    <PlaceFormFooter
      capture={capture}
      chosenVisibility={draft.visibility}
      error={isSubmitted && !draft.category && t('createPlace.categoryMissing')}
      isSubmitting={isSubmitting}
      validateForm={validateForm}
      onVisibilityChange={visibility => onChange({ visibility })}
      onRetake={onRetake}
      onSubmit={audience =>
        draft.category && onSubmit(draft.category, audience)
      }
    />
  );

  return (
    <Screen title={t('createPlace.formTitle')} footer={footer}>
      <ScrollBody>
        <CapturePreview capture={capture} onRetake={onRetake} />
        <DuplicatePrompt
          position={capture.fix}
          ignoredPlaceId={sourcePlaceId}
        />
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
      </ScrollBody>
    </Screen>
  );
}
