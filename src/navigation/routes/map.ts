import { OutboxScreen } from '../../screens/outbox/OutboxScreen';
import { CreatePlaceScreen } from '../../screens/createPlace/CreatePlaceScreen';
import { DiscoverCityScreen } from '../../screens/discover/DiscoverCityScreen';
import { AreaStandingsScreen } from '../../screens/map/AreaStandingsScreen';
import { CityPickerScreen } from '../../screens/map/CityPickerScreen';
import { StackedPlacesScreen } from '../../screens/map/StackedPlacesScreen';
import { SHEET_SCREEN_OPTIONS } from '../screenOptions';

export const mapScreens = {
  CreatePlace: {
    screen: CreatePlaceScreen,
    linking: 'new',
    options: { animation: 'slide_from_bottom', gestureEnabled: false } as const,
  },
  Outbox: { screen: OutboxScreen, linking: 'outbox' },
  CityPicker: CityPickerScreen,
  DiscoverCity: DiscoverCityScreen,
  AreaStandings: { screen: AreaStandingsScreen, options: SHEET_SCREEN_OPTIONS },
  StackedPlaces: { screen: StackedPlacesScreen, options: SHEET_SCREEN_OPTIONS },
};
