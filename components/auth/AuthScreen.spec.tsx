import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { renderScreen } from '@/tests/support/render-screen';

async function renderInWindow(height: number): Promise<void> {
  Dimensions.set({ window: { width: 320, height, scale: 2, fontScale: 1 } });
  await renderScreen(
    <AuthScreen title="Welcome" subtitle="Choose a password.">
      {null}
    </AuthScreen>,
  );
}

it('shows the logo in a tall window', async () => {
  await renderInWindow(844);

  expect(screen.getByTestId('app-logo')).toBeOnTheScreen();
});

it('omits the logo in a short window', async () => {
  await renderInWindow(568);

  expect(screen.queryByTestId('app-logo')).toBeNull();
});
