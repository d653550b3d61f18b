import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason, ReportTargetType } from '../../api/generated';
import { MAX_REPORT_COMMENT_LENGTH } from '../../config/limits';
import { useCreateReport } from '../../hooks/queries/safety';
import { useLastPresentValue } from '../../hooks/useLastPresentValue';
import { showToast } from '../../stores/toasts';
import { countCodePoints } from '../../utils/text';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { Sheet } from '../sheets/Sheet';

const REASONS: ReportReason[] = [
  'spam',
  'harassment',
  'explicit',
  'dangerous',
  'privacy',
  'misleading',
  'other',
];

/** For a photo, `id` is its key. */
export type ReportTarget = { kind: ReportTargetType; id: string };

type Props = { target: ReportTarget | null; onClose(): void };

/** Open while `target` is set. */
export function ReportSheet({ target, onClose }: Props) {
  const lastTarget = useLastPresentValue(target);
  // The key keeps a draft while its sheet is dismissed, and drops it for another target.
  return (
    lastTarget && (
      <ReportForm
        key={lastTarget.id}
        target={lastTarget}
        isOpen={target !== null}
        onClose={onClose}
      />
    )
  );
}

type FormProps = { target: ReportTarget; isOpen: boolean; onClose(): void };

function ReportForm({ target, isOpen, onClose }: FormProps) {
  const { t } = useTranslation();
  const report = useCreateReport();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');

  function sendReport() {
    if (!reason) {
      return;
    }
    report.mutate(
      { targetType: target.kind, targetId: target.id, reason, comment },
      {
        onSuccess: () => {
          onClose();
          setReason(null);
          setComment('');
          showToast({ message: t('safety.reportSent') });
        },
      },
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`safety.reportTitles.${target.kind}`)}
      message={t('safety.reportMessage')}
    >
      <View role="radiogroup" aria-label={t('safety.reason')}>
        {REASONS.map(option => (
          <Touchable
            key={option}
            role="radio"
            label={t(`safety.reasons.${option}`)}
            aria-checked={option === reason}
            onPress={() => setReason(option)}
          >
            <ListRow
              title={t(`safety.reasons.${option}`)}
              trailing={
                option === reason ? (
                  <Icon name="checkmark-circle" size={24} />
                ) : (
                  <Icon name="ellipse-outline" size={24} tone="textTertiary" />
                )
              }
            />
          </Touchable>
        ))}
      </View>
      <TextField
        multiline
        label={t('safety.comment')}
        value={comment}
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        onChangeText={setComment}
      />
      <Button
        requiresNetwork
        label={t('safety.sendReport')}
        disabled={
          !reason || countCodePoints(comment.trim()) > MAX_REPORT_COMMENT_LENGTH
        }
        isLoading={report.isPending}
        onPress={sendReport}
      />
    </Sheet>
  );
}
