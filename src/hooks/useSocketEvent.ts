import { useEffect, useEffectEvent } from 'react';

import type { ServerEvent } from '../api/generated';
import { subscribeToSocket } from '../stores/socket';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

/** `auth:ok` is emitted at every connect and reconnect, when missed data must be refetched. */
export function useSocketEvent<Type extends ServerEvent['type']>(
  type: Type,
  onEvent: (event: EventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) {
      onEvent(event as EventOfType<Type>);
    }
  });

  useEffect(() => subscribeToSocket(event => handleEvent(event)), []);
}
