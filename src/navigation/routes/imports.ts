import { ImportGroupScreen } from '../../screens/import/ImportGroupScreen';
import { ImportPlacementScreen } from '../../screens/import/ImportPlacementScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { UnlocatedPlacesScreen } from '../../screens/import/UnlocatedPlacesScreen';

export const importScreens = {
  Import: { screen: ImportScreen, linking: 'import' },
  ImportGroup: ImportGroupScreen,
  ImportPlacement: ImportPlacementScreen,
  UnlocatedPlaces: UnlocatedPlacesScreen,
};
