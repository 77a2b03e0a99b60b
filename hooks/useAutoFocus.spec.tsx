import { renderHook } from '@testing-library/react-native';
import { Platform, type TextInput } from 'react-native';

import { MOTION_DURATION_MS } from '@/constants/layout';
import { useAutoFocus } from '@/hooks/useAutoFocus';

afterEach(() => jest.restoreAllMocks());

it('leaves the focus to the `autoFocus` prop on iOS', () => {
  const { result } = renderHook(() => useAutoFocus({ current: null }, true));

  expect(result.current).toBe(true);
});

it('focuses the input after the entry animation on Android', () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  const focus = jest.fn();
  const inputRef = { current: { focus } as Partial<TextInput> as TextInput };
  const { result } = renderHook(() => useAutoFocus(inputRef, true));

  jest.advanceTimersByTime(MOTION_DURATION_MS);

  expect(result.current).toBe(false);
  expect(focus).toHaveBeenCalledTimes(1);
});
