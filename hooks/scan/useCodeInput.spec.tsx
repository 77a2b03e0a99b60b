import { act, renderHook } from '@testing-library/react-native';
import type { TextInput } from 'react-native';

import { useCodeInput } from '@/hooks/scan/useCodeInput';

it('clears the input only after the render that follows a submission', () => {
  const clear = jest.fn();
  const { result } = renderHook(() => useCodeInput(jest.fn()));
  result.current.ref.current = { clear } as Partial<TextInput> as TextInput;

  act(() => {
    result.current.onSubmitEditing();
    expect(clear).not.toHaveBeenCalled();
  });

  expect(clear).toHaveBeenCalledTimes(1);
});
