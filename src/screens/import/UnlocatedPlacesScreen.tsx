import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnlocatedPlaceSummary } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import {
  useDeleteUnlocatedPlace,
  useUnlocatedPlaces,
} from '../../hooks/queries/imports';
import { useLastPresentValue } from '../../hooks/useLastPresentValue';
import { ImportedPlaceRow } from './components/ImportedPlaceRow';

export function UnlocatedPlacesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUnlocatedPlaces();
  const deletion = useDeleteUnlocatedPlace();
  const [target, setTarget] = useState<UnlocatedPlaceSummary | null>(null);
  const shownTarget = useLastPresentValue(target);
  const openEditor = (startIndex: number) =>
    navigation.navigate('ImportPlacement', { source: 'account', startIndex });

  return (
    <Screen
      title={t('imports.groupTitles.unlocated')}
      footer={
        !!query.data?.length && (
          <Button
            icon="location-outline"
            label={t('imports.placeAll')}
            requiresNetwork
            onPress={() => openEditor(0)}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={place => place.id}
        renderItem={({ item, index }) => (
          <ImportedPlaceRow
            place={item}
            onPress={() => openEditor(index)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('imports.discard', { title: item.title })}
                requiresNetwork
                onPress={() => setTarget(item)}
              />
            }
          />
        )}
        empty={{
          icon: 'checkmark',
          title: t('imports.allPlacedTitle'),
          message: t('imports.allPlacedMessage'),
        }}
      />
      <ConfirmSheet
        isOpen={target !== null}
        onClose={() => setTarget(null)}
        title={t('imports.discardTitle')}
        message={t('imports.discardMessage', {
          title: shownTarget?.title ?? '',
        })}
        confirm={{
          label: t('imports.discardConfirm'),
          isLoading: deletion.isPending,
          requiresNetwork: true,
          onPress: () =>
            target &&
            deletion.mutate(target.id, {
              onSuccess: () => setTarget(null),
            }),
        }}
      />
    </Screen>
  );
}
