import type { LocalNotifications } from '../../src/native/notifications';
import { recordOutput } from '../device';

export const fakeNotifications: LocalNotifications = {
  show: notification => recordOutput('notification', notification.title),
  subscribeToPresses: () => () => {},
  dismissAll: async () => {},
};
