import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Contact } from '../src/native/contacts';
import type {
  PermissionName,
  PermissionStatus,
} from '../src/native/permissions';
import type { MapCamera } from '../src/utils/mercator';

/** The simulated phone. The device panel and end-to-end tests change it through `window.device`. */
export type DeviceState = {
  lat: number;
  lng: number;
  accuracyM: number;
  isMocked: boolean;
  isOnline: boolean;
  /** A closed app has no views and no socket. */
  isAppClosed: boolean;
  /** Incrementing it is a background wake-up. */
  wakeUpCount: number;
  permissions: Record<
    Exclude<PermissionName, 'preciseLocation'>,
    PermissionStatus
  >;
  /** Whether a granted `location` permission is approximate. */
  isApproximate: boolean;
  /** What the user answers to a permission prompt. */
  promptAnswer: PermissionStatus;
  contacts: Contact[];
  /** The QR code in front of the camera. */
  qrText: string | null;
  /** How the store answers a purchase. */
  purchaseOutcome: 'success' | 'cancel' | 'failure' | 'pending' | 'unavailable';
  /** What the phone's store account has bought. */
  purchase: { accountId: string; purchaseKey: string } | null;
  hasBasemap: boolean;
  /** The camera of the map that moved last. */
  mapCamera: MapCamera | null;
  /** What the app has handed to the phone, oldest first. */
  outputs: { kind: string; value: string }[];
};

export const useDevice = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      lat: 43.7696,
      lng: 11.2558,
      accuracyM: 8,
      isMocked: false,
      isOnline: true,
      isAppClosed: false,
      wakeUpCount: 0,
      permissions: {
        location: 'granted',
        camera: 'granted',
        contacts: 'requestable',
        notifications: 'requestable',
      },
      isApproximate: false,
      promptAnswer: 'granted',
      contacts: [
        { id: '1', name: 'Priya Nair', emails: ['Priya@example.com'] },
        { id: '2', name: 'Jonas Berg', emails: ['jonas@example.com'] },
        { id: '3', name: 'Olga Petrova', emails: ['olga@example.com'] },
      ],
      qrText: null,
      purchaseOutcome: 'success',
      purchase: null,
      hasBasemap: true,
      mapCamera: null,
      outputs: [],
    }),
    { name: 'device' },
  ),
);

export async function recordOutput(kind: string, value: string): Promise<void> {
  useDevice.setState(({ outputs }) => ({
    outputs: [...outputs.slice(-19), { kind, value }],
  }));
}

declare global {
  interface Window {
    device: typeof useDevice;
  }
}

window.device = useDevice;
// The panel is another document, which shares this state through localStorage.
window.addEventListener(
  'storage',
  event => event.key === 'device' && useDevice.persist.rehydrate(),
);
