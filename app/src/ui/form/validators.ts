import { daySchema } from '@bank/domain/bank/fields';
import { isDay } from '@bank/domain/calendar/day';
import type { ZodType } from 'zod';

export function getSchemaError(schema: ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** Validates the value of a `DateField`. */
export function getDayError(value: string): string | undefined {
  return isDay(value) ? getSchemaError(daySchema, value) : 'Enter a date like 4 May 2024';
}
