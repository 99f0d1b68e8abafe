import { createContext, useContext } from 'react';

import type { Session } from '@shell/session/session';

export const ActiveSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(ActiveSessionContext);
  if (!session) {
    throw new Error('useSession was called outside ActiveSessionContext.');
  }
  return session;
}
