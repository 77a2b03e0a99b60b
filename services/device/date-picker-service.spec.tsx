import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogDatePicker, InlineDatePicker } from './date-picker-service';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = { day: '2027-03-10', locale: 'en', onSelect: jest.fn(), onCancel: jest.fn() };

beforeEach(() => jest.clearAllMocks());

it('shows the day in the time zone of the device', () => {
  render(<InlineDatePicker {...props} />);

  expect(screen.root).toHaveProp('value', new Date(2027, 2, 10));
});

it('reports the selected day in the time zone of the device', () => {
  render(<InlineDatePicker {...props} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2027, 2, 12, 23, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2027-03-12');
});

it('keeps the dialog open when a callback changes', () => {
  render(<DialogDatePicker {...props} />);

  screen.rerender(<DialogDatePicker {...props} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports a dismissed dialog', () => {
  render(<DialogDatePicker {...props} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onDismiss?.();

  expect(props.onCancel).toHaveBeenCalled();
});
