import { childSchema } from '../family/child';
import { familySchema } from '../family/family';
import { memberSchema } from '../family/member';
import { goalSchema } from '../goals/goal';
import { importRecordSchema } from '../import/importRecord';
import { interestRunSchema } from '../interest/interestRun';
import { jobSchema } from '../jobs/job';
import { accountSchema } from '../ledger/account';
import { transactionSchema } from '../ledger/transaction';
import { requestSchema } from '../requests/request';
import { scheduleSchema } from '../schedules/schedule';

/** The synced tables. Each table comes after the tables that it references. */
export const ROW_SCHEMAS = {
  families: familySchema,
  members: memberSchema,
  children: childSchema,
  accounts: accountSchema,
  imports: importRecordSchema,
  interestRuns: interestRunSchema,
  transactions: transactionSchema,
  schedules: scheduleSchema,
  goals: goalSchema,
  jobs: jobSchema,
  requests: requestSchema,
};
