import * as z from 'zod';
import { refuseInvalid } from './refusal';
import type { TableRule } from './tableRule';

const refuseWrite = () => refuseInvalid('table', 'Rows of this table are written by the server');

export const readOnlyRule: TableRule<unknown, object> = {
  patchSchema: z.object({}),
  create: refuseWrite,
  update: refuseWrite,
  remove: refuseWrite,
};
