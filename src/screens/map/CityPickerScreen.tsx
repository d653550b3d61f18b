import { useTranslation } from 'react-i18next';

import { CityPicker } from '../../components/place/CityPicker';

export function CityPickerScreen() {
  const { t } = useTranslation();
  return <CityPicker prompt={t('map.cityPromptMessage')} />;
}
