import { AppState } from 'react-native';

import { appStateService } from './app-state-service';

it.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
] as const)('reports the %s state as %j', (state, expectedCalls) => {
  const listener = jest.fn();
  appStateService.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
