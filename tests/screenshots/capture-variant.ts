import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { listLongNames, showLongNames } from './long-names';
import type { SceneContext } from './scene';
import type { Variant } from './variants';

const STABLE_DURATION_MS = 200;
const STABILITY_TIMEOUT_MS = 3_000;

/** Waits until the document stops changing. An endless animation ends the wait at the timeout. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableDurationMs, timeoutMs }) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
      do await new Promise(requestAnimationFrame);
      while (performance.now() - changeTime < stableDurationMs && performance.now() - startTime < timeoutMs);
      observer.disconnect();
    },
    { stableDurationMs: STABLE_DURATION_MS, timeoutMs: STABILITY_TIMEOUT_MS },
  );
}

/** Switches the running app to `variant` and writes its picture to `outputPath`. */
export async function captureVariant(
  { page, device, api }: SceneContext,
  variant: Variant,
  outputPath: string,
): Promise<void> {
  const { displayName, colorScheme = 'light', language = 'en', textScale = 1 } = variant;
  await page.emulateMedia({ colorScheme });
  await device.updateSettings({ textScale });
  await device.setDisplay(displayName);
  await page.evaluate((languageCode) => window.preview.setLanguage(languageCode), language);
  await waitForStableLayout(page);
  const restoreNames = variant.hasLongNames ? await showLongNames(page, await listLongNames(api)) : undefined;
  if (restoreNames) await waitForStableLayout(page);
  await page.screenshot({ path: outputPath });
  await restoreNames?.();
}

export async function expectNoAxeViolations(page: Page, variantName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(descriptions, `accessibility violations in ${variantName}`).toEqual([]);
}
