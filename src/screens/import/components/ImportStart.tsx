import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { UnlocatedPlacesRow } from '../../../components/place/UnlocatedPlacesRow';
import { useFilePicker } from '../useFilePicker';
import { ImportHeading } from './ImportHeading';
import { ImportHistory } from './ImportHistory';
import { ImportIllustration } from './ImportIllustration';
import { SourceList } from './SourceList';

export function ImportStart() {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();

  return (
    <Screen
      title={t('imports.title')}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('imports.chooseFiles')}
          requiresNetwork
          onPress={pickFiles}
        />
      }
    >
      <ScrollBody>
        <ImportIllustration />
        <ImportHeading
          title={t('imports.startTitle')}
          message={t('imports.startMessage')}
        />
        <UnlocatedPlacesRow />
        <ImportHistory />
        <SourceList />
        <AppText variant="small" tone="textSecondary">
          {t('imports.limits')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
