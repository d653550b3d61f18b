export const meetups = {} as const;

export const meetupErrors = {} as const;
