export function useUnreadChatCount(): number {
  return 0;
}
