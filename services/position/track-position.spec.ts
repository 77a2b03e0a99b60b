import { trackContinuousFixes, trackSingleFix } from '@/services/position/track-position';
import type { LocationService, PermissionStatus, Position } from '@/services/services';

const POSITION: Position = { lat: 1, lng: 2, accuracyMetres: 6, timestamp: 0 };
const listener = jest.fn();

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

function createLocationService(overrides: Partial<LocationService>): LocationService {
  return {
    requestPermission: async () => 'granted',
    getCurrentPosition: async () => POSITION,
    watchPosition: async () => () => undefined,
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
});

afterEach(() => jest.useRealTimers());

describe('trackSingleFix', () => {
  it('gives up after 10 s and ignores a later fix', async () => {
    trackSingleFix(
      createLocationService({ getCurrentPosition: () => resolveAfter(10_001, POSITION) }),
      listener,
    );
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{ status: 'unavailable', position: null }]]);
  });

  it('does not count the permission prompt toward the timeout', async () => {
    const location = createLocationService({
      requestPermission: () => resolveAfter<PermissionStatus>(30_000, 'granted'),
      getCurrentPosition: () => resolveAfter(9_999, POSITION),
    });
    trackSingleFix(location, listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{ status: 'found', position: POSITION }]]);
  });

  it('reports a denied permission', async () => {
    trackSingleFix(createLocationService({ requestPermission: async () => 'denied' }), listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{ status: 'denied', position: null }]]);
  });

  it('reports that positioning is switched off', async () => {
    trackSingleFix(
      createLocationService({ getCurrentPosition: () => Promise.reject(new Error('Off')) }),
      listener,
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[{ status: 'unavailable', position: null }]]);
  });
});

describe('trackContinuousFixes', () => {
  it('expires a fix after 2 minutes', async () => {
    const watchPosition: LocationService['watchPosition'] = async (onFix) => {
      onFix(POSITION);
      return () => undefined;
    };
    trackContinuousFixes(createLocationService({ watchPosition }), listener);

    await jest.advanceTimersByTimeAsync(119_999);
    expect(listener).toHaveBeenLastCalledWith({ status: 'found', position: POSITION });
    await jest.advanceTimersByTimeAsync(1);
    expect(listener).toHaveBeenLastCalledWith({ status: 'unavailable', position: null });
  });

  it('ends a watch that starts after the screen has closed', async () => {
    const stopWatching = jest.fn();
    const stop = trackContinuousFixes(
      createLocationService({ watchPosition: () => resolveAfter(50, stopWatching) }),
      listener,
    );
    await jest.advanceTimersByTimeAsync(10);

    stop();
    await jest.runAllTimersAsync();

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });
});
