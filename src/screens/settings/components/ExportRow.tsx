import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../components/common/ListRow';
import { useExportData } from '../../../hooks/queries/accountData';
import { useTheme } from '../../../styles/theme';

export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, mutate } = useExportData();

  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export')}
      subtitle={t(isPending ? 'settings.exporting' : 'settings.exportHint')}
      trailing={
        isPending && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.text}
          />
        )
      }
      requiresNetwork
      onPress={isPending ? undefined : mutate}
    />
  );
}
