import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { queryClient } from '../data/queryClient';
import { useNative } from '../native/NativeCapabilities';
import { initializeApp } from './initializeApp';

type Props = { children: ReactNode };

/** Renders `children` once the phone's stored state has been restored. */
export function SessionProvider({ children }: Props) {
  const native = useNative();
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    initializeApp(native).finally(() => setIsInitialized(true));
  }, [native]);

  return (
    isInitialized && (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    )
  );
}
