import { getUtcDay } from '@bank/domain/calendar/day';
import type { Cell, Sheet } from '@bank/domain/import/sheet';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { UnreadableFileError } from './ImportError';
import { readTextSheet } from './readTextSheet';
import { unpackWorkbook } from './unpackWorkbook';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

function toCell(value: unknown): Cell {
  // The reader gives a date cell's calendar date in UTC.
  if (value instanceof Date) return getUtcDay(value.getTime());
  return typeof value === 'number' ? value : String(value ?? '').trim();
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  // Packed again without compression, so that the reader sees exactly the parts that were checked.
  const checkedArchive = zipSync(unpackWorkbook(bytes), { level: 0 });
  const sheets = await readExcelFile(checkedArchive);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ line: index + 1, cells: values.map(toCell) }))
      .filter(({ cells }) => cells.some((cell) => cell !== '')),
    impliedDecimalMark: null,
  }));
}

/** Reads a file by its content, whatever its name. Throws `UnreadableFileError`. */
export async function readFileSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) throw new UnreadableFileError('This file is empty');
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new UnreadableFileError(
      'This is an old .xls file, or it has a password. Save it as .xlsx or CSV without a password',
    );
  }
  if (signature !== ZIP_SIGNATURE) return [readTextSheet(bytes)];
  try {
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError(
      'This file is damaged, or is not an Excel workbook. Save it as .xlsx or CSV',
    );
  }
}
