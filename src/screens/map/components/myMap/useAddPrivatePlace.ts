import { useNavigation } from '@react-navigation/native';

import { PANEL_FRACTION } from '../../../../components/sheets/Panel';
import { useLocationStore } from '../../../../stores/location';
import { useMapStore } from '../../../../stores/map';
import { isInBounds } from '../../../../utils/geo';

/** Opens the editor at the user if they are in view, else at the center of the uncovered map. */
export function useAddPrivatePlace(): () => void {
  const navigation = useNavigation();
  return () => {
    const { viewport } = useMapStore.getState();
    const { fix } = useLocationStore.getState();
    if (!viewport) {
      return;
    }
    const { bounds, camera } = viewport;
    const { lat, lng } =
      fix && isInBounds(fix, bounds)
        ? fix
        : {
            lat: camera.lat + (bounds.north - camera.lat) * PANEL_FRACTION,
            lng: camera.lng,
          };
    navigation.navigate('PrivatePlace', { position: { lat, lng } });
  };
}
