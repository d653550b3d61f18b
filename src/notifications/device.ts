import { v4 as createUuid } from 'uuid';

import { reportDevice } from '../api/generated';
import type { KeyValueStorage } from '../native/storage';
import { roundPosition, type Position } from '../utils/geo';
import { getTimeZone } from '../utils/timeZone';

const PUSH_TOKEN_KEY = 'pushToken';
/** 0.01 degrees of latitude is 1.1 km. */
const COARSE_POSITION_DIGITS = 2;

/** With no push vendor to issue one, the token is a random id that lasts until sign-out. */
async function loadPushToken(storage: KeyValueStorage): Promise<string> {
  const token = (await storage.getItem(PUSH_TOKEN_KEY)) ?? createUuid();
  await storage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

export async function sendDeviceReport(
  storage: KeyValueStorage,
  position: Position | null,
  canShowPushes: boolean,
): Promise<void> {
  await reportDevice({
    body: {
      timeZone: getTimeZone(),
      position: position && roundPosition(position, COARSE_POSITION_DIGITS),
      pushToken: canShowPushes ? await loadPushToken(storage) : null,
    },
  });
}
