import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '../../../components/common/SectionHeader';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useUnitStore } from '../../../stores/units';

const PREFERENCES = ['device', 'metric', 'imperial'] as const;

export function UnitSettings() {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('settings.units.title')} />
      <SegmentedControl
        label={t('settings.units.title')}
        options={PREFERENCES.map(value => ({
          value,
          label: t(`settings.units.${value}`),
        }))}
        value={useUnitStore(state => state.preference)}
        onChange={preference => useUnitStore.setState({ preference })}
      />
    </View>
  );
}
