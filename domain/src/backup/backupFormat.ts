import * as z from 'zod';
import { TABLE_NAMES } from '../bank/tables';
import { type FileSizeLimit, LIMITS, MEGABYTE } from '../limits';

// A backup is JSON Lines: a header, pages of rows in the order of TABLE_NAMES, and a footer.

const BACKUP_FORMAT = 'children-savings-backup';
export const BACKUP_VERSION = 1;

export const BACKUP_LIMITS = {
  lineLength: MEGABYTE,
  pageRowCount: 200,
  /** The rows that a restore holds in memory: all but transactions and answered requests. */
  residentRowCount: 100_000,
  /**
   * Pocket money and runs of earlier months can take a balance past LIMITS.balanceMills. Up to this
   * bound, the sum of a family's balances is still exact.
   */
  balanceMills: 3 * LIMITS.balanceMills,
} as const;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupPageSchema = z.object({
  table: z.enum(TABLE_NAMES),
  rows: z.array(z.unknown()).min(1).max(BACKUP_LIMITS.pageRowCount),
});

/** A file that was cut short has no footer. */
export const backupFooterSchema = z.object({ rowCount: z.int() });

export function createBackupHeader(createdAt: string) {
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt };
}

export const BACKUP_FILE_LIMIT: FileSizeLimit = {
  maxBytes: 100 * MEGABYTE,
  message: 'This file is too large. The most is 100 MB',
};
