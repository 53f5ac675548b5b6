import type {Page} from '@playwright/test';

import type {SwitchName} from '../switches';

/** Fills the storage before the first load only, so that a reload shows what the app saved. */
export async function seedStorage(
  page: Page,
  items: Record<string, string>,
  switchNames: readonly SwitchName[] = [],
): Promise<void> {
  await page.addInitScript(
    seed => {
      if (sessionStorage.getItem('isSeeded') === null) {
        sessionStorage.setItem('isSeeded', 'true');
        Object.entries(seed.items).forEach(([key, text]) =>
          localStorage.setItem(key, text),
        );
        seed.switchNames.forEach(name => sessionStorage.setItem(name, 'on'));
      }
    },
    {items, switchNames},
  );
}
