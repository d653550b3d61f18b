import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { getErrorMessage } from '../../../api/errors';
import type { ImportSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { useConfirmImport } from '../../../hooks/queries/imports';
import { showToast } from '../../../stores/toasts';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { useImportDraft } from '../importDraft';
import { splitIntoBatches, type Review } from '../review';
import { useFilePicker } from '../useFilePicker';
import { useReview } from '../useReview';
import { FileRow } from './FileRow';
import { ImportHeading } from './ImportHeading';
import { IMPORT_MAP_HEIGHT, ImportMap } from './ImportMap';
import { ReviewCard } from './ReviewCard';

type Props = {
  onImported(summary: ImportSummary, places: Review['ready']): void;
};

export function ImportReview({ onImported }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickFiles = useFilePicker();
  const { files, previews, states, review } = useReview();
  const hasLocations = useImportDraft(
    draft => Object.keys(draft.locations).length > 0,
  );
  const confirmation = useConfirmImport();
  // A retry continues the same import, so that one undo covers it.
  const [importId] = useState(() => createUuid());
  const [sentCount, setSentCount] = useState(0);

  const isReading = files.some(
    (file, index) => file.uri && !previews[index] && !states[index]?.error,
  );
  const newCount = review.recordGroups.length;
  const foundCount = newCount + review.duplicates.length;
  // The maximum is the count from before this import's first batch.
  const remainingCount = Math.max(
    ...previews.map(preview => preview?.remainingCount ?? 0),
  );
  const isOverLimit = newCount > remainingCount;
  const progressLabel = t('imports.progress', {
    done: sentCount,
    total: newCount,
  });

  function startImport() {
    setSentCount(0);
    confirmation
      .mutateAsync(
        {
          id: importId,
          fileNames: files
            .filter((_, index) => previews[index]?.places.length)
            .map(file => file.name),
          batches: splitIntoBatches(review.recordGroups),
          onBatchSent: count => setSentCount(current => current + count),
        },
        { onSuccess: summary => onImported(summary, review.ready) },
      )
      .catch(error => {
        // The import continues after the screen unmounts, when the banner cannot show its failure.
        if (!navigation.isFocused()) {
          showToast({
            kind: 'error',
            message: `${t('imports.failedTitle')} ${getErrorMessage(error)}`,
          });
        }
      });
  }

  const footer = confirmation.isPending ? (
    <View style={styles.progress}>
      <AppText variant="bodyBold" isCentered>
        {progressLabel}
      </AppText>
      <ProgressBar label={progressLabel} fraction={sentCount / newCount} />
    </View>
  ) : (
    <>
      {isOverLimit && (
        <Banner
          icon="alert-circle"
          title={t('imports.overLimitTitle')}
          message={t('imports.overLimitMessage', { count: remainingCount })}
        />
      )}
      {confirmation.isError && (
        <Banner
          icon="alert-circle"
          title={t('imports.failedTitle')}
          message={t('imports.failedMessage', {
            reason: getErrorMessage(confirmation.error),
          })}
        />
      )}
      <Button
        icon="download-outline"
        label={
          isReading
            ? t('imports.fileReading')
            : review.ready.length === 0 && newCount > 0
              ? t('imports.confirmUnlocated', { count: newCount })
              : t('imports.confirm', { count: review.ready.length })
        }
        disabled={isReading || isOverLimit || newCount === 0}
        requiresNetwork
        onPress={startImport}
      />
    </>
  );

  return (
    <Screen title={t('imports.title')} footer={footer}>
      <ScrollBody>
        <View
          style={[styles.content, confirmation.isPending && styles.disabled]}
        >
          {isReading ? (
            <>
              <SkeletonGroup>
                <Skeleton height={IMPORT_MAP_HEIGHT} radius={radii.card} />
              </SkeletonGroup>
              <ImportHeading title={t('imports.reading')} />
            </>
          ) : (
            <>
              {review.ready.length > 0 && <ImportMap places={review.ready} />}
              <ImportHeading
                title={t('imports.found', { count: foundCount })}
                message={t(
                  foundCount > 0
                    ? 'imports.reviewMessage'
                    : 'imports.noneFoundMessage',
                )}
              />
              {foundCount > 0 && <ReviewCard review={review} />}
            </>
          )}
          <View>
            <SectionHeader
              title={t('imports.fromFiles', { count: files.length })}
              action={{
                label: t('imports.addFile'),
                requiresNetwork: true,
                onPress: pickFiles,
              }}
            />
            {files.map((file, index) => (
              <FileRow
                key={file.id}
                file={file}
                preview={previews[index]}
                {...states[index]!}
              />
            ))}
          </View>
        </View>
      </ScrollBody>
      <DiscardGuard hasChanges={hasLocations && !confirmation.isPending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  disabled: { pointerEvents: 'none' },
  progress: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
