import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getErrorCode,
  getErrorMessage,
  isRetryableError,
} from '../../../api/errors';
import type { ImportPreview } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { TextButton } from '../../../components/common/TextButton';
import type { ImportFile } from '../../../hooks/queries/imports';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { removeDraftFile, useImportDraft } from '../importDraft';
import { isLocated } from '../review';
import { FileOptionsSheet } from './FileOptionsSheet';
import { IconTile } from './IconTile';

type Props = {
  file: ImportFile;
  preview: ImportPreview | undefined;
  error: Error | null;
  refetch(): void;
};

export function FileRow({ file, preview, error, refetch }: Props) {
  const { t } = useTranslation();
  const fraction = useImportDraft(draft => draft.uploadFractions[file.id] ?? 1);
  const [isEditing, setIsEditing] = useState(false);

  const isTooLarge = !file.uri || getErrorCode(error) === 'body_too_large';
  const errorMessage = isTooLarge
    ? t('imports.fileTooLarge')
    : error && getErrorMessage(error);
  const unlocatedCount =
    preview?.places.filter(place => !isLocated(place)).length ?? 0;
  const progress =
    fraction < 1
      ? t('imports.fileSending', { percent: Math.round(fraction * 100) })
      : t('imports.fileReading');
  const status = preview
    ? joinDetails(
        t('imports.placeCount', { count: preview.places.length }),
        unlocatedCount > 0 && t('imports.unlocated', { count: unlocatedCount }),
      )
    : (errorMessage ?? progress);
  const warnings = (preview?.warnings ?? []).map(({ code, count }) =>
    t(`imports.warnings.${code}`, { count }),
  );
  const hasOptions =
    !!preview &&
    (preview.columns.length > 0 ||
      !!file.options.dateOrder ||
      preview.warnings.some(({ code }) => code === 'date_ambiguous'));

  return (
    <View style={styles.row}>
      <IconTile
        icon={errorMessage ? 'alert-circle-outline' : 'document-text-outline'}
        tone={errorMessage ? 'danger' : 'text'}
        isLoading={!preview && !errorMessage}
      />
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="small"
          tone={errorMessage ? 'danger' : 'textSecondary'}
        >
          {[status, ...warnings].join('\n')}
        </AppText>
        {hasOptions && (
          <TextButton
            label={t('imports.checkColumns')}
            hitSlop={spacing.sm}
            onPress={() => setIsEditing(true)}
            style={styles.action}
          />
        )}
        {isRetryableError(error) && (
          <TextButton
            label={t('common.tryAgain')}
            hitSlop={spacing.sm}
            requiresNetwork
            onPress={refetch}
            style={styles.action}
          />
        )}
      </View>
      <IconButton
        icon="close"
        label={t('imports.removeFile', { name: file.name })}
        onPress={() => removeDraftFile(file.id)}
        style={styles.removeButton}
      />
      {hasOptions && (
        <FileOptionsSheet
          file={file}
          preview={preview}
          isOpen={isEditing}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 6 },
  text: { flex: 1, paddingTop: 2 },
  action: { minHeight: 28, alignSelf: 'flex-start' },
  removeButton: { marginRight: -spacing.sm },
});
