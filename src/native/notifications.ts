export type LocalNotification = { id: string; title: string; body: string };

export type LocalNotifications = {
  show(notification: LocalNotification): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(onPress: (notificationId: string) => void): () => void;
  dismissAll(): Promise<void>;
};
