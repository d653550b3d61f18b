import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { TermsScreen } from '../../screens/legal/TermsScreen';
import { PrivacyScreen } from '../../screens/legal/PrivacyScreen';

export const peopleScreens = {
  Profile: { screen: ProfileScreen, linking: 'users/:userId' },
  Friends: { screen: FriendsScreen, linking: 'friends' },
};

export const legalScreens = {
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
};
