import { onlineManager } from '@tanstack/react-query';

import { listDuePushes } from '../api/generated';
import { readData } from '../api/httpClient';
import { useSessionStore } from '../auth/sessionStore';
import '../i18n';
import type { NativeCapabilities } from '../native/NativeCapabilities';
import { deliverPush } from '../notifications/deliverPush';
import { sendOutbox } from '../outbox/sender';
import { initializeApp } from './initializeApp';

/**
 * Delivers the due pushes and sends the outbox, with or without mounted components. It must not
 * read the location, nor wait for a timer, which Android pauses in the background.
 */
export async function handleWakeUp(native: NativeCapabilities): Promise<void> {
  await initializeApp(native);
  if (!useSessionStore.getState().session) {
    return;
  }
  const { notificationIds } = await readData(listDuePushes());
  // The server has responded. A stale offline state would keep the outbox from sending.
  onlineManager.setOnline(true);
  await Promise.allSettled([
    ...notificationIds.map(id => deliverPush(native, id)),
    sendOutbox(native.files),
  ]);
}
