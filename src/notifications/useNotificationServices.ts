export function useNotificationServices(): void {}
