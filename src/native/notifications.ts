/** Stored with a notification and returned by its press, also after a restart. */
export type NotificationData = Record<string, string>;

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
};

export type LocalNotifications = {
  show(notification: LocalNotification): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(onPress: (data: NotificationData) => void): () => void;
  dismissAll(): Promise<void>;
};
