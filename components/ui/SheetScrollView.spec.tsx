import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';

import { SheetScrollView } from '@/components/ui/SheetScrollView';

it('scrolls the focused input and its label into view when the keyboard has opened on iOS', () => {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, 300, 350, 48),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  render(<SheetScrollView>{null}</SheetScrollView>);

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 252 });
});
