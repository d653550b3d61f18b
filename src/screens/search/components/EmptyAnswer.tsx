import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Interpretation } from '../../../api/generated';
import { StateView } from '../../../components/common/StateView';
import { describeNoMatch } from '../answerText';
import type { Removal } from '../filterChips';

type Props = {
  interpretation: Interpretation;
  onRemove(removal: Removal): void;
};

export function EmptyAnswer({ interpretation, onRemove }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unknownCityName, city, scope } = interpretation;
  const searchHereAction = {
    label: t('search.searchHere'),
    requiresNetwork: true,
    onPress: () => onRemove({ filter: 'city' }),
  };

  function getAction() {
    if (scope !== 'all') {
      return {
        label: t('search.searchEveryone'),
        requiresNetwork: true,
        onPress: () => onRemove({ filter: 'scope' }),
      };
    }
    return city
      ? searchHereAction
      : {
          label: t('search.createPlace'),
          onPress: () => navigation.navigate('CreatePlace'),
        };
  }

  return unknownCityName ? (
    <StateView
      icon="earth"
      title={t('search.unknownCityTitle', { name: unknownCityName })}
      message={t('search.unknownCityMessage')}
      action={searchHereAction}
    />
  ) : (
    <StateView
      icon="search"
      title={t('search.noMatchTitle')}
      message={describeNoMatch(interpretation)}
      action={getAction()}
    />
  );
}
