import { notificationAsync } from 'expo-haptics';

import { playHaptic } from './play-haptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

it.each(['success', 'warning', 'error'] as const)('plays the %s notification', (pattern) => {
  playHaptic(pattern);

  expect(notificationAsync).toHaveBeenLastCalledWith(pattern);
});
