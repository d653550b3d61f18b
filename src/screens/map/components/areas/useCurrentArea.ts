import { useShallow } from 'zustand/react/shallow';

import { useAreaAt } from '../../../../hooks/queries/areas';
import { useMapCenter } from '../../../../hooks/useLocation';
import { useLocationStore } from '../../../../stores/location';
import { roundPosition } from '../../../../utils/geo';

/** The area at the user's position or, without a fix, at the map's center. */
export function useCurrentArea() {
  const position = useLocationStore(
    useShallow(({ fix }) => fix && roundPosition(fix, 4)),
  );
  const mapCenter = useMapCenter();
  return {
    query: useAreaAt(position ?? mapCenter),
    isViewerInside: position !== null,
  };
}
