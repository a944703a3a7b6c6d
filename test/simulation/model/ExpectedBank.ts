import { deriveId } from '@bank/domain/bank/deriveId';
import { getLocalDate, isPayday, shiftDate } from './arithmetic';
import { deleteRows, mergeRow } from './rows';

/**
 * What the server must hold if it applied each accepted change exactly once, in the order of
 * acceptance. Of the domain it uses only `deriveId`, to know which row a later edit names.
 */
export class ExpectedBank {
  family = null;
  readonly children = new Map();
  readonly transactions = new Map();
  readonly schedules = new Map();
  readonly goals = new Map();
  readonly jobs = new Map();
  readonly requests = new Map();
  readonly reopenedRunIds = new Set<string>();
  private readonly requestTimesMs = new Map<string, number>();
  private readonly accounts = [];
  private readonly firstUnpaidDates = new Map<string, string>();

  applyChange({ table, row: { updatedAt, ...fields } }, nowMs: number): void {
    switch (table) {
      case 'families':
        return this.changeFamily(fields);
      case 'children':
        return this.changeChild(fields);
      case 'transactions':
        return this.changeTransaction(fields);
      case 'schedules':
        return this.changeSchedule(fields, nowMs);
      case 'goals':
        return this.changeGoal(fields);
      case 'jobs':
        return void mergeRow(this.jobs, fields);
      case 'requests':
        return this.changeRequest(fields, Date.parse(updatedAt), nowMs);
      case 'interestRuns':
        return void this.reopenedRunIds.add(fields.id);
      case 'imports':
        return deleteRows(this.transactions, (row) => row.importId === fields.id);
      default:
        throw new Error(`The model has no rule for table=${table}`);
    }
  }

  /** Each line has a unique note, which stands in for the id that the server chooses. */
  applyImport(accountId: string, csv: string, importId: string | null): void {
    for (const line of csv.split('\n').slice(1)) {
      const [date, kind, amount, note] = line.split(',');
      if (this.transactions.get(note)?.deleted === false) continue;
      const entry = { accountId, kind, amountMinor: Number(amount), scale: 0, date, note };
      mergeRow(this.transactions, { id: note, ...entry, importId, deleted: false });
    }
  }

  payPocketMoney(nowMs: number): void {
    for (const schedule of this.schedules.values()) this.paySchedule(schedule, nowMs);
  }

  private changeFamily({ id, ...fields }): void {
    const isSetup = 'currency' in fields && 'bankName' in fields;
    if (!isSetup || this.family === null) this.family = { id, ...this.family, ...fields };
  }

  /** The name is left out: the server numbers a second child of the same name. */
  private changeChild({ everydayAccountId, savingsAccountId, name, ...fields }): void {
    const childId = fields.id;
    mergeRow(this.children, fields);
    if (everydayAccountId) {
      this.accounts.push({
        id: everydayAccountId,
        childId,
        type: 'EVERYDAY',
        otherId: savingsAccountId,
      });
      this.accounts.push({
        id: savingsAccountId,
        childId,
        type: 'SAVINGS',
        otherId: everydayAccountId,
      });
    }
    if (!fields.deleted) return;
    deleteRows(this.transactions, (row) => this.getAccount(row.accountId).childId === childId);
    for (const table of [this.schedules, this.goals, this.jobs, this.requests]) {
      deleteRows(table, (row) => row.childId === childId);
    }
  }

  private changeTransaction(fields): void {
    const row = mergeRow(this.transactions, fields);
    if (!row.counterpartId) return;
    mergeRow(this.transactions, {
      ...row,
      id: row.counterpartId,
      counterpartId: row.id,
      accountId: this.getAccount(row.accountId).otherId,
      kind: row.kind === 'LODGEMENT' ? 'WITHDRAWAL' : 'LODGEMENT',
    });
  }

  /** What is due is paid at the old terms. New terms apply from today, or from `resumedOn`. */
  private changeSchedule({ resumedOn = null, ...fields }, nowMs: number): void {
    const today = getLocalDate(nowMs, this.family.timeZone);
    const previous = this.schedules.get(fields.id);
    if (previous) this.paySchedule(previous, nowMs);
    const firstUnpaidDate = this.firstUnpaidDates.get(fields.id) ?? previous?.startDate;
    const fromDate = previous?.paused && resumedOn ? resumedOn : today;
    if (firstUnpaidDate < fromDate) this.firstUnpaidDates.set(fields.id, fromDate);
    this.paySchedule(mergeRow(this.schedules, fields), nowMs);
  }

