import * as z from 'zod';
import { idSchema } from '../bank/fields';

export const EXPORT_PATH = '/export.csv';

export const exportQuerySchema = z.object({
  accountId: idSchema.optional().describe('Exports one account instead of the family'),
});
