import fc from 'fast-check';
import { addDays, getWeekStart } from '../../src/calendar/day';
import { decideChange } from '../../src/changes/decideChange';
import { getJobRequestId } from '../../src/jobs/job';
import { createId, OWNER } from './TestBank';

/** Each builder returns `[table, row]`. `pickRow(table)` gives a stored row, or an unknown one. */
const EDIT_BUILDERS = {
  lodge: ({ pickRow, amountMinor, date }) => [
    'transactions',
    { accountId: pickRow('accounts').id, kind: 'LODGEMENT', amountMinor: amountMinor * 3, date },
  ],
  withdraw: ({ pickRow, amountMinor, date }) => [
    'transactions',
    { accountId: pickRow('accounts').id, kind: 'WITHDRAWAL', amountMinor, date },
  ],
  transfer: ({ pickRow, amountMinor, date }) => [
    'transactions',
    {
      accountId: pickRow('accounts').id,
      kind: 'WITHDRAWAL',
      amountMinor,
      date,
      counterpartId: createId(),
    },
  ],
  editAmount: ({ pickRow, amountMinor }) => [
    'transactions',
    { id: pickRow('transactions').id, amountMinor },
  ],
  editDate: ({ pickRow, date }) => ['transactions', { id: pickRow('transactions').id, date }],
  deleteEntry: ({ pickRow }) => ['transactions', { id: pickRow('transactions').id, deleted: true }],
  reopenMonth: ({ pickRow }) => ['interestRuns', { id: pickRow('interestRuns').id, deleted: true }],
  changeCurrency: ({ flag }) => ['families', { currency: flag ? 'KWD' : 'EUR' }],
  addSchedule: ({ pickRow, amountMinor, date }) => [
    'schedules',
    {
      childId: pickRow('children').id,
      amountMinor,
      every: 'FORTNIGHT',
      startDate: date,
      savingsPercent: 33,
    },
  ],
  pauseSchedule: ({ pickRow, flag }) => [
    'schedules',
    { id: pickRow('schedules').id, paused: flag },
  ],
  addGoal: ({ pickRow, amountMinor }) => [
    'goals',
    { childId: pickRow('children').id, name: 'Kite', emoji: '🪁', amountMinor },
  ],
  buyGoal: ({ pickRow, date }) => ['goals', { id: pickRow('goals').id, boughtOn: date }],
  addJob: ({ amountMinor, flag }) => [
    'jobs',
    { title: 'Dishes', amountMinor, repeat: flag ? 'WEEKLY' : 'ONCE' },
  ],
  claimJob: ({ pickRow, date, flag }) => {
    const [job, childId, week] = [pickRow('jobs'), pickRow('children').id, getWeekStart(date)];
    const status = flag ? 'APPROVED' : 'WAITING';
    return [
      'requests',
      {
        id: getJobRequestId(job, childId, week),
        childId,
        kind: 'JOB',
        jobId: job.id,
        week,
        status,
      },
    ];
  },
  addRequest: ({ pickRow, amountMinor, flag }) => [
    'requests',
    { childId: pickRow('children').id, kind: flag ? 'SAVE' : 'GOAL', amountMinor, note: 'Kite' },
  ],
  approveRequest: ({ pickRow, date }) => [
    'requests',
    { id: pickRow('requests').id, status: 'APPROVED', decidedOn: date },
  ],
  deleteChild: ({ pickRow }) => ['children', { id: pickRow('children').id, deleted: true }],
};

const WEIGHTS = { lodge: 20, transfer: 8, deleteChild: 1 };

export const editArbitrary = fc.record({
  builder: fc.oneof(
    ...Object.keys(EDIT_BUILDERS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 4,
    })),
  ),
  rowIndex: fc.nat(1000),
  amountMinor: fc.integer({ min: 1, max: 5000 }),
  daysAgo: fc.nat(100),
  flag: fc.boolean(),
});

/** Turns a value of `editArbitrary` into a change to the rows that `family` holds now. */
export function buildChange(family, { builder, rowIndex, daysAgo, ...values }) {
  const pickRow = (table) => {
    const rows = family.bank[table].listAll();
    return rows[rowIndex % rows.length] ?? { id: createId() };
  };
  return family.createChange(
    ...EDIT_BUILDERS[builder]({ pickRow, date: addDays(family.today, -daysAgo), ...values }),
  );
}

/** Applies `edits` in order, and returns their changes and decisions. */
export function applyEdits(family, edits) {
  return edits.map((edit) => {
    const change = buildChange(family, edit);
    const decision = decideChange(family.bank, change, { actor: OWNER, nowMs: family.nowMs });
    return { change, decision: family.applyDecision(decision) };
  });
}
