import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@bank/domain/import/importLimits';
import { UnreadableFileError } from './ImportError';

const MEASURES = ['rowCount', 'columnCount', 'cellCount'] as const;

/** Throws `UnreadableFileError` when `size` exceeds IMPORT_LIMITS. */
export function checkSheetSize(size: Record<(typeof MEASURES)[number], number>): void {
  const exceeded = MEASURES.find((measure) => size[measure] > IMPORT_LIMITS[measure]);
  if (exceeded) throw new UnreadableFileError(IMPORT_LIMIT_MESSAGES[exceeded]);
}
