import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type { LocaleService } from '../locale';

export const nativeLocale: LocaleService = {
  getLocale: () => ({
    // iOS sets the region apart from the language, and formats follow the region.
    languageTag: `${getLocales()[0]?.languageCode ?? 'en'}-${getCountry()}`,
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  }),
};
