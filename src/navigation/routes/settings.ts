import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  DeleteAccount: DeleteAccountScreen,
};
