import { AreaCelebration } from '../components/area/AreaCelebration';
import { useAccountRefresh } from '../hooks/queries/account';
import { usePurchaseWatch } from '../hooks/queries/purchases';
import { useUploadProcessor } from '../hooks/uploads/useUploadProcessor';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useLocationWatch } from '../hooks/useLocation';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { useNotificationServices } from '../notifications/useNotificationServices';

/** Work that runs for as long as a user is signed in, whichever screen is open. */
export function SignedInServices() {
  useAccountRefresh();
  useLocaleSync();
  useLocationWatch();
  useUploadProcessor();
  usePurchaseWatch();
  useSocketConnection();
  useNotificationServices();
  return <AreaCelebration />;
}
