import { getEntryScale } from '../../src/ledger/balances';
import { createId, OWNER, TestBank } from '../support/TestBank';

let family;
let everyday;
let savings;

beforeEach(() => {
  family = new TestBank();
  ({ everyday, savings } = family.ava);
});

function submitEntry(fields) {
  return family.submit('transactions', {
    accountId: everyday,
    kind: 'LODGEMENT',
    amountMinor: 100,
    date: family.today,
    ...fields,
  });
}

describe('a new entry', () => {
  test('records its author and the currency scale', () => {
    const id = family.lodge(savings, 2000);
    expect(family.bank.transactions.get(id)).toMatchObject({
      authorId: OWNER.id,
      scale: 2,
      note: '',
    });
  });

  test('may have a note of 100 emoji', () => {
    expect(submitEntry({ note: '🎂'.repeat(100) }).ok).toBe(true);
  });

  test('cannot be dated tomorrow', () => {
    expect(submitEntry({ date: '2024-06-16' })).toMatchObject({
      reason: 'FUTURE_DATE',
      field: 'date',
    });
  });

  test('needs an account of this family', () => {
    expect(submitEntry({ accountId: createId() }).reason).toBe('NOT_FOUND');
  });

  test.each([
    ['amountMinor', 0],
    ['amountMinor', 1.5],
    ['amountMinor', '100'],
    ['amountMinor', 100_000_001],
    ['amountMinor', undefined],
    ['scale', 1],
    ['kind', 'INTEREST'],
    ['date', '2024-02-30'],
    ['date', '1989-12-31'],
    ['note', 'x'.repeat(101)],
    ['note', 'a\u0000b'],
    ['note', '\uD83C'],
    ['authorId', createId()],
    ['interestRunId', createId()],
    ['ammountMinor', 100],
  ])('with a bad %s is INVALID (%#)', (field, value) => {
    expect(submitEntry({ [field]: value })).toMatchObject({ reason: 'INVALID', field });
  });
});

describe('the overdraft rule', () => {
  test('refuses 6.00 from 5.00', () => {
    family.lodge(everyday, 500);
    expect(submitEntry({ kind: 'WITHDRAWAL', amountMinor: 600 }).message).toBe(
      'Not enough money in this account',
    );
  });

  test('allows an account to be emptied', () => {
    family.lodge(everyday, 500);
    family.withdraw(everyday, 500);
    expect(family.getBalanceMinor(everyday)).toBe(0);
  });

  test('refuses a withdrawal dated before the money arrived', () => {
    family.lodge(everyday, 500, '2024-06-10');
    expect(submitEntry({ kind: 'WITHDRAWAL', date: '2024-06-09' }).reason).toBe('NOT_ENOUGH_MONEY');
  });

  test('refuses a withdrawal that overdraws a later day', () => {
    family.lodge(everyday, 500, '2024-06-01');
    family.withdraw(everyday, 500, '2024-06-05');
    family.lodge(everyday, 500, '2024-06-10');
    expect(submitEntry({ kind: 'WITHDRAWAL', date: '2024-06-02' }).reason).toBe('NOT_ENOUGH_MONEY');
  });

  test.each([
    { deleted: true },
    { amountMinor: 700 },
    { date: '2024-06-06' },
    { kind: 'WITHDRAWAL' },
  ])('refuses %j on a lodgement that was spent', (edit) => {
    const id = family.lodge(everyday, 1000, '2024-06-01');
    family.withdraw(everyday, 800, '2024-06-05');
    expect(family.submit('transactions', { id, ...edit }).reason).toBe('NOT_ENOUGH_MONEY');
  });
});

describe('a calculated month', () => {
  let lodgementId;

  beforeEach(() => {
    lodgementId = family.lodge(everyday, 100_000, '2024-05-04');
    family.runMonth(everyday, '2024-05');
  });

  test('takes no new entry', () => {
    expect(submitEntry({ date: '2024-05-31' }).message).toBe('Month closed');
  });

  test.each([{ note: 'Gift' }, { deleted: true }, { date: '2024-06-01' }])('refuses %j', (edit) => {
    expect(family.submit('transactions', { id: lodgementId, ...edit }).reason).toBe('MONTH_CLOSED');
  });

  test('takes no entry moved from an open month', () => {
    const id = family.lodge(everyday, 100);
    expect(family.submit('transactions', { id, date: '2024-05-20' }).reason).toBe('MONTH_CLOSED');
  });

  test('takes no transfer from an account in which the month is open', () => {
    family.lodge(savings, 500, '2024-05-01');
    const transfer = {
      accountId: savings,
      kind: 'WITHDRAWAL',
      date: '2024-05-20',
      counterpartId: createId(),
    };
    expect(submitEntry(transfer).reason).toBe('MONTH_CLOSED');
  });

  test('keeps its interest row from being deleted, in a correction too', () => {
    const { id } = family.getLedger(everyday).transactions.find(({ kind }) => kind === 'INTEREST');
    expect(family.correct({ id, deleted: true }).reason).toBe('INVALID');
  });
});

describe('a transfer', () => {
  let withdrawalId;
  let lodgementId;

  beforeEach(() => {
    family.lodge(everyday, 1000, '2024-06-01');
    withdrawalId = family.transfer(everyday, 300);
    lodgementId = family.bank.transactions.get(withdrawalId).counterpartId;
  });

  test('moves money between the two accounts', () => {
    expect(family.getBalancesMinor()).toEqual([700, 300]);
  });

  test('is edited on both sides through either row', () => {
    family.save('transactions', { id: lodgementId, amountMinor: 450 });
    expect(family.getBalancesMinor()).toEqual([550, 450]);
  });

  test('is deleted on both sides', () => {
    family.save('transactions', { id: withdrawalId, deleted: true });
    expect(family.getBalancesMinor()).toEqual([1000, 0]);
  });

  test('cannot be deleted once the receiving account has spent it', () => {
    family.withdraw(savings, 100);
    expect(family.submit('transactions', { id: withdrawalId, deleted: true }).reason).toBe(
      'NOT_ENOUGH_MONEY',
    );
  });

  test('cannot overwrite an existing row with its counterpart', () => {
    expect(submitEntry({ kind: 'WITHDRAWAL', counterpartId: lodgementId })).toMatchObject({
      reason: 'INVALID',
      field: 'counterpartId',
    });
  });
});

describe('after a change from EUR to JPY', () => {
  beforeEach(() => {
    family.lodge(everyday, 2033);
    family.updateFamily({ currency: 'JPY' });
  });

  test('yen add to the face value of the euros', () => {
    family.lodge(everyday, 500);
    expect(family.getLedger(everyday).account).toMatchObject({ balanceMinor: 52_033, scale: 2 });
  });

  test('only the account that holds cents offers two decimals', () => {
    const scales = [everyday, savings].map((id) =>
      getEntryScale(family.bank, family.getLedger(id)),
    );
    expect(scales).toEqual([2, 0]);
  });

  test('the account can be emptied to the cent', () => {
    submitEntry({ kind: 'WITHDRAWAL', amountMinor: 2033, scale: 2 });
    expect(family.getBalanceMinor(everyday)).toBe(0);
  });

  test('three decimals are INVALID, since no currency of the family had them', () => {
    expect(submitEntry({ amountMinor: 1001, scale: 3 }).reason).toBe('INVALID');
  });
});
