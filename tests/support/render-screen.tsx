import { Stack } from 'expo-router';
import { act, cleanup, renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { AccountProvider } from '@/context/AccountContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import type { Role } from '@/domain/rows';
import { i18n } from '@/locales/i18n';
import type { Account } from '@/services/account/open-account';
import { createSessionManager } from '@/services/account/session-manager';
import { openOfflineAccount } from '@/tests/support/offline-account';
import { createScreenServices, type ScreenServices } from '@/tests/support/screen-services';

export type RenderScreenOptions = {
  role?: Role;
  services?: Partial<ScreenServices>;
  /** Writes the test's data before the first render. */
  arrange?(account: Account): Promise<unknown>;
};

export type RenderedScreen = {
  account: Account;
  services: ScreenServices;
  /** The current route with its query. The screen is at `/screen`, on top of `/`. */
  getRoute(): string;
};

const openAccounts: Account[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(openAccounts.splice(0).map((account) => account.close()));
});

const renderNothing = (): null => null;

/** Renders `element` for a signed-in account that has real SQLite and no server. Other routes render nothing. */
export async function renderScreen(
  element: ReactElement,
  options: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const services = createScreenServices(options.services);
  const account = await openOfflineAccount(options.role, services);
  openAccounts.push(account);
  await options.arrange?.(account);
  const sessionManager = createSessionManager(services, () => undefined);
  sessionManager.state.setState({ status: 'signed_in', account }, true);

  function Layout(): ReactElement {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SessionContext value={sessionManager}>
            <AccountProvider account={account}>
              <Stack screenOptions={{ headerShown: false }} />
              <FeedbackHost />
            </AccountProvider>
          </SessionContext>
        </I18nextProvider>
      </ServicesContext>
    );
  }

  const router = renderRouter(
    {
      _layout: { default: Layout, unstable_settings: { anchor: 'index' } },
      index: renderNothing,
      screen: () => element,
      '[...otherRoute]': renderNothing,
    },
    { initialUrl: '/screen' },
  );
  // `renderRouter` turns fake timers on, which stay until the test ends. Let the first queries finish.
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { account, services, getRoute: () => router.getPathnameWithParams() };
}
