import { InboxScreen } from '../../screens/notifications/InboxScreen';

export const notificationScreens = {
  Inbox: { screen: InboxScreen, linking: 'notifications' },
};
