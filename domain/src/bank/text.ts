import * as z from 'zod';
import { LIMITS } from '../limits';

/** PostgreSQL cannot store NUL or an unpaired surrogate; other control codes cannot be shown. */
function isPrintable(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return !isSurrogate && (codePoint >= 0x20 || '\t\n\r'.includes(character));
}

/** Lengths count Unicode code points, not UTF-16 units. */
export function createTextSchema(maxLength: number) {
  const isShortEnough = (text: string) =>
    text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);
  return z
    .string()
    .refine(isShortEnough, { error: `Use at most ${maxLength} characters`, abort: true })
    .refine((text) => [...text].every(isPrintable), 'Remove the characters that cannot be shown')
    .meta({ maxLength });
}

/** One line of text that is not blank. */
export function createNameSchema(maxLength: number, blankMessage: string) {
  return createTextSchema(maxLength)
    .refine((text) => text.trim() !== '', blankMessage)
    .refine((text) => !/[\n\r]/.test(text), 'Use a single line');
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

export const noteSchema = createTextSchema(LIMITS.noteLength);
