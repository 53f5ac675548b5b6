import type {Page} from '@playwright/test';

import type {SwitchName} from '../switches';

/** Fills the storage of the preview at `url` from its blank page, before the app runs. */
export async function openWithStorage(
  page: Page,
  url: string,
  items: Record<string, string>,
  switchNames: readonly SwitchName[] = [],
): Promise<void> {
  await page.goto(`${url}blank.html`);
  await page.evaluate(
    seed => {
      Object.entries(seed.items).forEach(([key, text]) =>
        localStorage.setItem(key, text),
      );
      seed.switchNames.forEach(name => sessionStorage.setItem(name, 'on'));
    },
    {items, switchNames},
  );
  await page.goto(url);
}
