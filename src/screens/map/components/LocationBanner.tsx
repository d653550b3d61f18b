import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { TextButton } from '../../../components/common/TextButton';
import { usePermission } from '../../../hooks/usePermission';

export function LocationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, request } = usePermission('location');

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Banner
      isFloating
      icon="navigate-outline"
      title={t('map.locationOffTitle')}
    >
      <TextButton label={t('map.turnOnLocation')} onPress={request} />
      <TextButton
        label={t('map.chooseCity')}
        onPress={() => navigation.navigate('CityPicker')}
      />
    </Banner>
  );
}
