import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@bank/domain/import/importLimits';
import { Unzip, UnzipInflate } from 'fflate';
import { checkSheetSize } from './checkSheetSize';
import { UnreadableFileError } from './ImportError';

/** DEFLATE expands at most about 1,000 times, which bounds the output of one chunk. */
const CHUNK_BYTES = 8 * 1024;
const MAX_PART_COUNT = 2_000;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const XML_PART = /\.(xml|rels)$/;
/** The address of a row or a cell. The second group matches when the element is empty. */
const ADDRESS_ATTRIBUTE = /(?<!\sxmlns)[\s:"']r\s*=\s*["']([^"']*)["'](\s+s="\d+"\s*\/>|\s*\/>)?/g;
const ADDRESS = /^([A-Z]{0,3})(\d{1,7})$/;

/** Counts the bytes that inflating produces, because an archive's declared sizes may be false. */
function inflateXmlParts(bytes: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;
  let partCount = 0;
  const archive = new Unzip((part) => {
    const chunks: Uint8Array[] = [];
    partCount += 1;
    part.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (!XML_PART.test(part.name)) return;
      chunks.push(chunk);
      if (isFinal) parts.set(part.name, Buffer.concat(chunks.splice(0)));
    };
    part.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes || partCount > MAX_PART_COUNT) {
      throw new UnreadableFileError(IMPORT_LIMIT_MESSAGES.unpackedBytes);
    }
  }
  return parts;
}

/** "A" gives 1, and "AA" gives 27. */
function getColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return columnNumber;
}

function measureSheet(xml: string): { rowCount: number; columnCount: number } {
  const size = { rowCount: 0, columnCount: 0 };
  for (const [, address = '', emptyEnding] of xml.matchAll(ADDRESS_ATTRIBUTE)) {
    const [, letters = '', digits] = ADDRESS.exec(address) ?? [];
    if (!digits || Number(digits) > IMPORT_LIMITS.lineCount) {
      throw new RangeError('Attribute r is not a row or cell address');
    }
    if (letters === '' || emptyEnding) continue;
    size.rowCount = Math.max(size.rowCount, Number(digits));
    size.columnCount = Math.max(size.columnCount, getColumnNumber(letters));
  }
  return size;
}

/**
 * Returns a workbook's XML parts by path, checked against IMPORT_LIMITS. The reader allocates a
 * sheet's whole rectangle, so one cell at a high address could otherwise exhaust memory.
 */
export function unpackWorkbook(bytes: Buffer): Record<string, Buffer> {
  const parts = inflateXmlParts(bytes);
  let cellCount = 0;
  for (const [path, content] of parts) {
    if (!content.includes('sheetData')) continue;
    const xml = content.toString('latin1');
    const size = measureSheet(xml);
    cellCount += size.rowCount * size.columnCount;
    checkSheetSize({ ...size, cellCount });
    // The reader drops error cells such as #REF!. As text cells they are reported with their line.
    parts.set(path, Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1'));
  }
  return Object.fromEntries(parts);
}
