import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CheckedOutScreen } from '@/components/screens/checkout/CheckedOutScreen';
import { buildHeldRadio, LEA, PRIYA, storeCustodyRows } from '@/tests/support/arrange-custody';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

function renderList(): Promise<RenderedScreen> {
  const assets = [
    buildHeldRadio('R-1', LEA),
    buildHeldRadio('R-2', PRIYA, { due_at: '2020-01-01T23:59:59.999Z' }),
  ];
  return renderScreen(<CheckedOutScreen />, { arrange: (account) => storeCustodyRows(account, assets) });
}

it('narrows the list to overdue assets', async () => {
  await renderList();
  await screen.findByText('Radio R-1');

  fireEvent.press(await screen.findByRole('radio', { name: 'Overdue · 1' }));

  await screen.findByText('Radio R-2');
  await waitFor(() => expect(screen.queryByText('Radio R-1')).toBeNull());
});

it('opens the page of a person who is found by staff number', async () => {
  const { getRoute } = await renderList();
  fireEvent.press(screen.getByRole('button', { name: 'Find a person' }));

  fireEvent.changeText(await screen.findByLabelText('Search'), 'S-17');
  fireEvent.press(await screen.findByRole('radio', { name: /Priya Nair/ }));

  await waitFor(() => expect(getRoute()).toBe(`/person/${PRIYA.id}`));
});
