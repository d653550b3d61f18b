import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SupportRow } from '../../../components/safety/SupportRow';

export function AboutSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('legal.about')}>
      <SupportRow />
      <ListRow
        hasChevron
        icon="document-text-outline"
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        hasChevron
        icon="lock-closed-outline"
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        hasChevron
        icon="ribbon-outline"
        title={t('legal.credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
    </RowGroup>
  );
}
