import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { renderScreen } from '@/tests/support/render-screen';

const PRIYA = { id: 'priya', title: 'Priya Nair' };
const LEA = { id: 'lea', title: 'Léa Moreau' };

async function renderPicker(
  props: Partial<ComponentProps<typeof PickerSheet>> = {},
): Promise<Record<'onSelect' | 'onClose' | 'onAdd', jest.Mock>> {
  const { onSelect, onClose, onAdd } = { onSelect: jest.fn(), onClose: jest.fn(), onAdd: jest.fn() };
  const addAction = { getLabel: (text: string) => (text === '' ? null : `Add ${text}`), onPress: onAdd };
  await renderScreen(
    <PickerSheet
      isOpen
      title="Person"
      options={[PRIYA, LEA]}
      {...{ addAction, onSelect, onClose }}
      {...props}
    />,
  );
  return { onSelect, onClose, onAdd };
}

it('lists a recent option first and only once', async () => {
  await renderPicker({ recentOptions: [LEA] });

  const rows = screen.getAllByRole('radio');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent('Léa Moreau');
});

it('filters without regard to case and accents', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search'), 'LEA');

  expect(screen.getByRole('radio')).toHaveTextContent('Léa Moreau');
});

it('offers to add the search text', async () => {
  const { onAdd } = await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search'), ' Tunde ');
  fireEvent.press(screen.getByRole('button', { name: 'Add Tunde' }));

  expect(onAdd).toHaveBeenCalledWith('Tunde');
});

it('closes after a single choice', async () => {
  const { onSelect, onClose } = await renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: 'Priya Nair' }));

  expect(onSelect).toHaveBeenCalledWith(PRIYA);
  expect(onClose).toHaveBeenCalled();
});

it('stays open for multiple choices', async () => {
  const { onClose } = await renderPicker({ isMultiple: true });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Priya Nair' }));

  expect(onClose).not.toHaveBeenCalled();
});
