export const areas = {} as const;

export const areaErrors = {} as const;
