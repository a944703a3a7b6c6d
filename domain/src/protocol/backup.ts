import * as z from 'zod';
import { idSchema } from '../bank/fields';

export const BACKUP_PATH = '/backup';
export const RESTORE_PATH = '/restore';

export const restoreResponseSchema = z.object({ familyId: idSchema });
