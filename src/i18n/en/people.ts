export const people = {} as const;

export const peopleErrors = {} as const;
