import { v4 as createUuid } from 'uuid';

import { calculateDistanceM, type Position } from '../utils/geo';
import { createPersistedAccountStore } from './accountStores';

export const ZONE_RADII_M = [200, 500, 1_000] as const;

type PrivateZone = Position & {
  id: string;
  name: string;
  radiusM: number;
};

/** Never sent to the server. */
export const usePrivateZones = createPersistedAccountStore<{
  zones: PrivateZone[];
  hasAnsweredHomeQuestion: boolean;
}>('privateZones', { zones: [], hasAnsweredHomeQuestion: false });

/** Replaces the zone with the same `id`, or adds one. */
export function savePrivateZone({
  id = createUuid(),
  name,
  lat,
  lng,
  radiusM,
}: Omit<PrivateZone, 'id'> & { id?: string }): void {
  const zone = { id, name, lat, lng, radiusM };
  usePrivateZones.setState(({ zones }) => ({
    zones: zones.some(other => other.id === id)
      ? zones.map(other => (other.id === id ? zone : other))
      : [...zones, zone],
  }));
}

export function deletePrivateZone(id: string): void {
  usePrivateZones.setState(({ zones }) => ({
    zones: zones.filter(zone => zone.id !== id),
  }));
}

export function usePrivateZoneAt(position: Position): PrivateZone | undefined {
  return usePrivateZones(({ zones }) =>
    zones.find(zone => calculateDistanceM(zone, position) <= zone.radiusM),
  );
}
