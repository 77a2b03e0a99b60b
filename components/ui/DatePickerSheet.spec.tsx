import { fireEvent, screen } from '@testing-library/react-native';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { renderScreen } from '@/tests/support/render-screen';

async function renderSheet(): Promise<jest.Mock> {
  const onSelect = jest.fn();
  await renderScreen(
    <DatePickerSheet isOpen title="Due" day="2027-03-10" onSelect={onSelect} onClose={jest.fn()} />,
  );
  return onSelect;
}

it('selects the initial day with Done', async () => {
  const onSelect = await renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('2027-03-10');
});

it('selects only the last of the days that the picker reported', async () => {
  const onSelect = await renderSheet();

  fireEvent(screen.getByTestId('date-picker'), 'select', '2028-03-10');
  fireEvent(screen.getByTestId('date-picker'), 'select', '2028-03-21');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2028-03-21']]);
});
