import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StateViewProps } from '../../components/common/StateView';

export function useUnavailableState(): StateViewProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'unlink',
    title: t('links.unavailableTitle'),
    message: t('links.unavailableMessage'),
    action: {
      label: t('common.close'),
      variant: 'secondary',
      onPress: navigation.goBack,
    },
  };
}
