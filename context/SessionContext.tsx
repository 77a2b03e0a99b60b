import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from '@/services/account/session-manager';
import { startAccount } from '@/services/account/start-account';

export const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services, startAccount));
  useEffect(() => void manager.restoreSession(), [manager]);
  return <SessionContext value={manager}>{children}</SessionContext>;
}

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext);
  if (manager === null) throw new Error('useSessionManager requires a SessionProvider');
  return manager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}
