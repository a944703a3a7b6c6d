// Order matters: a user agent also names the products that it derives from.
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

const SYSTEM_PATTERNS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

function findName(patterns: Record<string, RegExp>, userAgent: string): string | undefined {
  return Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0];
}

/** Returns a name for the list of devices, such as "Chrome on Android". */
export function describeBrowser(userAgent: string): string {
  const browser = findName(BROWSER_PATTERNS, userAgent) ?? 'Browser';
  const system = findName(SYSTEM_PATTERNS, userAgent);
  return system ? `${browser} on ${system}` : browser;
}
