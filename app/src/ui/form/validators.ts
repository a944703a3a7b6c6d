import { daySchema } from '@bank/domain/bank/fields';
import { isDay } from '@bank/domain/calendar/day';
import { NOT_A_DATE_MESSAGE } from '@bank/domain/calendar/parseDay';
import { parseRate } from '@bank/domain/interest/rate';
import type { ZodType } from 'zod';

export function getSchemaError(schema: ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** Validates the value of a `DateField`. */
export function getDayError(value: string): string | undefined {
  return isDay(value) ? getSchemaError(daySchema, value) : NOT_A_DATE_MESSAGE;
}

/** Returns a field validator that checks the trimmed text against `schema`. */
export function createTextValidator(schema: ZodType) {
  return ({ value }: { value: string }) => getSchemaError(schema, value.trim());
}

/** Returns a validator that checks the number in a `PercentField` against `schema`. */
export function createPercentValidator(schema: ZodType) {
  return ({ value }: { value: string }) => getSchemaError(schema, parseRate(value));
}
