import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { ListOverview } from '../../../../components/list/ListOverview';
import { Panel } from '../../../../components/sheets/Panel';
import {
  setMapMode,
  useMapStore,
  useMyMapTab,
  type MyMapTab,
} from '../../../../stores/map';
import { spacing } from '../../../../styles/tokens';
import { SectionList } from './SectionList';

const TABS: MyMapTab[] = ['saved', 'been', 'private', 'lists'];

export function MyMapPanel() {
  const { t } = useTranslation();
  const tab = useMyMapTab();
  // A screen that opens My Map at a position of its own keeps that view.
  const [shouldFitMap, setShouldFitMap] = useState(
    () => useMapStore.getState().pendingFocus === null,
  );

  function selectTab(newTab: MyMapTab) {
    setShouldFitMap(true);
    setMapMode({ type: 'myMap', tab: newTab });
  }

  return (
    <Panel>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('saves.sectionsLabel')}
          options={TABS.map(value => ({
            value,
            label: t(`saves.sections.${value}`),
          }))}
          value={tab}
          onChange={selectTab}
        />
      </View>
      {tab === 'lists' ? (
        <ListOverview />
      ) : (
        <SectionList key={tab} section={tab} shouldFitMap={shouldFitMap} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg } });
