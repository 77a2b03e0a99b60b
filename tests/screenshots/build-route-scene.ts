import type { Page } from '@playwright/test';

import type { Scene } from './scene';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).last().waitFor();
}

/** A supervisor's scene that opens `route`, presses `buttonNames` in turn and waits for `text`. */
export function buildRouteScene(
  name: string,
  route: string,
  text: string,
  buttonNames: (string | RegExp)[] = [],
): Scene {
  return {
    name,
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart(route);
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await waitForText(page, text);
    },
  };
}
