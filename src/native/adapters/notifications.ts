import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import { lightColors } from '../../styles/tokens';
import type { LocalNotifications, NotificationData } from '../notifications';

const CHANNEL_ID = 'activity';

let pressListener: ((data: NotificationData) => void) | null = null;
let pendingPress: NotificationData | null = null;
let lastPressedId: string | undefined;

/** The press that launches the app arrives twice: as an event and as the initial notification. */
function reportPress(notification: Notification | undefined): void {
  if (!notification || notification.id === lastPressedId) {
    return;
  }
  lastPressedId = notification.id;
  const data = (notification.data ?? {}) as NotificationData;
  if (pressListener) {
    pressListener(data);
  } else {
    pendingPress = data;
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/**
 * Call before React mounts. It registers for foreground events too, because iOS emits the launch
 * press as one, whether or not anything listens yet.
 */
export function registerBackgroundPressHandler(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** On Android, Notifee renders titles and bodies as HTML, and they hold users' text. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

export const notifeeNotifications: LocalNotifications = {
  async show(notification) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('notifications.channelName'),
      // A lower importance shows no banner.
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      ...notification,
      title: formatText(notification.title),
      body: formatText(notification.body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.accent,
        pressAction: { id: 'default' },
      },
    });
  },

  subscribeToPresses(onPress) {
    pressListener = onPress;
    if (pendingPress) {
      onPress(pendingPress);
      pendingPress = null;
    }
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
    return () => {
      pressListener = null;
    };
  },

  async dismissAll() {
    pendingPress = null;
    await notifee.cancelAllNotifications();
  },
};
