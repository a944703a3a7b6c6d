import type { BrowserPage } from '../../ui/BrowserPageContext';

const DEFAULT_FONT_SIZE_PX = 16;

export function createBrowserPage(): BrowserPage {
  const rootFontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return {
    fontScale: rootFontSizePx / DEFAULT_FONT_SIZE_PX,
    reload: () => location.reload(),
    preventUnload() {
      const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
      window.addEventListener('beforeunload', requestConfirmation);
      return () => window.removeEventListener('beforeunload', requestConfirmation);
    },
  };
}
