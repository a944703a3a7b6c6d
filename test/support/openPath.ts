import type { Page } from '@playwright/test';

/** Opens `path` through the History API, which is much faster than loading the page again. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
