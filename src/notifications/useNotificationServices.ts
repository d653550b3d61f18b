import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocketEvent } from '../hooks/useSocketEvent';
import { useNative } from '../native/NativeCapabilities';
import { deliverPush } from './deliverPush';
import { useOpenTarget } from './targets';
import { useDeviceReport } from './useDeviceReport';

export function useNotificationServices(): void {
  const native = useNative();
  const openTarget = useOpenTarget();
  const delivery = useMutation({
    mutationFn: (notificationId: string) => deliverPush(native, notificationId),
    meta: { handledErrors: 'all' },
  });

  useDeviceReport();
  useSocketEvent('notification:new', event =>
    delivery.mutate(event.notificationId),
  );
  useEffect(
    () => native.notifications.subscribeToPresses(openTarget),
    [native, openTarget],
  );
}
