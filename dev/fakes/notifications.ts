import type {
  LocalNotification,
  LocalNotifications,
  NotificationData,
} from '../../src/native/notifications';
import { recordOutput, useDevice } from '../device';

const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `position: fixed; z-index: 9999; left: 8px; right: 8px;
  top: calc(env(safe-area-inset-top) + 8px); padding: 14px 16px; border: 0; border-radius: 20px;
  background: #262a31; color: #fff; font: 15px/21px system-ui; text-align: left;
  white-space: pre-line; cursor: pointer;`;
const LAST_DATA_KEY = 'lastNotificationData';

let pressListener: ((data: NotificationData) => void) | null = null;
let banner: HTMLElement | undefined;
// Loading the preview with this parameter simulates a cold start from the last notification.
let launchData = new URLSearchParams(location.search).has('fromNotification')
  ? localStorage.getItem(LAST_DATA_KEY)
  : null;

function showBanner({ title, body, data }: LocalNotification): void {
  const button = document.createElement('button');
  button.textContent = `${title}\n${body}`;
  button.style.cssText = BANNER_STYLE;
  button.onclick = () => {
    button.remove();
    if (pressListener) {
      pressListener(data);
    } else {
      launchData = JSON.stringify(data);
      useDevice.setState({ isAppClosed: false });
    }
  };
  banner?.remove();
  banner = document.body.appendChild(button);
  setTimeout(() => button.remove(), BANNER_DURATION_MS);
}

export const fakeNotifications: LocalNotifications = {
  show(notification) {
    localStorage.setItem(LAST_DATA_KEY, JSON.stringify(notification.data));
    showBanner(notification);
    return recordOutput('notification', notification.title);
  },
  subscribeToPresses(onPress) {
    pressListener = onPress;
    if (launchData) {
      onPress(JSON.parse(launchData));
      launchData = null;
    }
    return () => {
      pressListener = null;
    };
  },
  dismissAll: async () => banner?.remove(),
};
