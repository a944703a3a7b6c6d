import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getGroup(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function getScreenTitle(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

/** Screens lower in the stack stay in the document, hidden, so this matches visible text only. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}
