import { type FileSizeLimit, MEGABYTE } from '../limits';

export const IMPORT_LIMITS = {
  unpackedBytes: 64 * MEGABYTE,
  rowCount: 150_000,
  /** Blank rows included. It is the height of an Excel sheet. */
  lineCount: 1_048_576,
  columnCount: 100,
  /** Rows times columns, summed over a workbook's sheets. */
  cellCount: 3_000_000,
  /** The most entries, skipped rows or problems that one reply lists. */
  listedCount: 100,
} as const;

export const IMPORT_LIMIT_MESSAGES = {
  unpackedBytes: 'This workbook is too large. The most is 64 MB once unpacked',
  rowCount: 'This file has too many rows. The most is 150,000',
  columnCount: 'This file has too many columns. The most is 100',
  cellCount: 'This file has too many cells. The most is 3,000,000',
} as const;

export const IMPORT_FILE_LIMIT: FileSizeLimit = {
  maxBytes: 20 * MEGABYTE,
  message: 'This file is too large. The most is 20 MB',
};
