import { openSocket } from '@/services/device/open-socket';
import type { NetworkService } from '@/services/services';

import { getSettings, subscribeToSetting } from '../settings-store';

const SLOW_DELAY_MS = 2_500;
const ABNORMAL_CLOSE_CODE = 1006;

function isServerReachable(): boolean {
  return ['online', 'slow'].includes(getSettings().networkMode);
}

function assertConnected(): void {
  if (getSettings().networkMode === 'offline') throw new TypeError('Network request failed');
}

export const networkStandIn: NetworkService = {
  async fetch(url, init) {
    if (getSettings().networkMode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    assertConnected();
    if (getSettings().networkMode === 'refusing') return new Response('Service Unavailable', { status: 503 });
    const response = await fetch(url, init);
    // Going offline during a request loses its response.
    assertConnected();
    return response;
  },

  openSocket(url, listeners) {
    if (!isServerReachable()) {
      setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
      return { send: () => undefined, close: () => undefined };
    }
    const unsubscribe = subscribeToSetting('networkMode', () => {
      if (!isServerReachable()) socket.close();
    });
    const socket = openSocket(url, {
      ...listeners,
      onClose(code) {
        unsubscribe();
        listeners.onClose(code);
      },
    });
    return socket;
  },

  subscribeToConnectivity(listener) {
    const notifyListener = (): void => listener(getSettings().networkMode !== 'offline');
    notifyListener();
    return subscribeToSetting('networkMode', notifyListener);
  },
};
