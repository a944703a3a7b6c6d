import type { Page } from '@playwright/test';

/** Makes colours change without intermediate values, from the next page load on. */
export async function disableTransitions(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('* { transition: none !important }');
    document.adoptedStyleSheets.push(styleSheet);
  });
}

/** Emulates `colorScheme`, and waits until the app has rendered it. */
export async function setColourScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The body follows the media query at once; a screen follows when React has rendered.
  await page.waitForFunction(() => {
    const elements = document.querySelectorAll('body, [role=main]');
    const colours = [...elements]
      .filter((element) => element.checkVisibility())
      .map((element) => getComputedStyle(element).backgroundColor);
    return new Set(colours).size === 1;
  });
}
