import type { Day } from '../calendar/day';
import type { Scale } from '../money/mills';
import type { ImportOptions, ImportReading } from '../protocol/imports';
import { detectDecimalMark } from './amountCells';
import { getCell, type Table } from './columnRoles';
import { readDateColumn } from './dateCells';
import { checkRoles, countTableRows, findTable, sampleColumn } from './findTable';
import { IMPORT_LIMITS } from './importLimits';
import { readEntries, type ReadEntries } from './readEntries';
import { detectKindConvention } from './readKinds';
import { getExcerpt, type Sheet } from './sheet';

export interface ReadFile extends ReadEntries {
  reading: ImportReading;
}

const NO_ENTRIES = { line: null, message: 'No entries were found in this file' };

function findFirstTableSheet(sheets: readonly Sheet[]): number {
  const index = sheets.findIndex(({ rows }) => countTableRows(rows) > 0);
  return Math.max(0, index);
}

function describeColumns({ header, rows, roles }: Table): ImportReading['columns'] {
  return roles.map((role, index) => ({
    header: getExcerpt(header?.cells[index] ?? ''),
    sample: getExcerpt(sampleColumn(rows, index)[0] ?? ''),
    role,
  }));
}

/** Reads one sheet's entries. `scale` is the most decimals that an amount may have. */
export function readSheets(
  sheets: readonly Sheet[],
  options: ImportOptions,
  { scale, today }: { scale: Scale; today: Day },
): ReadFile {
  const sheetIndex = options.sheet ?? findFirstTableSheet(sheets);
  const sheet = sheets[sheetIndex];
  const table = findTable(sheet?.rows ?? [], options.columns);
  const { daysByCell, ...dates } = readDateColumn(table, options.dateOrder);
  const decimals = options.decimalMark
    ? { mark: options.decimalMark, problem: null }
    : detectDecimalMark(table, sheet?.impliedDecimalMark ?? null, scale);
  const datedRows = table.rows.filter((row) => daysByCell.has(getCell(table, row, 'date')));
  const convention = detectKindConvention({ ...table, rows: datedRows }, options);
  const reading = {
    sheetNames: sheets.map(({ name }) => name),
    sheet: sheetIndex,
    columns: describeColumns(table),
    dateOrder: dates.order,
    decimalMark: decimals.mark,
    unknownKinds: convention.unknownKinds.slice(0, IMPORT_LIMITS.listedCount),
  };

  const tableProblem = table.rows.length === 0 ? NO_ENTRIES : checkRoles(table, !options.columns);
  const problems = [tableProblem, dates.problem, decimals.problem].filter((item) => item !== null);
  if (problems.length > 0) return { reading, entries: [], skippedRows: [], problems };

  const syntax = { scale, decimalMark: decimals.mark ?? '.' };
  const fixes = options.fixes ?? [];
  const result = readEntries({ table, daysByCell, syntax, convention, fixes, today });
  const isEmpty = result.entries.length === 0 && result.problems.length === 0;
  return { ...result, reading, problems: isEmpty ? [NO_ENTRIES] : result.problems };
}
