export const lists = {} as const;

export const listErrors = {} as const;
