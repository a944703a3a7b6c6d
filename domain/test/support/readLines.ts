import { readSheets } from '../../src/import/readSheets';

/** Reads a sheet whose cells are separated by "|". Today is 15 June 2024. */
export function readLines(lines: string[], options = {}, scale = 2) {
  const rows = lines.map((text, index) => ({ line: index + 1, cells: text.split('|') }));
  const sheet = { name: '', rows, impliedDecimalMark: null };
  return readSheets([sheet], options, { scale, today: '2024-06-15' });
}
