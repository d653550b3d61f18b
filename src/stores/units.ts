import type { UnitSystem } from '../i18n/format';
import { createPersistedAccountStore } from './accountStores';

type UnitPreference = UnitSystem | 'device';

export const useUnitStore = createPersistedAccountStore<{
  preference: UnitPreference;
}>('units', { preference: 'device' });
