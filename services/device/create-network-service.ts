import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/services';

import { appStateService } from './app-state-service';
import { openSocket } from './open-socket';

export function createNetworkService(): NetworkService {
  // The default probe contacts a third party, and a server on a private network needs no internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no connectivity changes to a suspended app, so the last state can be stale on its return.
  appStateService.subscribeToForeground((isInForeground) => {
    if (isInForeground) void NetInfo.refresh();
  });

  return {
    fetch: (url, init) => fetch(url, init),
    openSocket,
    // `isConnected` is null while the state is unknown, and a request is then worth attempting.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
