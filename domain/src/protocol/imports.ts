import * as z from 'zod';
import { daySchema, idSchema, monthSchema, scaleSchema } from '../bank/fields';
import { createTextSchema } from '../bank/text';
import { COLUMN_ROLES } from '../import/columnRoles';
import { IMPORT_LIMITS } from '../import/importLimits';
import { accountSchema } from '../ledger/account';
import { transactionSchema } from '../ledger/transaction';

export const IMPORTS_PATH = '/imports';

const columnRoleSchema = z.enum(COLUMN_ROLES);
const dateOrderSchema = z.enum(['DAY_FIRST', 'MONTH_FIRST']);
const decimalMarkSchema = z.enum(['.', ',']);

/** Alterations of the file's content. Each is applied only on request. */
const fixSchema = z.enum(['ROUND_AMOUNTS', 'SHORTEN_NOTES', 'SKIP_FUTURE', 'ADD_OPENING_BALANCE']);

export type ImportFix = z.infer<typeof fixSchema>;

/** A query parameter that is repeated for each item. */
function createListSchema<Item extends z.ZodType>(item: Item) {
  const toArray = (value: unknown) => (typeof value === 'string' ? [value] : value);
  return z.preprocess(toArray, z.array(item).max(IMPORT_LIMITS.columnCount));
}

const importOptionsSchema = z
  .object({
    accountId: idSchema.describe('The account for rows that do not name their own'),
    fileName: createTextSchema(255),
    sheet: z.coerce.number().int().min(0).describe('The index of a workbook sheet'),
    columns: createListSchema(columnRoleSchema).describe('The role of each column, in order'),
    dateOrder: dateOrderSchema,
    decimalMark: decimalMarkSchema,
    inKinds: createListSchema(z.string()).describe('Kind labels that mean money in'),
    outKinds: createListSchema(z.string()).describe('Kind labels that mean money out'),
    fixes: createListSchema(fixSchema),
    interestPaidThrough: monthSchema.describe('Defaults to the month of the last interest entry'),
  })
  .partial();

/** Overrides of the automatic reading. */
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importQuerySchema = importOptionsSchema.extend({ dryRun: z.stringbool().optional() });

const problemSchema = z.object({
  line: z.int().nullable().describe('Null when the problem concerns the whole file'),
  message: z.string(),
  fix: fixSchema.optional().describe('A value of `fixes` that resolves it'),
  option: z
    .enum(['accountId', 'columns', 'dateOrder', 'decimalMark', 'outKinds'])
    .optional()
    .describe('The query parameter that resolves it'),
});

export type ImportProblem = z.infer<typeof problemSchema>;

const readingSchema = z.object({
  sheetNames: z.array(z.string()),
  sheet: z.int(),
  columns: z.array(z.object({ header: z.string(), sample: z.string(), role: columnRoleSchema })),
  dateOrder: dateOrderSchema.nullable().describe('Null when it is irrelevant or unknown'),
  decimalMark: decimalMarkSchema.nullable().describe('Null when it is irrelevant or unknown'),
  unknownKinds: z.array(z.string()).describe('Kind labels that need `inKinds` or `outKinds`'),
});

export type ImportReading = z.infer<typeof readingSchema>;

const accountOutcomeSchema = z.object({
  accountId: idSchema,
  childName: z.string(),
  type: accountSchema.shape.type,
  isNewChild: z.boolean(),
  newCount: z.int(),
  closingBalanceMinor: z.int(),
  scale: scaleSchema,
  lastInterestMonth: monthSchema.nullable().describe('The month of the last new interest entry'),
  interestPaidThrough: monthSchema.nullable().describe('The last month that this import closes'),
});

const previewRowSchema = transactionSchema
  .pick({ accountId: true, kind: true, amountMinor: true, scale: true, note: true })
  .extend({ line: z.int(), date: daySchema, isDuplicate: z.boolean() });

const outcomeSchema = z.object({
  newCount: z.int(),
  duplicateCount: z.int(),
  accounts: z.array(accountOutcomeSchema),
  rows: z.array(previewRowSchema).describe('The first entries, new ones first'),
  skippedCount: z.int(),
  skippedRows: z
    .array(z.object({ line: z.int(), text: z.string() }))
    .describe('The first rows that hold no entry, such as totals'),
});

export type ImportOutcome = z.infer<typeof outcomeSchema>;

export const importResponseSchema = outcomeSchema.extend({
  importId: idSchema.nullable().describe('Null for a dry run, and when nothing is new'),
  reading: readingSchema,
});

export type ImportResponse = z.infer<typeof importResponseSchema>;

/** The 422 reply. Nothing was imported. */
export const importFailureSchema = z.object({
  message: z.string(),
  problemCount: z.int(),
  problems: z.array(problemSchema).describe('The first problems, in line order'),
  reading: readingSchema.nullable().describe('Null when the file holds no readable table'),
});

export type ImportFailure = z.infer<typeof importFailureSchema>;
