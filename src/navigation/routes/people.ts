import { ContactsScreen } from '../../screens/friends/ContactsScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { QrCodeScreen } from '../../screens/friends/QrCodeScreen';
import { CreditsScreen } from '../../screens/legal/CreditsScreen';
import { PrivacyScreen } from '../../screens/legal/PrivacyScreen';
import { TermsScreen } from '../../screens/legal/TermsScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { FollowListScreen } from '../../screens/profile/FollowListScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { BlockListScreen } from '../../screens/safety/BlockListScreen';

export const peopleScreens = {
  Profile: { screen: ProfileScreen, linking: 'users/:userId' },
  EditProfile: EditProfileScreen,
  FollowList: FollowListScreen,
  Friends: { screen: FriendsScreen, linking: 'friends' },
  QrCode: QrCodeScreen,
  Contacts: ContactsScreen,
  BlockList: { screen: BlockListScreen, linking: 'blocked' },
};

export const legalScreens = {
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  Credits: CreditsScreen,
};
