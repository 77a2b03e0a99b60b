import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { RenderErrorScreen } from '@/components/screens/RenderErrorScreen';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/locales/i18n';

function BrokenScreen(): never {
  throw new Error('Expected render failure');
}

it('returns to Home from a screen that always throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  renderRouter({
    _layout: () => <Stack />,
    '(app)/_layout': { default: () => <Stack />, ErrorBoundary: RenderErrorScreen },
    '(app)/index': () => <Text>Home</Text>,
    '(app)/scan': BrokenScreen,
  });
  await act(async () => router.push('/scan'));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: i18n.t('actions.tryAgain') })));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
