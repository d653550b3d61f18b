import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMap, type AppMapHandle } from '../../components/map/AppMap';
import { useBackButton } from '../../hooks/useBackButton';
import {
  setMapMode,
  setMapViewport,
  useLastCameraStore,
  useMapStore,
  type MapMode,
} from '../../stores/map';
import { AreaLayer } from './components/areas/AreaLayer';
import { AreaPanel } from './components/areas/AreaPanel';
import { ExploreLayer } from './components/explore/ExploreLayer';
import { ExplorePanel } from './components/explore/ExplorePanel';
import { MapTopBar } from './components/MapTopBar';
import { MeetupLayer } from './components/meetups/MeetupLayer';
import { MeetupsPanel } from './components/meetups/MeetupsPanel';
import { MyMapLayer } from './components/myMap/MyMapLayer';
import { MyMapPanel } from './components/myMap/MyMapPanel';
import { SelectionLayer, SelectionPanel } from './components/Selection';
import { useInitialCentering } from './hooks/useInitialCentering';
import { useOpenAreaAt } from './hooks/useOpenAreaAt';

const WORLD_CAMERA = { lat: 30, lng: 10, zoom: 2 };

const SELECTION = { Layer: SelectionLayer, Panel: SelectionPanel };

/** Each mode draws a layer inside the map and a panel over it. */
const MODES: Record<
  MapMode['type'],
  { Layer: ComponentType; Panel: ComponentType }
> = {
  explore: { Layer: ExploreLayer, Panel: ExplorePanel },
  myMap: { Layer: MyMapLayer, Panel: MyMapPanel },
  meetups: { Layer: MeetupLayer, Panel: MeetupsPanel },
  areas: { Layer: AreaLayer, Panel: AreaPanel },
  list: SELECTION,
  userPlaces: SELECTION,
  places: SELECTION,
};

export function MapScreen() {
  const navigation = useNavigation();
  const mapRef = useRef<AppMapHandle>(null);
  const mode = useMapStore(state => state.mode.type);
  const panelKey = useMapStore(state => state.panelKey);
  const pendingFocus = useMapStore(
    state => state.viewport && state.pendingFocus,
  );
  const [initialCamera] = useState(
    () => useLastCameraStore.getState().camera ?? WORLD_CAMERA,
  );
  const openAreaAt = useOpenAreaAt();
  const { Layer, Panel } = MODES[mode];
  useInitialCentering();
  useBackButton(mode !== 'explore', () => setMapMode({ type: 'explore' }));

  useEffect(() => {
    if (pendingFocus) {
      mapRef.current?.focus(pendingFocus);
      useMapStore.setState({ pendingFocus: null });
    }
  }, [pendingFocus]);

  return (
    <View style={styles.screen}>
      <AppMap
        ref={mapRef}
        initialView={initialCamera}
        onViewportChange={setMapViewport}
        onPress={mode === 'areas' ? openAreaAt : undefined}
        onLongPress={position =>
          navigation.navigate('PrivatePlace', { position })
        }
      >
        <Layer />
      </AppMap>
      <MapTopBar />
      <Panel key={panelKey} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
