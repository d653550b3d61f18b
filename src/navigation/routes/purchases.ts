import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { FULL_SCREEN_OPTIONS } from '../screenOptions';

export const purchaseScreens = {
  Paywall: { screen: PaywallScreen, options: FULL_SCREEN_OPTIONS },
};
