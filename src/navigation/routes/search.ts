import { SearchScreen } from '../../screens/search/SearchScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';

export const searchScreens = {
  Search: { screen: SearchScreen, linking: 'search' },
  Plan: { screen: PlanScreen, linking: 'plans/:planId' },
};
