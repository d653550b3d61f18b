import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StateViewProps } from '../../../../components/common/StateView';
import { setMapMode, type MyMapTab } from '../../../../stores/map';
import { useAddPrivatePlace } from './useAddPrivatePlace';

const ICONS = {
  saved: 'bookmark',
  been: 'footsteps',
  private: 'lock-closed',
  plans: 'map',
} as const;

export function useEmptyState(tab: Exclude<MyMapTab, 'lists'>): StateViewProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = {
    saved: () => navigation.navigate('Tabs', { screen: 'Discover' }),
    been: () => setMapMode({ type: 'explore' }),
    private: useAddPrivatePlace(),
    plans: () =>
      navigation.navigate('Search', { text: t('saves.empty.plans.action') }),
  };
  const importAction = {
    label: t('imports.title'),
    onPress: () => navigation.navigate('Import'),
  };

  return {
    icon: ICONS[tab],
    title: t(`saves.empty.${tab}.title`),
    message: t(`saves.empty.${tab}.message`),
    action: {
      label: t(`saves.empty.${tab}.action`),
      requiresNetwork: tab === 'plans',
      onPress: actions[tab],
    },
    secondaryAction: tab === 'plans' ? undefined : importAction,
  };
}
