// Text that a spreadsheet would run as a formula, or convert to a number, a date or a boolean.
// Leading apostrophes are part of the pattern, which makes the guard reversible.
const NEEDS_GUARD = /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|[$£€(.]?\d[\d\s.,:/%)e+-]*$|(true|false)$)/i;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function guardText(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

/** The inverse of `guardText`. */
export function unguardText(text: string): string {
  return text.startsWith("'") && NEEDS_GUARD.test(text) ? text.slice(1) : text;
}
