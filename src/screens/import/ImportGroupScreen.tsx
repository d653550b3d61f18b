import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PreviewPlace } from '../../api/generated';
import { StateView } from '../../components/common/StateView';
import { VirtualList } from '../../components/common/VirtualList';
import { Screen } from '../../components/layout/Screen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';
import { ImportedPlaceRow } from './components/ImportedPlaceRow';
import type { ReviewGroup } from './review';
import { useReview } from './useReview';

type Props = StaticScreenProps<{ group: ReviewGroup }>;

export function ImportGroupScreen({ route }: Props) {
  const { group } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { review } = useReview();

  return (
    <Screen title={t(`imports.groupTitles.${group}`)}>
      <VirtualList<PreviewPlace>
        data={review[group]}
        keyExtractor={place => place.fingerprint}
        renderItem={({ item, index }) => (
          <ImportedPlaceRow
            place={item}
            onPress={
              group === 'unlocated'
                ? () =>
                    navigation.navigate('ImportPlacement', {
                      source: 'draft',
                      startIndex: index,
                    })
                : undefined
            }
          />
        )}
        // Only the unlocated group can empty while it is open.
        ListEmptyComponent={
          <StateView icon="checkmark" title={t('imports.allPlacedTitle')} />
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: bottomInset + spacing.lg,
        }}
      />
    </Screen>
  );
}
