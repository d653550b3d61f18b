import { AreaCelebration } from '../components/area/AreaCelebration';
import { useOfflineSync } from '../hooks/offline/useOfflineSync';
import { useAccountRefresh } from '../hooks/queries/account';
import { usePurchaseWatch } from '../hooks/queries/purchases';
import { useChangeEvents } from '../hooks/useChangeEvents';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useLocationWatch } from '../hooks/useLocation';
import { useOutboxNotices } from '../hooks/useOutboxNotices';
import { useOutboxSender } from '../hooks/useOutboxSender';
import { usePendingLink } from '../hooks/usePendingLink';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { useUnlockCompletion } from '../hooks/useUnlockCompletion';
import { useNotificationServices } from '../notifications/useNotificationServices';

/** Work that runs for as long as a user is signed in, whichever screen is open. */
export function SignedInServices() {
  useAccountRefresh();
  useLocaleSync();
  useLocationWatch();
  useChangeEvents();
  useOfflineSync();
  useOutboxSender();
  useOutboxNotices();
  usePurchaseWatch();
  useUnlockCompletion();
  useSocketConnection();
  useNotificationServices();
  usePendingLink();
  return <AreaCelebration />;
}
