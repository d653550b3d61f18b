export const chats = {} as const;

export const chatErrors = {} as const;
