import type { LocalNotifications } from '../src/native/notifications';

export function createFakeNotifications(): LocalNotifications {
  return {
    show: jest.fn(async () => {}),
    subscribeToPresses: jest.fn(() => () => {}),
    dismissAll: jest.fn(async () => {}),
  };
}
