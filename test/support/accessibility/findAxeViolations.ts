import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Runs axe's rules, or only `ruleIds`, and returns one line for each element that breaks one. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (runOnly) => {
    const options = { runOnly, resultTypes: ['violations'], selectors: false, preload: false };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
  }, ruleIds);
}
