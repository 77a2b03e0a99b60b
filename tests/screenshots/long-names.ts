import type { Page } from '@playwright/test';

import type { ApiSession } from '@/dev/demo/api-session';

const PERSON_SUFFIX = '-Featherstonehaugh van der Westhuizen';
const RECORD_SUFFIX = ', Environmental Health and Community Infrastructure Directorate';

/** Maps each name in the organisation to a long one. */
export async function listLongNames(api: ApiSession): Promise<Record<string, string>> {
  const [people, assets, tasks, ...namedTables] = await Promise.all([
    api.pullRows('user_profiles'),
    api.pullRows('assets'),
    api.pullRows('tasks'),
    api.pullRows('organisations'),
    api.pullRows('locations'),
    api.pullRows('categories'),
    api.pullRows('cost_centres'),
    api.pullRows('stock_items'),
    api.pullRows('verification_runs'),
  ]);
  const recordNames = [
    ...assets.map((asset) => asset.description),
    ...tasks.map((task) => task.title),
    ...namedTables.flat().map((row) => row.name),
  ];
  return Object.fromEntries([
    ...recordNames.map((name) => [name, name + RECORD_SUFFIX]),
    ...people.map(({ display_name }) => [display_name, display_name + PERSON_SUFFIX]),
  ]);
}

/** Replaces the keys of `longNames` in the page's text, without changing data. Resolves to the undo function. */
export async function showLongNames(
  page: Page,
  longNames: Record<string, string>,
): Promise<() => Promise<void>> {
  const replacements = await page.evaluateHandle((names) => {
    const alternatives = Object.keys(names)
      .sort((first, second) => second.length - first.length)
      .map((name) => name.replace(/[^\w ]/g, '\\$&'));
    const pattern = new RegExp(`(?<!\\w)(?:${alternatives.join('|')})(?!\\w)`, 'g');
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const originalTexts = new Map<Node, string>();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.nodeValue ?? '';
      const longText = text.replace(pattern, (name) => names[name] ?? name);
      if (longText === text) continue;
      originalTexts.set(node, text);
      node.nodeValue = longText;
    }
    return originalTexts;
  }, longNames);
  return () => replacements.evaluate((texts) => texts.forEach((text, node) => (node.nodeValue = text)));
}
