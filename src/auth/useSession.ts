import { useState } from 'react';

import type { Account } from '../api/generated';
import { useSessionStore, type Session } from './sessionStore';

/** For signed-in screens. Returns the initial session while the screen unmounts after sign-out. */
export function useSession(): Session {
  const session = useSessionStore(state => state.session);
  const [initialSession] = useState(session);
  const availableSession = session ?? initialSession;
  if (!availableSession) {
    throw new Error('useSession requires a signed-in user');
  }
  return availableSession;
}

export function useAccount(): Account {
  return useSession().account;
}
