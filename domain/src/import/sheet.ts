import { truncateText } from '../bank/text';
import type { DecimalMark } from '../money/formatMoney';

/** Trimmed text, or the value of a workbook's numeric cell. A date cell is `yyyy-mm-dd` text. */
export type Cell = string | number;

export interface SheetRow {
  /** The 1-based line of a text file, or the row number of a workbook. */
  line: number;
  cells: readonly Cell[];
}

export interface Sheet {
  name: string;
  /** Blank rows are omitted. */
  rows: readonly SheetRow[];
  /** The decimal mark that a text file's separator implies. */
  impliedDecimalMark: DecimalMark | null;
}

const EXCERPT_LENGTH = 60;

/** Shortens a cell for a message or a preview. */
export function getExcerpt(cell: Cell): string {
  const text = String(cell);
  if (text.length <= EXCERPT_LENGTH) return text;
  return `${truncateText(text.slice(0, 2 * EXCERPT_LENGTH), EXCERPT_LENGTH)}…`;
}

/** Reduces a header or a keyword to lower-case words, without accents or punctuation. */
export function normaliseLabel(cell: Cell): string {
  return getExcerpt(cell)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~£€¥’]+/g, ' ')
    .trim();
}

/** Builds a lookup from comma-separated lists of normalised labels. */
export function indexLabels<Key extends string>(
  labelsByKey: Partial<Record<Key, string>>,
): ReadonlyMap<string, Key> {
  const lists = Object.entries(labelsByKey) as [Key, string][];
  return new Map(
    lists.flatMap(([key, labels]) =>
      labels.split(',').map((label) => [label.trim(), key] as const),
    ),
  );
}
