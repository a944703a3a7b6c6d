import { ROW_SCHEMAS } from '@bank/domain/bank/rowSchemas';
import { pullResponseSchema, tableRowsSchema } from '@bank/domain/protocol/sync';
import * as z from 'zod';

function createValueCheck(allowedValues: unknown[]): (value: unknown) => boolean {
  return (value) => allowedValues.includes(value);
}

function createTypeCheck(field: z.core.$ZodType): (value: unknown) => boolean {
  if (field instanceof z.ZodNullable) {
    const hasInnerType = createTypeCheck(field.unwrap());
    return (value) => value === null || hasInnerType(value);
  }
  if (field instanceof z.core.$ZodString) return (value) => typeof value === 'string';
  if (field instanceof z.ZodNumber) return (value) => typeof value === 'number';
  if (field instanceof z.ZodBoolean) return (value) => typeof value === 'boolean';
  if (field instanceof z.ZodEnum) return createValueCheck(field.options);
  if (field instanceof z.ZodLiteral) return createValueCheck([...field.values]);
  return (value) => z.validate(field, value);
}

/**
 * Checks that each row has every field of `rowSchema` with the right type, and skips the format and
 * range checks that the server made on writing. These would take longer than all the rest of a start.
 */
function createTypeOnlySchema<Schema extends z.ZodObject>(rowSchema: Schema) {
  const fields = Object.entries(rowSchema.shape).map(([name, field]) => ({
    name,
    hasType: createTypeCheck(field),
  }));
  const isRow = (row?: Record<string, unknown>) =>
    fields.every(({ name, hasType }) => hasType(row?.[name]));
  return z.custom<z.infer<Schema>[]>((rows) => Array.isArray(rows) && rows.every(isRow));
}

const TYPE_ONLY_SCHEMAS = {
  transactions: createTypeOnlySchema(ROW_SCHEMAS.transactions),
  interestRuns: createTypeOnlySchema(ROW_SCHEMAS.interestRuns),
  // The full schema would reject a `timeZone` that the server knows and this device does not.
  families: createTypeOnlySchema(ROW_SCHEMAS.families),
};

/** A piece holds only the tables of which it has rows. */
export const storedRowsSchema = tableRowsSchema.extend(TYPE_ONLY_SCHEMAS).partial();

export const pulledPageSchema = pullResponseSchema.extend(TYPE_ONLY_SCHEMAS);
