import { watchPositionAsync } from 'expo-location';

import { locationService } from './location-service';

const mockSubscription = { remove: jest.fn() };
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: async () => ({
    coords: { latitude: -26.2, longitude: 28.04, accuracy: 6 },
    timestamp: 1000,
  }),
  watchPositionAsync: jest.fn(async () => mockSubscription),
}));

it('converts a fix to a position', async () => {
  expect(await locationService.getCurrentPosition()).toEqual({
    lat: -26.2,
    lng: 28.04,
    accuracyMetres: 6,
    timestamp: 1000,
  });
});

it('asks for fixes while the device stands still', async () => {
  await locationService.watchPosition(jest.fn());

  expect(jest.mocked(watchPositionAsync).mock.lastCall?.[0]).toMatchObject({ distanceInterval: 0 });
});

it('stops watching on unsubscribe', async () => {
  const unsubscribe = await locationService.watchPosition(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalled();
});
