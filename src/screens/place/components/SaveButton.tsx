import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlaceSummary } from '../../../api/generated';
import { Button } from '../../../components/common/Button';
import { SaveCelebration } from '../../../components/place/SaveCelebration';
import { useToggleSave } from '../../../hooks/queries/saves';
import { useCheckinAvailability } from '../hooks/useCheckinAvailability';

const APPEARANCES = {
  none: { label: 'place.save', icon: 'bookmark-outline' },
  saved: { label: 'place.saved', icon: 'bookmark' },
  been: { label: 'place.beenThere', icon: 'checkmark-done' },
} as const;

type Props = { place: PlaceSummary; style: StyleProp<ViewStyle> };

/** The main action, until the user is close enough to check in. */
export function SaveButton({ place, style }: Props) {
  const { t } = useTranslation();
  const toggleSave = useToggleSave();
  const { fix } = useCheckinAvailability(place);
  const { label, icon } = APPEARANCES[place.saveKind ?? 'none'];

  return (
    <SaveCelebration place={place} style={style}>
      <Button
        variant={place.saveKind || fix ? 'secondary' : 'primary'}
        icon={icon}
        label={t(label)}
        requiresNetwork
        onPress={() => toggleSave(place)}
      />
    </SaveCelebration>
  );
}
