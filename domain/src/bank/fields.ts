import * as z from 'zod';
import { formatDay } from '../calendar/formatDate';
import { getMonth } from '../calendar/month';
import { LIMITS } from '../limits';
import { SCALES } from '../money/mills';

const TOO_EARLY_MESSAGE = `The earliest date is ${formatDay(LIMITS.earliestDay)}`;

/** A UUID of any version, in the lower case in which PostgreSQL returns it. */
export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const daySchema = z.iso.date().refine((day) => day >= LIMITS.earliestDay, TOO_EARLY_MESSAGE);

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected yyyy-mm')
  .refine((month) => month >= getMonth(LIMITS.earliestDay), TOO_EARLY_MESSAGE);

export const scaleSchema = z.literal(SCALES);

export const amountFields = {
  amountMinor: z.int().positive('The amount must be more than zero'),
  scale: scaleSchema,
};

/** The fields of every synced row. */
export const rowFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

export function createRowFields(id: string, timestamp: string) {
  return { id, createdAt: timestamp, updatedAt: timestamp, deleted: false };
}

export function markDeleted<Row extends object>(row: Row, updatedAt: string): Row {
  return { ...row, deleted: true, updatedAt };
}
