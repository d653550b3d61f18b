export const notifications = {} as const;

export const notificationErrors = {} as const;
