import { setTimeout as delay } from 'node:timers/promises';

import type { RequestInterceptor } from '@/tests/support/test-network';

import type { Random } from './random';

const MAX_DELAY_MS = 30;

export type NetworkFaults = {
  intercept: RequestInterceptor;
  /** Resolves when every late request has reached the server. */
  waitForLateRequests(): Promise<unknown>;
};

const failRequest = (): Promise<never> => Promise.reject(new TypeError('Network request failed'));

/** Drops, delays and repeats about a fifth of the requests, and expires the access token now and then. */
export function createNetworkFaults(random: Random): NetworkFaults {
  const lateRequests = new Set<Promise<unknown>>();
  const waitForRandomDelay = (): Promise<void> => delay(random.nextInteger(MAX_DELAY_MS));

  const faults: RequestInterceptor[] = [
    function dropRequest() {
      return failRequest();
    },
    async function dropResponse(_request, send) {
      await (await send()).arrayBuffer();
      return failRequest();
    },
    async function delayResponse(_request, send) {
      const response = await send();
      await waitForRandomDelay();
      return response;
    },
    async function repeatRequest(_request, send) {
      const [first, second] = await Promise.all([send(), send()]);
      await first.arrayBuffer();
      return second;
    },
    function deliverAfterTimeout({ url, init }) {
      const lateRequest = waitForRandomDelay()
        .then(() => fetch(url, { ...init, signal: null }))
        .then((response) => response.arrayBuffer())
        .catch(() => undefined)
        .finally(() => lateRequests.delete(lateRequest));
      lateRequests.add(lateRequest);
      return failRequest();
    },
    function expireToken({ url, init }) {
      return fetch(url, { ...init, headers: { ...init.headers, Authorization: 'Bearer expired' } });
    },
  ];

  return {
    intercept: (request, send) => (random.nextBoolean(0.2) ? random.pickItem(faults)(request, send) : send()),
    waitForLateRequests: () => Promise.all(lateRequests),
  };
}
