import { EMPTY_BANK } from '../../src/bank/bank';
import { getFamily, getFamilyToday, getLedger } from '../../src/bank/queries';
import { createChange } from '../../src/changes/createChange';
import { decideChange } from '../../src/changes/decideChange';
import { DEFAULT_RATES } from '../../src/family/family';
import { decideInterestCommand } from '../../src/interest/decideInterestCommand';
import { settleSchedules } from '../../src/schedules/settleSchedules';

let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const OWNER = { id: createId(), role: 'OWNER' };

/** A family in EUR with one child, Ava, changed through the real rules. Today is 15 June 2024. */
export class TestBank {
  bank = EMPTY_BANK;
  nowMs = Date.parse('2024-06-15T12:00:00Z');
  ava;

  constructor(familyFields = {}) {
    const defaults = {
      bankName: 'Maple Bank',
      currency: 'EUR',
      timeZone: 'Europe/Dublin',
      ...DEFAULT_RATES,
    };
    this.save('families', { ...defaults, ...familyFields });
    this.ava = this.addChild('Ava');
  }

  get today() {
    return getFamilyToday(this.bank, this.nowMs);
  }

  setToday(day) {
    this.nowMs = Date.parse(`${day}T12:00:00Z`);
  }

  createChange(table, row) {
    const change = createChange(
      this.bank,
      { table, row: { id: createId(), ...row } },
      createId(),
      this.nowMs,
    );
    return { ...change, row: { ...change.row, ...row } };
  }

  applyDecision(decision) {
    if (decision.ok) this.bank = decision.bank;
    return decision;
  }

  /** Returns the decision, and applies it if it is not a refusal. */
  submit(table, row, actor = OWNER) {
    return this.applyDecision(
      decideChange(this.bank, this.createChange(table, row), { actor, nowMs: this.nowMs }),
    );
  }

  /** Like `submit`, but throws on a refusal. Returns the row's id. */
  save(table, row, actor = OWNER) {
    const id = row.id ?? createId();
    const decision = this.submit(table, { ...row, id }, actor);
    if (!decision.ok) throw new Error(`Unexpected refusal: ${JSON.stringify(decision)}`);
    return id;
  }

  updateFamily(fields) {
    this.save('families', { id: getFamily(this.bank).id, ...fields });
  }

  addChild(name) {
    const [everyday, savings] = [createId(), createId()];
    const id = this.save('children', {
      name,
      colour: '#43a047',
      everydayAccountId: everyday,
      savingsAccountId: savings,
    });
    return { id, everyday, savings };
  }

  lodge(accountId, amountMinor, date = this.today) {
    return this.save('transactions', { accountId, kind: 'LODGEMENT', amountMinor, date });
  }

  withdraw(accountId, amountMinor, date = this.today) {
    return this.save('transactions', { accountId, kind: 'WITHDRAWAL', amountMinor, date });
  }

  transfer(accountId, amountMinor, date = this.today) {
    return this.save('transactions', {
      accountId,
      kind: 'WITHDRAWAL',
      amountMinor,
      date,
      counterpartId: createId(),
    });
  }

  /** Adds a goal for Ava, and returns its id. */
  addGoal(name, amountMinor) {
    return this.save('goals', { childId: this.ava.id, name, emoji: '🎁', amountMinor });
  }

  /** Adds a job of 1.50 for any child, and returns its row. */
  addJob(repeat) {
    const id = this.save('jobs', { title: 'Dishes', amountMinor: 150, repeat });
    return this.bank.jobs.get(id);
  }

  execute(command, actor = OWNER) {
    return this.applyDecision(
      decideInterestCommand(this.bank, command, { actor, nowMs: this.nowMs, createId }),
    );
  }

  runMonth(accountId, month) {
    return this.execute({ type: 'RUN', accountIds: [accountId], month });
  }

  catchUp(month) {
    return this.execute({ type: 'CATCH_UP', accountIds: [...this.bank.ledgers.keys()], month });
  }

  correct(row) {
    return this.execute({ type: 'CORRECT', change: this.createChange('transactions', row) });
  }

  settleSchedules() {
    this.applyDecision(settleSchedules(this.bank, this.nowMs));
  }

  getLedger(accountId) {
    return getLedger(this.bank, accountId);
  }

  /** Returns Ava's Everyday and Savings balances. */
  getBalancesMinor() {
    return [this.getBalanceMinor(this.ava.everyday), this.getBalanceMinor(this.ava.savings)];
  }

  getBalanceMinor(accountId) {
    return this.getLedger(accountId).account.balanceMinor;
  }
}
