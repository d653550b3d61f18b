import { useEffect, useEffectEvent, useRef } from 'react';

import type { PlanDay } from '../../../api/generated';
import { AppMap, type AppMapHandle } from '../../../components/map/AppMap';
import { PlaceMarker } from '../../../components/map/PlaceMarker';
import { PANEL_FRACTION } from '../../../components/sheets/Panel';
import { useMapCenter } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useNative } from '../../../native/NativeCapabilities';
import { useTheme } from '../../../styles/theme';

const MAX_ZOOM = 17;

type Props = { day: PlanDay };

/** A map of its own, which nothing moves while a place is open on top of it. */
export function PlanMap({ day }: Props) {
  const { map } = useNative();
  const { colors } = useTheme();
  const { openPlace } = useOpenScreen();
  const fallbackCenter = useMapCenter();
  const mapRef = useRef<AppMapHandle>(null);
  const places = day.stops.flatMap(stop => stop.place ?? []);
  const positions = places.map(({ lat, lng }) => ({ lat, lng }));
  const focus = {
    positions: positions.length > 0 ? positions : [fallbackCenter],
    maxZoom: MAX_ZOOM,
    coveredFraction: PANEL_FRACTION,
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
      {positions.length > 1 && (
        <map.Route positions={positions} color={colors.text} />
      )}
      {day.stops.map(
        ({ place }, index) =>
          place && (
            <PlaceMarker
              key={place.id}
              placeId={place.id}
              lat={place.lat}
              lng={place.lng}
              title={place.title}
              photoKey={place.photoKey}
              category={place.category}
              badgeText={String(index + 1)}
              onPress={openPlace}
            />
          ),
      )}
    </AppMap>
  );
}
