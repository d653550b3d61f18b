import { createPersistedAccountStore } from './accountStores';

/** Unsent composer text, by chat id. */
export const useChatDrafts = createPersistedAccountStore<
  Record<string, string | undefined>
>('chatDrafts', {});

export function setChatDraft(chatId: string, text: string): void {
  useChatDrafts.setState({ [chatId]: text || undefined });
}
