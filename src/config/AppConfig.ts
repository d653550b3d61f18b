export type AppConfig = {
  /** The API's origin and path prefix, without a trailing slash. */
  apiUrl: string;
  /** Shown on the legal screens and in Settings. */
  contactEmail: string;
};

export const DEEP_LINK_PREFIX = 'hereabouts://';
