import { isUtf8 } from 'node:buffer';
import { countTableRows, SAMPLE_ROW_COUNT } from '@bank/domain/import/findTable';
import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@bank/domain/import/importLimits';
import type { Sheet, SheetRow } from '@bank/domain/import/sheet';
import type { DecimalMark } from '@bank/domain/money/formatMoney';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { checkSheetSize } from './checkSheetSize';
import { UnreadableFileError } from './ImportError';

const DELIMITERS = [',', ';', '\t', '|'];
/** Spreadsheets separate with semicolons in the regions where the comma marks decimals. */
const IMPLIED_DECIMAL_MARKS: Record<string, DecimalMark> = { ',': '.', ';': ',' };
const SAMPLE_LENGTH = 64 * 1024;
const QUOTED_FIELD_OR_PADDING = /"[^"]*"|([,;|]) +(?=")/g;

function countCharacters(text: string, characters: string): number {
  let count = 0;
  for (const character of characters) {
    let index = text.indexOf(character);
    for (; index !== -1; index = text.indexOf(character, index + 1)) count++;
  }
  return count;
}

/** A rough check before parsing, which allocates a whole row before it can be measured. */
function checkTextSize(text: string): void {
  if (countCharacters(text, '\n') > IMPORT_LIMITS.lineCount) {
    throw new UnreadableFileError(IMPORT_LIMIT_MESSAGES.rowCount);
  }
  // The factor leaves room for delimiter characters within cells, such as decimal commas.
  if (countCharacters(text, DELIMITERS.join('')) > 2 * IMPORT_LIMITS.cellCount) {
    throw new UnreadableFileError(IMPORT_LIMIT_MESSAGES.cellCount);
  }
}

function decodeText(bytes: Buffer): string {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const replacementIndex = text.indexOf('\uFFFD');
  if (replacementIndex === -1 || isUtf8(bytes)) return text;
  throw new UnreadableFileError(
    'This is not UTF-8 text. Save the file as "CSV UTF-8" or as .xlsx, and try again',
    countCharacters(text.slice(0, replacementIndex), '\n') + 1,
  );
}

/** Papa Parse's own guess counts fields, which titles and decimal commas mislead. */
function detectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
    return countTableRows(data.map((cells, index) => ({ line: index + 1, cells })));
  });
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : undefined;
}

/** Reads CSV or tab-separated text. Throws `UnreadableFileError`. */
export function readTextSheet(bytes: Buffer): Sheet {
  const decoded = decodeText(bytes);
  checkTextSize(decoded);
  // Papa Parse takes a quote for an opening one only directly after the delimiter.
  const text = decoded.replace(QUOTED_FIELD_OR_PADDING, (field, delimiter) => delimiter ?? field);
  const delimiter = detectDelimiter(text);
  const rows: SheetRow[] = [];
  let line = 1;
  let cursor = 0;
  let cellCount = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new UnreadableFileError('A quotation mark is out of place or not closed', line);
      }
      cellCount += data.length;
      checkSheetSize({ rowCount: rows.length, columnCount: data.length, cellCount });
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) rows.push({ line, cells });
      line += countCharacters(text.slice(cursor, meta.cursor), '\n');
      cursor = meta.cursor;
    },
  });
  return { name: '', rows, impliedDecimalMark: IMPLIED_DECIMAL_MARKS[delimiter ?? ''] ?? null };
}
