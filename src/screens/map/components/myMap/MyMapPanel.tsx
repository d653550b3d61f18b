import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/common/IconButton';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { useMapBottomInset } from '../../../../components/map/bottomInset';
import { Panel } from '../../../../components/sheets/Panel';
import { setMapMode, useMyMapTab, type MyMapTab } from '../../../../stores/map';
import { clearPlaceFilter } from '../../../../stores/placeFilter';
import { spacing } from '../../../../styles/tokens';
import { ListsTab, PlansTab } from './ContainerTabs';
import { VisitHistory } from './history/VisitHistory';
import { PrivateTab, SavedTab } from './PlaceTabs';
import { useAddPrivatePlace } from './useAddPrivatePlace';

/** Leaves room for places below the filter, and stays under a fitted marker. */
const HEIGHT_FRACTION = 0.63;

const TABS: Record<MyMapTab, ComponentType> = {
  saved: SavedTab,
  been: VisitHistory,
  private: PrivateTab,
  lists: ListsTab,
  plans: PlansTab,
};

export function MyMapPanel() {
  const { t } = useTranslation();
  const tab = useMyMapTab();
  const Tab = TABS[tab];
  useEffect(() => clearPlaceFilter, []);

  return (
    <>
      <AddButton />
      <Panel fraction={HEIGHT_FRACTION}>
        <View style={styles.tabs}>
          <SegmentedControl<MyMapTab>
            label={t('saves.sectionsLabel')}
            options={(Object.keys(TABS) as MyMapTab[]).map(value => ({
              value,
              label: t(`saves.sections.${value}`),
            }))}
            value={tab}
            onChange={newTab => setMapMode({ type: 'myMap', tab: newTab })}
          />
        </View>
        <Tab />
      </Panel>
    </>
  );
}

function AddButton() {
  const { t } = useTranslation();
  const bottom = useMapBottomInset() + spacing.md;
  return (
    <IconButton
      icon="add"
      variant="floating"
      label={t('myMap.addPlace')}
      onPress={useAddPrivatePlace()}
      style={[styles.addButton, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  addButton: { position: 'absolute', right: spacing.md },
});
