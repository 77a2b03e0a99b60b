import { createDeviceServices } from './create-device-services';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-GB' }],
}));

it('takes the random bytes of a UUID from expo-crypto', () => {
  expect(createDeviceServices(null).createUuid()).toBe('abababab-abab-4bab-abab-abababababab');
});

it('lists the locales in order of preference', () => {
  expect(createDeviceServices(null).getDeviceLocales()).toEqual(['fr-CA', 'en-GB']);
});
