import { pickChangedFields } from '../../src/changes/createChange';
import { decideChange } from '../../src/changes/decideChange';
import { LIMITS } from '../../src/limits';
import { createId, OWNER, TestBank } from '../support/TestBank';

const EARLIER = '2024-06-15T11:00:00.000Z';
const NOW = '2024-06-15T12:00:00.000Z';
const TOMORROW = '2024-06-16T12:00:00.000Z';

let family;
let id;

beforeEach(() => {
  family = new TestBank();
  id = family.lodge(family.ava.savings, 2000);
});

test('an edit older than the row is SUPERSEDED', () => {
  expect(family.submit('transactions', { id, note: 'Old', updatedAt: EARLIER }).reason).toBe(
    'SUPERSEDED',
  );
});

test('a tie goes to the later arrival', () => {
  family.save('transactions', { id, note: 'Second', updatedAt: NOW });
  expect(family.bank.transactions.get(id).note).toBe('Second');
});

test('an edit from a clock that is a day fast can be corrected at once', () => {
  family.save('transactions', { id, amountMinor: 50_000, updatedAt: TOMORROW });
  family.save('transactions', { id, amountMinor: 500, updatedAt: NOW });
  expect(family.getBalanceMinor(family.ava.savings)).toBe(500);
});

test('a slow clock stamps an edit later than the row that it changes', () => {
  family.nowMs = Date.parse(EARLIER);
  expect(family.createChange('transactions', { id }).row.updatedAt).toBe(
    '2024-06-15T12:00:00.001Z',
  );
});

test('a delete wins over a later edit', () => {
  family.save('transactions', { id, deleted: true, updatedAt: EARLIER });
  expect(family.bank.transactions.get(id).deleted).toBe(true);
});

test('a delete is final', () => {
  family.save('transactions', { id, deleted: true });
  expect(family.submit('transactions', { id, deleted: false }).reason).toBe('DELETED');
});

test('a second delete is accepted and writes nothing', () => {
  family.save('transactions', { id, deleted: true });
  expect(family.submit('transactions', { id, deleted: true }).rows).toEqual({});
});

test('an edit of an unknown row is NOT_FOUND', () => {
  expect(family.submit('transactions', { id: createId(), note: 'Gift' }).reason).toBe('NOT_FOUND');
});

test('an upper-case id addresses the same row as its lower-case form', () => {
  const row = {
    accountId: family.ava.everyday,
    kind: 'LODGEMENT',
    amountMinor: 100,
    date: family.today,
  };
  family.save('transactions', { ...row, id: 'abcdef00-0000-4000-8000-000000000001' });
  family.save('transactions', { ...row, id: 'ABCDEF00-0000-4000-8000-000000000001' });
  expect(family.getBalanceMinor(family.ava.everyday)).toBe(100);
});

test('a pulled row may be sent back whole with one field changed', () => {
  family.save('transactions', { ...family.bank.transactions.get(id), note: 'Gift' });
  expect(family.bank.transactions.get(id).note).toBe('Gift');
});

test.each([[null], ['text'], [[]], [{}], [{ changeId: createId(), table: 'users', row: {} }]])(
  '%j is INVALID',
  (input) => {
    expect(decideChange(family.bank, input, { actor: OWNER, nowMs: family.nowMs }).reason).toBe(
      'INVALID',
    );
  },
);

describe('at the row limit', () => {
  beforeEach(() => {
    family.bank = { ...family.bank, rowCount: LIMITS.familyRowCount };
  });

  test('a new row is refused', () => {
    expect(() => family.lodge(family.ava.savings, 100)).toThrow('LIMIT_REACHED');
  });

  test('an existing row can still be edited', () => {
    expect(family.submit('transactions', { id, note: 'Gift' }).ok).toBe(true);
  });
});

describe('pickChangedFields', () => {
  const current = { amountMinor: 100, scale: 2, note: 'Gift' };

  test('omits unchanged fields', () => {
    expect(pickChangedFields(current, { ...current, note: 'Prize' })).toEqual({ note: 'Prize' });
  });

  test('sends an amount with its scale', () => {
    expect(pickChangedFields(current, { ...current, amountMinor: 200 })).toEqual({
      amountMinor: 200,
      scale: 2,
    });
  });
});
