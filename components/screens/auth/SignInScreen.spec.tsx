import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { SignInScreen } from '@/components/screens/auth/SignInScreen';
import { SessionContext } from '@/context/SessionContext';
import { chooseServerUrl } from '@/hooks/auth/useServerUrl';
import type { SessionManager } from '@/services/account/session-manager';
import { ApiError, NetworkError } from '@/services/api/errors';
import { renderScreen } from '@/tests/support/render-screen';

type Options = { failure?: Error; wasSessionRejected?: boolean; defaultServerUrl?: string | null };

async function renderSignIn({
  failure,
  wasSessionRejected = false,
  defaultServerUrl = 'https://assets.example.org',
}: Options = {}): Promise<jest.Mock> {
  const signIn = jest.fn(() => (failure ? Promise.reject(failure) : Promise.resolve()));
  const manager: SessionManager = {
    state: createStore(() => ({ status: 'signed_out', lastServerUrl: null, wasSessionRejected })),
    signIn,
    signOut: jest.fn(),
    restoreSession: jest.fn(),
  };
  await renderScreen(
    <SessionContext value={manager}>
      <SignInScreen />
    </SessionContext>,
    { services: { defaultServerUrl } },
  );
  return signIn;
}

async function submitCredentials(email = ' sam@example.org ', password = 'secret'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeEach(() => chooseServerUrl(null));

it('names each empty field without calling the server', async () => {
  const signIn = await renderSignIn();

  await submitCredentials('', '');

  expect(screen.getByText('Enter your e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(signIn).not.toHaveBeenCalled();
});

it.each([
  [
    new ApiError({ status: 401, title: '', error_code: 'invalid_credentials' }),
    'Incorrect e-mail or password',
  ],
  [new ApiError({ status: 429, title: '', error_code: 'rate_limited' }), /Too many attempts/],
  [new NetworkError(false, null), /reach the server/],
])('explains %s', async (failure, expectedMessage) => {
  await renderSignIn({ failure });

  await submitCredentials();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('signs in to the server that the user chose', async () => {
  const signIn = await renderSignIn();
  fireEvent.press(screen.getByRole('button', { name: /Change server/ }));
  fireEvent.changeText(screen.getByLabelText('Server address'), 'Other.example.org/');
  fireEvent.press(screen.getByRole('button', { name: 'Use this server' }));

  await submitCredentials();

  expect(signIn).toHaveBeenCalledWith({
    serverUrl: 'https://other.example.org',
    email: 'sam@example.org',
    password: 'secret',
  });
});

it('asks for an address when there is no default server', async () => {
  await renderSignIn({ defaultServerUrl: null });

  await submitCredentials();

  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
});

it('says when the server ended the session', async () => {
  await renderSignIn({ wasSessionRejected: true });

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});
