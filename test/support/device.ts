import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { PHONE_OPTIONS } from './chromium';
import { getButton, getField } from './locators';
import { generateProxyHeaders, type Backend } from './startBackend';
import type { Inbox } from './startInbox';

export interface DeviceOptions extends BrowserContextOptions {
  /** Signs in as this user. Without it the device stays on Sign-in. */
  email?: string;
}

/** Completes the Sign-in screen with the code that arrives by e-mail. */
export async function signInOnPage(page: Page, inbox: Inbox, email: string): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  const codeField = getField(page, 'Code');
  await codeField.fill(await inbox.readCode(email));
  await getButton(page, 'Sign in').click();
  await codeField.waitFor({ state: 'hidden' });
}

/** Opens the app in a new browser context, which shares no storage with any other. */
export async function openDevice(
  browser: Browser,
  backend: Pick<Backend, 'url' | 'inbox'>,
  { email, ...contextOptions }: DeviceOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: backend.url,
    extraHTTPHeaders: generateProxyHeaders(),
    ...contextOptions,
  });
  const page = await context.newPage();
  await page.goto('/');
  if (email) {
    await signInOnPage(page, backend.inbox, email);
  }
  return page;
}

export async function waitForServiceWorker(page: Page): Promise<void> {
  // The app registers its service worker at the first interaction.
  await page.keyboard.press('Shift');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Cuts the connection, after the service worker has cached the screens that are not loaded yet. */
export async function goOffline(page: Page): Promise<void> {
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
