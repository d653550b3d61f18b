import { SearchScreen } from '../../screens/search/SearchScreen';
import { AddPlanStopsScreen } from '../../screens/plan/AddPlanStopsScreen';
import { AddStopsToListScreen } from '../../screens/plan/AddStopsToListScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';

export const searchScreens = {
  Search: { screen: SearchScreen, linking: 'search' },
  Plan: { screen: PlanScreen, linking: 'plans/:planId' },
  AddPlanStops: AddPlanStopsScreen,
  AddStopsToList: AddStopsToListScreen,
};
