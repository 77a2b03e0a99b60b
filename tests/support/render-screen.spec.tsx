import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useProfile } from '@/hooks/useProfile';
import { renderScreen } from '@/tests/support/render-screen';

function RoleButton(): ReactElement {
  return <Button label={useProfile().role} onPress={() => router.push('/asset/1?tab=history')} />;
}

it('renders for an account of the given role', async () => {
  await renderScreen(<RoleButton />, { role: 'controller' });

  expect(await screen.findByRole('button', { name: 'controller' })).toBeOnTheScreen();
});

it('reports the route that the screen opens', async () => {
  const { getRoute } = await renderScreen(<RoleButton />);

  fireEvent.press(screen.getByRole('button'));

  expect(getRoute()).toBe('/asset/1?tab=history');
});
