import { randomUUID } from 'node:crypto';
import { type AccessFixture, OPEN_DAY } from './createAccessFixture';

type ChildFixture = AccessFixture['ava'];

interface TableCase {
  /** The number of rows that a pull gives a parent, and Ava's device. */
  rowCounts: { parent: number; child: number };
  /** A valid change to an existing row. */
  patch: object;
  /** The roles whose `patch` is accepted. By default both parents. */
  writers?: string[];
  /** The fields of a valid new row, where clients can create one. */
  createRow?: (child: ChildFixture) => object;
}

export const TABLE_CASES: Record<string, TableCase> = {
  families: { rowCounts: { parent: 1, child: 1 }, patch: { bankName: 'Renamed' } },
  // The addressed row is the second parent's.
  members: {
    rowCounts: { parent: 3, child: 0 },
    patch: { name: 'Renamed' },
    writers: ['secondParent'],
  },
  children: {
    rowCounts: { parent: 2, child: 1 },
    patch: { colour: '#123456' },
    createRow: () => ({
      name: 'Cleo',
      colour: '#123456',
      everydayAccountId: randomUUID(),
      savingsAccountId: randomUUID(),
    }),
  },
  accounts: { rowCounts: { parent: 4, child: 2 }, patch: { balanceMinor: 1 }, writers: [] },
  imports: { rowCounts: { parent: 2, child: 0 }, patch: { deleted: true } },
  interestRuns: { rowCounts: { parent: 2, child: 1 }, patch: { deleted: true } },
  transactions: {
    rowCounts: { parent: 10, child: 5 },
    patch: { amountMinor: 99_900 },
    createRow: (child) => ({
      accountId: child.everydayAccountId,
      kind: 'LODGEMENT',
      amountMinor: 100,
      date: OPEN_DAY,
    }),
  },
  schedules: {
    rowCounts: { parent: 2, child: 1 },
    patch: { amountMinor: 99_900 },
    createRow: (child) => ({
      childId: child.id,
      amountMinor: 100,
      every: 'WEEK',
      startDate: '2024-07-01',
      savingsPercent: 0,
      paused: false,
    }),
  },
  goals: {
    rowCounts: { parent: 2, child: 1 },
    patch: { amountMinor: 1 },
    createRow: (child) => ({ childId: child.id, amountMinor: 100, name: 'Kite', emoji: '🪁' }),
  },
  jobs: {
    rowCounts: { parent: 2, child: 1 },
    patch: { amountMinor: 99_900 },
    createRow: (child) => ({ childId: child.id, amountMinor: 100, title: 'Bins', repeat: 'ONCE' }),
  },
  requests: {
    rowCounts: { parent: 2, child: 1 },
    patch: { status: 'DECLINED' },
    createRow: (child) => ({ childId: child.id, amountMinor: 100, kind: 'SAVE' }),
  },
};

export function getRowId(fixture: AccessFixture, table: string, child: ChildFixture): string {
  return { families: fixture.familyId, members: fixture.secondParentId, ...child.rowIds }[table];
}
