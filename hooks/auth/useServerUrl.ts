import { create } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSessionState } from '@/context/SessionContext';

const useChosenUrlStore = create<{ chosenUrl: string | null }>(() => ({ chosenUrl: null }));

export function chooseServerUrl(chosenUrl: string | null): void {
  useChosenUrlStore.setState({ chosenUrl });
}

/** The server that the signed-out screens talk to: the chosen one, the last one used, or the default. */
export function useServerUrl(): string | null {
  const { defaultServerUrl } = useServices();
  const session = useSessionState();
  const chosenUrl = useChosenUrlStore((state) => state.chosenUrl);
  return chosenUrl ?? (session.status === 'signed_out' ? session.lastServerUrl : null) ?? defaultServerUrl;
}
