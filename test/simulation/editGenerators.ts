import type { Bank } from '@bank/domain/bank/bank';
import { compareByCreation } from '@bank/domain/bank/order';
import {
  getFamily,
  getFamilyScale,
  listChildren,
  listLedgers,
  listWaitingRequests,
} from '@bank/domain/bank/queries';
import { addDays } from '@bank/domain/calendar/day';
import { getMonth } from '@bank/domain/calendar/month';
import type { Actor } from '@bank/domain/family/actor';
import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { createUndoEdit } from '@bank/domain/ledger/entry';
import { isManualKind } from '@bank/domain/ledger/transaction';
import { getAmountMills } from '@bank/domain/money/mills';
import {
  createApprovalEdit,
  createDeclineEdit,
  createJobDoneEdit,
  createJobPaymentEdit,
} from '@bank/domain/requests/requestEdits';
import { createPauseEdit } from '@bank/domain/schedules/createPauseEdit';
import { getNewScheduleId } from '@bank/domain/schedules/scheduleRule';
import type { Random } from './Random';

/** What the user of one tab sees. */
export interface UserContext {
  random: Random;
  bank: Bank;
  actor: Actor;
  today: string;
  pairedChildId: string;
}

const TIME_ZONES = ['Europe/Dublin', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata'];
const INTERVALS = ['WEEK', 'FORTNIGHT', 'MONTH'];

export function pickDate({ random, today }: UserContext) {
  return addDays(today, -random.pickInteger(0, random.pickItem([0, 0, 10, 100])));
}

function pickAmount({ random, bank }: UserContext, maxMinor: number) {
  return { amountMinor: random.pickInteger(10, maxMinor), scale: getFamilyScale(bank) };
}

const pickText = ({ random }: UserContext) => `Text ${random.pickInteger(1, 999_999)}`;
const pickChildId = ({ random, bank }: UserContext) => random.pickItem(listChildren(bank)).id;
const pickLedger = ({ random, bank }: UserContext) => random.pickItem(listLedgers(bank));
const pickRow = ({ random, bank }: UserContext, table) =>
  random.pickItem(bank[table].listLive().sort(compareByCreation));

/** Prefers the latest entries, so that devices often edit the same one. */
function pickTransaction(user: UserContext) {
  const entries = pickLedger(user).transactions.filter(
    (row) => isManualKind(row.kind) && row.importId === null,
  );
  return user.random.pickItem(user.random.pickBoolean() ? entries.slice(-2) : entries);
}

const createRow = ({ random }: UserContext, table, fields) => ({
  table,
  row: { id: random.createId(), ...fields },
});
const updateRow = (table, row, fields) => row && { table, row: { id: row.id, ...fields } };
const updateAnyRow = (user: UserContext, table, fields) =>
  updateRow(table, pickRow(user, table), fields);

function createEntry(user: UserContext, kind, maxMinor, fields = {}) {
  const entry = {
    accountId: pickLedger(user).account.id,
    kind,
    date: pickDate(user),
    note: pickText(user),
  };
  return createRow(user, 'transactions', { ...entry, ...pickAmount(user, maxMinor), ...fields });
}

function pickJobEdit(user: UserContext, createEdit: typeof createJobDoneEdit) {
  const job = pickRow(user, 'jobs');
  return job && createEdit(job, job.childId ?? pickChildId(user), user.today);
}

/** Each returns an edit that a form could submit, or undefined when no row fits. */
export const EDIT_GENERATORS = {
  lodge: (user) => createEntry(user, 'LODGEMENT', 20_000),
  withdraw: (user) => createEntry(user, 'WITHDRAWAL', 25_000),
  transfer: (user) =>
    createEntry(user, 'WITHDRAWAL', 15_000, { counterpartId: user.random.createId() }),
  editEntry(user) {
    const fields = user.random.pickItem([
      pickAmount(user, 20_000),
      { date: pickDate(user) },
      { note: pickText(user) },
    ]);
    return updateRow('transactions', pickTransaction(user), fields);
  },
  deleteEntry: (user) => updateRow('transactions', pickTransaction(user), { deleted: true }),
  undoDelete({ random, bank }) {
    const deletedRows = bank.transactions
      .listAll()
      .filter((row) => row.deleted && isManualKind(row.kind) && row.importId === null);
    const row = random.pickItem(deletedRows.sort(compareByCreation));
    return row && createUndoEdit({ ...row, mills: getAmountMills(row) }, getFamilyScale(bank));
  },
  reopenMonth(user) {
    const { runs } = pickLedger(user);
    return updateRow('interestRuns', runs.get(user.random.pickItem([...runs.keys()].sort())), {
      deleted: true,
    });
  },
  undoImport: (user) => updateAnyRow(user, 'imports', { deleted: true }),

  addChild: (user) =>
    createRow(user, 'children', {
      name: user.random.pickItem(['Ava', 'Ben', 'Cleo']),
      colour: user.random.pickItem(CHILD_COLOURS).hex,
      everydayAccountId: user.random.createId(),
      savingsAccountId: user.random.createId(),
    }),
  recolourChild: (user) =>
    updateAnyRow(user, 'children', { colour: user.random.pickItem(CHILD_COLOURS).hex }),
  deleteChild(user) {
    const children = listChildren(user.bank).filter((child) => child.id !== user.pairedChildId);
    return updateRow('children', user.random.pickItem(children), { deleted: true });
  },
  setTeachingRate: (user) =>
    updateAnyRow(user, 'children', {
      teachingRate: user.random.pickInteger(1, 1000) / 100,
      teachingFrom: getMonth(pickDate(user)),
      teachingCapMinor: user.random.pickItem([null, 500]),
    }),

  changeSettings(user) {
    const { random } = user;
    const rateName = random.pickItem(['everydayRate', 'savingsRate', 'bonusRate']);
    const fields = random.pickItem([
      { [rateName]: random.pickInteger(0, 2000) / 100 },
      { timeZone: random.pickItem(TIME_ZONES) },
      { autoInterest: random.pickBoolean() },
      { bankName: pickText(user) },
    ]);
    return updateRow('families', getFamily(user.bank), fields);
  },
  changeCurrency: (user) =>
    updateAnyRow(user, 'families', { currency: user.random.pickItem(['EUR', 'JPY', 'KWD']) }),

  addSchedule(user) {
    const childId = pickChildId(user);
    return createRow(user, 'schedules', {
      id: getNewScheduleId(user.bank, childId),
      childId,
      ...pickAmount(user, 1000),
      every: user.random.pickItem(INTERVALS),
      startDate: addDays(user.today, user.random.pickInteger(-40, 10)),
      savingsPercent: user.random.pickItem([0, 33, 50, 100]),
    });
  },
  editSchedule(user) {
    const { random } = user;
    const fields = [pickAmount(user, 1000), { every: random.pickItem(INTERVALS) }];
    return updateAnyRow(user, 'schedules', random.pickItem(fields));
  },
  pauseOrResumeSchedule(user) {
    const schedule = pickRow(user, 'schedules');
    return schedule && createPauseEdit(schedule.id, !schedule.paused, user.today);
  },
  endSchedule: (user) => updateAnyRow(user, 'schedules', { deleted: true }),

  addGoal: (user) =>
    createRow(user, 'goals', {
      childId: pickChildId(user),
      name: pickText(user),
      emoji: '🚲',
      ...pickAmount(user, 9000),
    }),
  editGoal: (user) => updateAnyRow(user, 'goals', pickAmount(user, 9000)),
  buyGoal: (user) => updateAnyRow(user, 'goals', { boughtOn: user.today }),
  deleteGoal: (user) => updateAnyRow(user, 'goals', { deleted: true }),

  addJob: (user) =>
    createRow(user, 'jobs', {
      childId: user.random.pickItem([null, pickChildId(user)]),
      title: pickText(user),
      repeat: user.random.pickItem(['ONCE', 'WEEKLY']),
      ...pickAmount(user, 500),
    }),
  editJob: (user) => updateAnyRow(user, 'jobs', pickAmount(user, 500)),
  deleteJob: (user) => updateAnyRow(user, 'jobs', { deleted: true }),
  payJob: (user) => pickJobEdit(user, createJobPaymentEdit),
  reportJobDone: (user) => pickJobEdit(user, createJobDoneEdit),

  addRequest(user) {
    const kind = user.random.pickItem(['SPEND', 'SAVE', 'GOAL']);
    return createRow(user, 'requests', {
      childId: user.actor.id,
      kind,
      note: pickText(user),
      emoji: '🪁',
      ...pickAmount(user, 3000),
    });
  },
  decideRequest({ random, bank, today }) {
    const request = random.pickItem(listWaitingRequests(bank).slice(0, 3));
    if (!request) return undefined;
    return random.pickBoolean(0.7)
      ? createApprovalEdit(request.id, today)
      : createDeclineEdit(request.id, 'Not now', today);
  },
};
