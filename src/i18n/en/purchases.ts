export const purchases = {} as const;

export const purchaseErrors = {} as const;
