import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../api/generated';
import type { PlaceScope } from '../../hooks/queries/placeChoices';
import { showToast } from '../../stores/toasts';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { SelectionMark } from '../common/SelectionMark';
import { Touchable } from '../common/Touchable';
import { Screen } from '../layout/Screen';
import { PlacePicker } from './PlacePicker';
import { PlaceRow } from './PlaceRow';

type Props = {
  title: string;
  scope?: PlaceScope;
  /** These places show `existingLabel` and cannot be selected. */
  existingIds: string[];
  existingLabel: string;
  maxCount: number;
  /** Shown at a selection beyond `maxCount`. */
  limitMessage: string;
  isSubmitting: boolean;
  /** In the order of selection. */
  onSubmit(placeIds: string[]): void;
};

/** A whole screen. The selection spans the picker's tabs and searches. */
export function PlaceMultiPicker(props: Props) {
  const { t } = useTranslation();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const existingIds = new Set(props.existingIds);
  // Another member can add a place that is selected here.
  const selectedIds = pickedIds.filter(id => !existingIds.has(id));

  function togglePlace(placeId: string) {
    if (selectedIds.includes(placeId)) {
      setPickedIds(selectedIds.filter(id => id !== placeId));
    } else if (selectedIds.length < props.maxCount) {
      setPickedIds([...selectedIds, placeId]);
    } else {
      showToast({ kind: 'info', message: props.limitMessage });
    }
  }

  function renderPlace(place: PlaceSummary) {
    const isExisting = existingIds.has(place.id);
    const isSelected = selectedIds.includes(place.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isExisting || isSelected}
        disabled={isExisting}
        label={
          isExisting ? `${place.title}, ${props.existingLabel}` : place.title
        }
        onPress={() => togglePlace(place.id)}
      >
        <PlaceRow
          place={place}
          subtitle={isExisting ? props.existingLabel : undefined}
          onPress={null}
          trailing={
            isExisting ? (
              <Icon name="checkmark" size={24} tone="success" />
            ) : (
              <SelectionMark isSelected={isSelected} />
            )
          }
        />
      </Touchable>
    );
  }

  return (
    <Screen
      title={props.title}
      footer={
        <Button
          requiresNetwork
          label={
            selectedIds.length > 0
              ? t('placePicker.add', { count: selectedIds.length })
              : t('placePicker.select')
          }
          disabled={selectedIds.length === 0}
          isLoading={props.isSubmitting}
          onPress={() => props.onSubmit(selectedIds)}
        />
      }
    >
      <PlacePicker scope={props.scope} renderPlace={renderPlace} />
    </Screen>
  );
}