  private paySchedule(schedule, nowMs: number): void {
    const { id, childId, amountMinor, scale, startDate } = schedule;
    if (schedule.deleted || schedule.paused) return;
    const today = getLocalDate(nowMs, this.family.timeZone);
    const savingsMinor = Math.floor((amountMinor * schedule.savingsPercent) / 100);
    const shares = Object.entries({ SAVINGS: savingsMinor, EVERYDAY: amountMinor - savingsMinor });

    for (
      let date = this.firstUnpaidDates.get(id) ?? startDate;
      date <= today;
      date = shiftDate(date, 1)
    ) {
      if (date < startDate || !isPayday(schedule, date)) continue;
      this.firstUnpaidDates.set(id, shiftDate(date, 1));
      for (const [type, shareMinor] of shares.filter(([, share]) => share > 0)) {
        const entry = {
          kind: 'LODGEMENT',
          amountMinor: shareMinor,
          scale,
          date,
          note: 'Pocket money',
        };
        this.addEntry(childId, type, { id: deriveId('pocket-money', id, date, type), ...entry });
      }
    }
  }

  private changeGoal({ boughtOn, ...fields }): void {
    const goal = mergeRow(this.goals, fields);
    if (!boughtOn || goal.boughtOn) return;
    goal.boughtOn = boughtOn;
    const { id, childId, amountMinor, scale, emoji, name } = goal;
    const entry = {
      kind: 'WITHDRAWAL',
      amountMinor,
      scale,
      date: boughtOn,
      note: `${emoji} ${name}`,
    };
    this.addEntry(childId, 'SAVINGS', { id: deriveId('goal-purchase', id), ...entry });
  }

  /** An approval is final. Only a later change replaces a decline, and it prices a job afresh. */
  private changeRequest(
    { status = 'WAITING', reply = '', decidedOn = null, ...fields },
    changeMs: number,
    nowMs: number,
  ): void {
    const { id } = fields;
    const previousStatus = this.requests.get(id)?.status;
    const previousMs = this.requestTimesMs.get(id) ?? 0;
    if (previousStatus === status || previousStatus === 'APPROVED') return;
    if (previousStatus === 'DECLINED' && changeMs < previousMs) return;
    this.requestTimesMs.set(id, Math.max(previousMs, Math.min(changeMs, nowMs)));

    if (previousStatus !== 'WAITING') {
      const job = this.jobs.get(mergeRow(this.requests, fields).jobId);
      if (job)
        mergeRow(this.requests, {
          id,
          amountMinor: job.amountMinor,
          scale: job.scale,
          note: job.title,
        });
    }
    const request = mergeRow(this.requests, { id, status, reply, decidedOn });
    if (status === 'APPROVED') this.fulfilRequest(request, decidedOn);
  }

  private fulfilRequest(
    { id, childId, kind, amountMinor, scale, note, emoji, jobId, week },
    date,
  ): void {
    const entry = { amountMinor, scale, note, date };
    if (kind === 'GOAL') {
      mergeRow(this.goals, {
        id: deriveId('request-goal', id),
        childId,
        name: note,
        emoji,
        amountMinor,
        scale,
      });
    } else if (kind === 'JOB') {
      const period = this.jobs.get(jobId).repeat === 'ONCE' ? 'once' : week;
      this.addEntry(childId, 'EVERYDAY', {
        id: deriveId('job-payment', jobId, period),
        kind: 'LODGEMENT',
        ...entry,
      });
    } else {
      const counterpartId = kind === 'SAVE' ? deriveId('request-counterpart', id) : null;
      this.addEntry(childId, 'EVERYDAY', {
        id: deriveId('request-entry', id),
        kind: 'WITHDRAWAL',
        counterpartId,
        ...entry,
      });
    }
  }

  private addEntry(childId: string, type: string, entry): void {
    if (this.transactions.has(entry.id)) throw new Error(`Paid twice: ${JSON.stringify(entry)}`);
    const account = this.accounts.find(
      (candidate) => candidate.childId === childId && candidate.type === type,
    );
    this.changeTransaction({ ...entry, accountId: account.id });
  }

  private getAccount(accountId: string) {
    return this.accounts.find((account) => account.id === accountId);
  }
}
