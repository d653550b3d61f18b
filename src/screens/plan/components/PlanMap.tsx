import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PlanDay } from '../../../api/generated';
import { AppMap, type AppMapHandle } from '../../../components/map/AppMap';
import { PlaceMarker } from '../../../components/map/PlaceMarker';
import { usePanelTopInset } from '../../../components/sheets/Panel';
import { useMapCenter } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useNative } from '../../../native/NativeCapabilities';
import { useTheme } from '../../../styles/theme';
import { sizes, spacing } from '../../../styles/tokens';
import { findNextStop, listPlaces } from '../planStops';
import { PLAN_PANEL_FRACTION } from './PlanPanel';

const MAX_ZOOM = 17;

type Props = { day: PlanDay };

/** A separate map instance keeps its camera while Place Detail is open. */
export function PlanMap({ day }: Props) {
  const { map } = useNative();
  const { colors } = useTheme();
  const { openPlace } = useOpenScreen();
  const fallbackCenter = useMapCenter();
  const { height } = useWindowDimensions();
  const topInset = usePanelTopInset();
  const mapRef = useRef<AppMapHandle>(null);
  const places = listPlaces([day]);
  const nextPlace = findNextStop(day)?.place;
  const positions = places.map(({ lat, lng }) => ({ lat, lng }));
  const nextIndex = nextPlace ? places.indexOf(nextPlace) : places.length;
  const walkedPositions = positions.slice(0, nextIndex);
  const remainingPositions = positions.slice(Math.max(0, nextIndex - 1));
  const focus = {
    positions: positions.length > 0 ? positions : [fallbackCenter],
    maxZoom: MAX_ZOOM,
    insets: {
      top: topInset + sizes.marker,
      bottom: (height - topInset) * PLAN_PANEL_FRACTION + spacing.lg,
    },
  };

  // Only a different set of places moves the camera; a refetch or a new order does not.
  const placeSetKey = places
    .map(place => place.id)
    .sort()
    .join();
  const focusDay = useEffectEvent(() => mapRef.current?.focus(focus));
  useEffect(() => focusDay(), [placeSetKey]);

  return (
    <AppMap ref={mapRef} initialView={focus}>
      {walkedPositions.length > 1 && (
        <map.Route positions={walkedPositions} color={colors.success} />
      )}
      {remainingPositions.length > 1 && (
        <map.Route positions={remainingPositions} color={colors.text} />
      )}
      {day.stops.map(
        ({ place, isVisited }, index) =>
          place && (
            <PlaceMarker
              key={place.id}
              placeId={place.id}
              lat={place.lat}
              lng={place.lng}
              title={place.title}
              photoKey={place.photoKey}
              category={place.category}
              badgeText={isVisited ? undefined : String(index + 1)}
              saveKind={isVisited ? 'been' : null}
              ringColor={place === nextPlace ? colors.brand : null}
              onPress={openPlace}
            />
          ),
      )}
    </AppMap>
  );
}
