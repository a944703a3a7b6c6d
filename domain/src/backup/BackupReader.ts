import type * as z from 'zod';
import { EMPTY_BANK, putRows } from '../bank/bank';
import { findFamily, getFamilyToday } from '../bank/queries';
import { ROW_SCHEMAS } from '../bank/rowSchemas';
import { type RowOf, type Rows, TABLE_NAMES, type TableName } from '../bank/tables';
import { addDays, getUtcDay } from '../calendar/day';
import { TIME_ZONE_MARGIN_DAYS } from '../calendar/timeZone';
import { type Refusal, refuseAtLimit, refuseInvalid } from '../changes/refusal';
import { LIMITS } from '../limits';
import { settleSchedules } from '../schedules/settleSchedules';
import {
  BACKUP_LIMITS,
  BACKUP_VERSION,
  backupFooterSchema,
  backupHeaderSchema,
  backupPageSchema,
} from './backupFormat';
import { isRestorableRow, type RowCheckContext } from './checkRestoredRow';
import { findBankFault, hasRepeatedRun } from './findBankFault';
import { LedgerAudit } from './LedgerAudit';
import { type RestoreTarget, retargetRows } from './retargetRows';

const NOT_A_BACKUP = refuseInvalid('file', 'This file is not a backup made by this app');

/** A full bank's pages, and a last, shorter one for each table. */
const MAX_PAGE_COUNT = LIMITS.familyRowCount / BACKUP_LIMITS.pageRowCount + TABLE_NAMES.length;

export function refuseDamagedBackup(fault: string): Refusal {
  return refuseInvalid('file', `This backup is damaged: ${fault}`);
}

/**
 * Validates a backup line by line, without holding its transactions. The caller writes the rows of
 * each line in one database transaction, and commits only if `finish` returns null.
 */
export class BackupReader {
  private readonly target: RestoreTarget;
  private readonly nowMs: number;
  private readonly idsByTable = new Map(TABLE_NAMES.map((table) => [table, new Set<string>()]));
  private readonly audit = new LedgerAudit();
  private bank = EMPTY_BANK;
  private lineCount = 0;
  private rowCount = 0;
  private hasFooter = false;

  constructor(target: RestoreTarget, nowMs: number) {
    this.target = target;
    this.nowMs = nowMs;
  }

  /** `value` is the next line's parsed JSON. Returns the rows to write for it. */
  readLine(value: unknown): Rows | Refusal {
    this.lineCount += 1;
    if (this.lineCount === 1) return this.readHeader(value);
    if (this.hasFooter) return refuseDamagedBackup('it goes on after its end');

    const page = backupPageSchema.safeParse(value);
    if (page.success) return this.readPage(page.data.table, page.data.rows);
    const footer = backupFooterSchema.safeParse(value);
    if (!footer.success) return refuseDamagedBackup(`line ${this.lineCount} cannot be read`);
    this.hasFooter = true;
    return footer.data.rowCount === this.rowCount ? {} : refuseDamagedBackup('records are missing');
  }

  finish(): Refusal | null {
    if (this.lineCount === 0) return NOT_A_BACKUP;
    if (!this.hasFooter || !findFamily(this.bank)) return refuseDamagedBackup('it is incomplete');
    const fault = findBankFault(this.bank) ?? this.audit.findFault(this.bank);
    if (fault) return refuseDamagedBackup(fault);

    const duePayments = settleSchedules(this.bank, this.nowMs).rows.transactions ?? [];
    const paysTwice = duePayments.some(({ id }) => this.idsByTable.get('transactions')?.has(id));
    return paysTwice ? refuseDamagedBackup('pocket money would be paid twice') : null;
  }

  private readHeader(value: unknown): Rows | Refusal {
    const header = backupHeaderSchema.safeParse(value);
    if (!header.success) return NOT_A_BACKUP;
    if (header.data.version <= BACKUP_VERSION) return {};
    return refuseInvalid('file', 'This backup is from a newer version. Update the server first');
  }

  private createCheckContext(): RowCheckContext {
    const today = findFamily(this.bank)
      ? getFamilyToday(this.bank, this.nowMs)
      : getUtcDay(this.nowMs);
    return {
      hasRow: (table, id) => this.idsByTable.get(table)?.has(id) ?? false,
      latestDay: addDays(today, TIME_ZONE_MARGIN_DAYS),
    };
  }

  private readPage(table: TableName, values: readonly unknown[]): Rows | Refusal {
    const newFamilyCount = table === 'families' ? values.length : 0;
    if (this.bank.families.listAll().length + newFamilyCount !== 1) {
      return refuseDamagedBackup('it does not start with exactly one bank');
    }
    const schema: z.ZodType<RowOf<TableName>> = ROW_SCHEMAS[table];
    const context = this.createCheckContext();
    const pageRows = [];
    for (const value of values) {
      const row = schema.safeParse(value).data;
      if (!row || !isRestorableRow(table, row, context)) {
        const position = `record ${pageRows.length + 1} on line ${this.lineCount}`;
        return refuseDamagedBackup(`${position} (${table}) is not valid`);
      }
      this.idsByTable.get(table)?.add(row.id);
      pageRows.push(row);
    }
    this.rowCount += pageRows.length;

    const rows = retargetRows({ [table]: pageRows }, this.target, context);
    this.recordRows(rows);
    // Checked before `finish`, because the database would reject the page.
    if (table === 'interestRuns' && hasRepeatedRun(this.bank)) {
      return refuseDamagedBackup('a month is calculated twice');
    }
    const isTooLarge =
      this.lineCount - 1 > MAX_PAGE_COUNT ||
      this.rowCount > LIMITS.familyRowCount ||
      this.bank.rowCount > BACKUP_LIMITS.residentRowCount;
    return isTooLarge ? refuseAtLimit('This backup has more records than a bank can hold') : rows;
  }

  private recordRows({ transactions = [], requests = [], ...resident }: Rows): void {
    const waitingRequests = requests.filter(({ status }) => status === 'WAITING');
    this.bank = putRows(this.bank, { ...resident, requests: waitingRequests });
    for (const row of transactions) {
      if (!row.deleted) this.audit.addTransaction(row, this.bank);
    }
  }
}
