import fc from 'fast-check';
import { addDays, getWeekStart } from '../../src/calendar/day';
import { getJobRequestId } from '../../src/jobs/job';
import { createId } from './TestBank';

/** Each builder returns `[table, row]`. `pick(table)` gives a stored row, or an unknown one. */
const EDIT_BUILDERS = {
  lodge: ({ pick, amountMinor, date }) => [
    'transactions',
    { accountId: pick('accounts').id, kind: 'LODGEMENT', amountMinor: amountMinor * 3, date },
  ],
  withdraw: ({ pick, amountMinor, date }) => [
    'transactions',
    { accountId: pick('accounts').id, kind: 'WITHDRAWAL', amountMinor, date },
  ],
  transfer: ({ pick, amountMinor, date }) => [
    'transactions',
    {
      accountId: pick('accounts').id,
      kind: 'WITHDRAWAL',
      amountMinor,
      date,
      counterpartId: createId(),
    },
  ],
  editAmount: ({ pick, amountMinor }) => [
    'transactions',
    { id: pick('transactions').id, amountMinor },
  ],
  editDate: ({ pick, date }) => ['transactions', { id: pick('transactions').id, date }],
  deleteEntry: ({ pick }) => ['transactions', { id: pick('transactions').id, deleted: true }],
  reopenMonth: ({ pick }) => ['interestRuns', { id: pick('interestRuns').id, deleted: true }],
  changeCurrency: ({ flag }) => ['families', { currency: flag ? 'KWD' : 'EUR' }],
  addSchedule: ({ pick, amountMinor, date }) => [
    'schedules',
    {
      childId: pick('children').id,
      amountMinor,
      every: 'FORTNIGHT',
      startDate: date,
      savingsPercent: 33,
    },
  ],
  pauseSchedule: ({ pick, flag }) => ['schedules', { id: pick('schedules').id, paused: flag }],
  addGoal: ({ pick, amountMinor }) => [
    'goals',
    { childId: pick('children').id, name: 'Kite', emoji: '🪁', amountMinor },
  ],
  buyGoal: ({ pick, date }) => ['goals', { id: pick('goals').id, boughtOn: date }],
  addJob: ({ amountMinor, flag }) => [
    'jobs',
    { title: 'Dishes', amountMinor, repeat: flag ? 'WEEKLY' : 'ONCE' },
  ],
  claimJob: ({ pick, date, flag }) => {
    const [job, childId, week] = [pick('jobs'), pick('children').id, getWeekStart(date)];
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
  addRequest: ({ pick, amountMinor, flag }) => [
    'requests',
    { childId: pick('children').id, kind: flag ? 'SAVE' : 'GOAL', amountMinor, note: 'Kite' },
  ],
  approveRequest: ({ pick, date }) => [
    'requests',
    { id: pick('requests').id, status: 'APPROVED', decidedOn: date },
  ],
  deleteChild: ({ pick }) => ['children', { id: pick('children').id, deleted: true }],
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
  const pick = (table) => {
    const rows = family.bank[table].listAll();
    return rows[rowIndex % rows.length] ?? { id: createId() };
  };
  return family.createChange(
    ...EDIT_BUILDERS[builder]({ pick, date: addDays(family.today, -daysAgo), ...values }),
  );
}
