import { idSchema } from '@bank/domain/bank/fields';
import { z } from 'zod';

/** The `params` of a route whose path has one `:id`. */
export const idParamsSchema = z.object({ id: idSchema });
