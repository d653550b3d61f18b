import { PrivateZoneScreen } from '../../screens/safety/PrivateZoneScreen';
import { PrivateZonesScreen } from '../../screens/safety/PrivateZonesScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  PrivateZones: PrivateZonesScreen,
  PrivateZone: PrivateZoneScreen,
  DeleteAccount: DeleteAccountScreen,
};
