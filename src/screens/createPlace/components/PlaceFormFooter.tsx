import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visibility } from '../../../api/generated';
import { TakeoverHint } from '../../../components/area/TakeoverHint';
import { getFixQuality } from '../../../components/camera/fixQuality';
import type { Capture } from '../../../components/camera/Viewfinder';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { StatusLine } from '../../../components/common/StatusLine';
import {
  MAX_SUBMIT_DELAY_MS,
  PUBLISH_DELAY_MIN,
  SUBMIT_MARGIN_MS,
} from '../../../config/limits';
import { usePlaceAllowance } from '../../../hooks/queries/places';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown, formatTime } from '../../../i18n/format';
import {
  usePrivateZoneAt,
  usePrivateZones,
} from '../../../stores/privateZones';
import { usePublishPreferences, type Audience } from '../placeDraft';
import { AudienceCard } from './AudienceCard';
import { HomeQuestionSheet } from './HomeQuestionSheet';

type Props = {
  capture: Capture;
  chosenVisibility: Visibility | null;
  error: string | false;
  isSubmitting: boolean;
  /** Shows the form's errors, and returns whether it has none. */
  validateForm(): boolean;
  onVisibilityChange(visibility: Visibility): void;
  onRetake(): void;
  onSubmit(audience: Audience): void;
};

/** The audience is in the footer, so that it is visible whenever the submit button is. */
export function PlaceFormFooter(props: Props) {
  const { capture, error, onVisibilityChange, onSubmit } = props;
  const { t } = useTranslation();
  const nowMs = useNow(1_000);
  const zone = usePrivateZoneAt(capture.fix);
  const { isDelayed } = usePublishPreferences();
  const { data: allowance } = usePlaceAllowance(capture.fix);
  const [isAskingAboutHome, setIsAskingAboutHome] = useState(false);
  const isAccurate = getFixQuality(capture.fix) === 'fixReady';
  const visibility =
    props.chosenVisibility ?? (zone || !isAccurate ? 'private' : 'public');
  const audience = { visibility, isDelayed };
  const isPublic = visibility === 'public';
  const publishTime = formatTime(new Date(nowMs + PUBLISH_DELAY_MIN * 60_000));
  const remainingMs =
    capture.capturedAtMs + MAX_SUBMIT_DELAY_MS - SUBMIT_MARGIN_MS - nowMs;

  function getRefusal(): string | null {
    if (!isAccurate) {
      return t('createPlace.inaccurate');
    }
    if (allowance?.remainingCount === 0) {
      return t('createPlace.limitReached');
    }
    return remainingMs <= 0 ? t('createPlace.expired') : null;
  }
  const refusal = isPublic ? getRefusal() : null;

  function submitForm() {
    if (!props.validateForm()) {
      return;
    }
    const { hasAnsweredHomeQuestion } = usePrivateZones.getState();
    if (isPublic && !zone && !hasAnsweredHomeQuestion) {
      setIsAskingAboutHome(true);
    } else {
      onSubmit(audience);
    }
  }

  function renderStatus() {
    if (error) {
      return (
        <AppText role="alert" variant="small" tone="danger" isCentered>
          {error}
        </AppText>
      );
    }
    if (zone) {
      const text = t('createPlace.inZone', { name: zone.name });
      return <StatusLine icon="home" tone="own" text={text} />;
    }
    if (!isPublic || refusal) {
      return null;
    }
    return isDelayed ? (
      <StatusLine
        icon="flag"
        text={t('createPlace.scoresLater', { time: publishTime })}
      />
    ) : (
      <TakeoverHint position={capture.fix} />
    );
  }

  return (
    <>
      <AudienceCard
        audience={audience}
        publishTime={publishTime}
        refusal={refusal}
        onVisibilityChange={onVisibilityChange}
      />
      {renderStatus()}
      {refusal ? (
        <Button
          icon="camera"
          label={t('createPlace.retakeExpired')}
          onPress={props.onRetake}
        />
      ) : (
        <Button
          label={
            isPublic
              ? t('createPlace.submitPublic', {
                  time: formatCountdown(remainingMs),
                })
              : t('createPlace.submitPrivate')
          }
          isLoading={props.isSubmitting}
          onPress={submitForm}
        />
      )}
      <HomeQuestionSheet
        position={capture.fix}
        isOpen={isAskingAboutHome && !refusal}
        onClose={() => setIsAskingAboutHome(false)}
        onAnswer={isHome =>
          isHome ? onVisibilityChange('private') : onSubmit(audience)
        }
      />
    </>
  );
}
