import { PaywallScreen } from '../../screens/paywall/PaywallScreen';

export const purchaseScreens = {
  Paywall: PaywallScreen,
};
