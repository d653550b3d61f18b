import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../../api/generated';
import { SaveCelebration } from '../../../components/place/SaveCelebration';
import { useToggleSave } from '../../../hooks/queries/saves';
import { ActionTile, useTileLayout } from './ActionTile';

const APPEARANCES = {
  none: { label: 'place.save', icon: 'bookmark-outline' },
  saved: { label: 'place.saved', icon: 'bookmark' },
  been: { label: 'place.beenThere', icon: 'checkmark-circle' },
} as const;

type Props = { place: PlaceSummary };

export function SaveButton({ place }: Props) {
  const { t } = useTranslation();
  const toggleSave = useToggleSave();
  const { label, icon } = APPEARANCES[place.saveKind ?? 'none'];

  return (
    <SaveCelebration place={place} style={useTileLayout()}>
      <ActionTile
        icon={icon}
        label={t(label)}
        onPress={() => toggleSave(place)}
      />
    </SaveCelebration>
  );
}
