export const plans = {} as const;

export const planErrors = {} as const;
