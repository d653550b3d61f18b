import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/common/ListRow';
import { loadNextPage } from '../../../components/common/PagedList';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextButton } from '../../../components/common/TextButton';
import { useImports } from '../../../hooks/queries/imports';
import { formatDate } from '../../../i18n/format';
import { joinDetails } from '../../../utils/text';
import { IconTile } from './IconTile';
import { UndoSheet } from './UndoSheet';

export function ImportHistory() {
  const { t } = useTranslation();
  const query = useImports();
  const [undoId, setUndoId] = useState<string | null>(null);

  return (
    <>
      {!!query.data?.length && (
        <View>
          <SectionHeader title={t('imports.historyTitle')} />
          {query.data.map(({ id, fileNames, ...summary }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="time-outline" />}
              title={t('imports.fileNames', {
                count: fileNames.length,
                name: fileNames[0] ?? '',
                otherCount: fileNames.length - 1,
              })}
              subtitle={joinDetails(
                t('imports.placeCount', {
                  count: summary.placeCount + summary.unlocatedCount,
                }),
                formatDate(summary.createdAt, { isMonthShort: true }),
              )}
              trailing={
                <TextButton
                  label={t('imports.undo')}
                  requiresNetwork
                  onPress={() => setUndoId(id)}
                />
              }
            />
          ))}
          {query.hasNextPage && (
            <TextButton
              label={t('imports.moreImports')}
              onPress={() => loadNextPage(query)}
            />
          )}
        </View>
      )}
      <UndoSheet importId={undoId} onClose={() => setUndoId(null)} />
    </>
  );
}
