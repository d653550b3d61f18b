import {
  createNavigationContainerRef,
  createStaticNavigation,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createScreenOptions, SHEET_SCREEN_OPTIONS } from './screenOptions';

const EmptyScreen = () => null;
const SCREENS = {
  Home: EmptyScreen,
  Profile: EmptyScreen,
  Place: { screen: EmptyScreen, options: SHEET_SCREEN_OPTIONS },
};
const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: createScreenOptions(SCREENS),
    screens: SCREENS,
  }),
);

function listPresentations() {
  return screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(item => item.props.stackPresentation);
}

test('only the screens above a sheet are presented as full-screen modals', () => {
  const navigation = createNavigationContainerRef();
  render(<Navigation ref={navigation} />);

  for (const name of ['Profile', 'Place', 'Profile', 'Profile', 'Place']) {
    act(() => navigation.dispatch(StackActions.push(name)));
  }

  expect(listPresentations()).toEqual([
    'push',
    'push',
    'transparentModal',
    'fullScreenModal',
    'fullScreenModal',
    'transparentModal',
  ]);
});

test('a screen is pushed again after popTo has closed the sheet', () => {
  const navigation = createNavigationContainerRef();
  render(<Navigation ref={navigation} />);
  act(() => navigation.dispatch(StackActions.push('Place')));

  act(() => {
    navigation.dispatch(StackActions.popTo('Home'));
    navigation.dispatch(StackActions.push('Profile'));
  });

  expect(listPresentations()).toEqual(['push', 'push']);
});
