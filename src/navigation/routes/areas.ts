import { AreaScreen } from '../../screens/areas/AreaScreen';
import { RankingsScreen } from '../../screens/rankings/RankingsScreen';

export const areaScreens = {
  Area: { screen: AreaScreen, linking: 'areas/:areaId' },
  Rankings: { screen: RankingsScreen, linking: 'rankings' },
};
