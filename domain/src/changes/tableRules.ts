import type * as z from 'zod';
import type { RowOf, TableName } from '../bank/tables';
import { childRule } from '../family/childRule';
import { familyRule } from '../family/familyRule';
import { memberRule } from '../family/memberRule';
import { goalRule } from '../goals/goalRule';
import { importRule } from '../import/importRule';
import { interestRunRule } from '../interest/interestRunRule';
import { jobRule } from '../jobs/jobRule';
import { transactionRule } from '../ledger/transactionRule';
import { requestRule } from '../requests/requestRule';
import { scheduleRule } from '../schedules/scheduleRule';
import { readOnlyRule } from './readOnlyRule';
import type { TableRule } from './tableRule';

const RULES = {
  families: familyRule,
  members: memberRule,
  children: childRule,
  accounts: readOnlyRule,
  imports: importRule,
  interestRuns: interestRunRule,
  transactions: transactionRule,
  schedules: scheduleRule,
  goals: goalRule,
  jobs: jobRule,
  requests: requestRule,
};

type PatchTypes = { [Table in TableName]: z.infer<(typeof RULES)[Table]['patchSchema']> };

/** The fields that a change to `Table` may carry. */
export type PatchOf<Table extends TableName> = PatchTypes[Table];

export const TABLE_RULES: { [Table in TableName]: TableRule<RowOf<Table>, PatchOf<Table>> } = RULES;
