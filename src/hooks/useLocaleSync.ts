import { useEffect } from 'react';

import { getDateOrder, setFormatSettings } from '../i18n/format';
import { useNative } from '../native/NativeCapabilities';
import { useUnitStore } from '../stores/units';
import { useIsAppActive } from './useIsAppActive';

/** Applies the device's locale and the unit preference, again whenever the app resumes. */
export function useLocaleSync(): void {
  const { locale } = useNative();
  const preference = useUnitStore(state => state.preference);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const { languageTag, usesMetricSystem, uses24HourClock } =
      locale.getLocale();
    const deviceUnitSystem = usesMetricSystem ? 'metric' : 'imperial';
    setFormatSettings({
      unitSystem: preference === 'device' ? deviceUnitSystem : preference,
      dateOrder: getDateOrder(languageTag),
      uses24HourClock,
    });
  }, [locale, preference, isAppActive]);
}
