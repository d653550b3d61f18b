import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen';
import { SignedInServices } from './SignedInServices';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  // On Android, react-native-maps leaks a renderer each time that its view is attached again.
  detachInactiveScreens: Platform.OS !== 'android',
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  layout: ({ children }) => (
    <>
      {children}
      <SignedInServices />
    </>
  ),
  screens: {
    Map: { screen: MapScreen, linking: '' },
    Discover: { screen: DiscoverScreen, linking: 'discover' },
    Chats: { screen: ChatsScreen, linking: 'chats' },
    OwnProfile: { screen: OwnProfileScreen, linking: 'me' },
  },
});
