import { LightStatusBar } from '../../../../components/layout/LightStatusBar';
import { useHighlightedOwnerStore } from '../../../../stores/highlightedOwner';
import { MapDock } from '../MapDock';
import { CurrentAreaCard } from './CurrentAreaCard';
import { OwnedAreasCard } from './OwnedAreasCard';

export function AreaPanel() {
  const owner = useHighlightedOwnerStore(state => state.owner);
  return (
    <MapDock>
      <LightStatusBar />
      {owner ? (
        <OwnedAreasCard key={owner.id} owner={owner} />
      ) : (
        <CurrentAreaCard />
      )}
    </MapDock>
  );
}
