export const saves = {} as const;

export const saveErrors = {} as const;
