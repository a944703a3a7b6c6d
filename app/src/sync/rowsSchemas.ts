import { pullResponseSchema, tableRowsSchema } from '@bank/domain/protocol/sync';

/** A piece holds only the tables of which it has rows. */
export const storedRowsSchema = tableRowsSchema.partial();

export const pulledPageSchema = pullResponseSchema;
