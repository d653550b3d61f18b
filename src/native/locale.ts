export type DeviceLocale = {
  /** BCP 47, with the device's region. */
  languageTag: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
};

export type LocaleService = { getLocale(): DeviceLocale };
