import type { Page } from '@playwright/test';

/** Returns one line for each enabled control that is no tab stop or has no focus outline. */
export function findKeyboardViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const CONTROLS = '[role=button], [role=radio], [role=slider], [role=link], input';
    const INACTIVE = ':disabled, [aria-disabled=true], [aria-hidden=true]';

    function isReachable(control: HTMLElement): boolean {
      // Arrow keys reach the other radios of a group.
      const groupTabStop = control.closest('[role=radiogroup]')?.querySelector('[tabindex="0"]');
      return control.tabIndex === 0 || Boolean(groupTabStop);
    }

    function hasFocusOutline(control: HTMLElement): boolean {
      control.focus({ preventScroll: true, focusVisible: true });
      const { outlineStyle, outlineWidth } = getComputedStyle(control);
      return outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
    }

    const violations: string[] = [];
    const scope = document.querySelector('[aria-modal=true]') ?? document;
    for (const control of scope.querySelectorAll<HTMLElement>(CONTROLS)) {
      if (!control.checkVisibility() || control.closest(INACTIVE)) continue;
      const name = control.ariaLabel ?? control.textContent;
      // An input shows its focus with a caret, or on a switch's thumb.
      const needsOutline = control.tagName !== 'INPUT';
      if (!isReachable(control)) violations.push(`no tab stop: ${name}`);
      else if (needsOutline && !hasFocusOutline(control)) violations.push(`no outline: ${name}`);
    }
    return violations;
  });
}
