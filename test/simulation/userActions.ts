import { listLedgers } from '@bank/domain/bank/queries';
import { addDays } from '@bank/domain/calendar/day';
import { addMonths, getMonth } from '@bank/domain/calendar/month';
import * as z from 'zod';
import type { Client } from '../../app/src/session/createClient';
import { EDIT_GENERATORS, pickDate, type UserContext } from './editGenerators';
import type { SimulatedDevice } from './SimulatedDevice';
import type { World } from './World';

const PARENT_WEIGHTS = {
  lodge: 20,
  withdraw: 12,
  transfer: 6,
  editEntry: 10,
  deleteEntry: 5,
  undoDelete: 2,
  reopenMonth: 3,
  undoImport: 1,
  addChild: 0.6,
  recolourChild: 1,
  deleteChild: 0.4,
  setTeachingRate: 1,
  changeSettings: 2.5,
  changeCurrency: 0.6,
  addSchedule: 1.2,
  editSchedule: 1.5,
  pauseOrResumeSchedule: 1.5,
  endSchedule: 0.6,
  addGoal: 1.5,
  editGoal: 1,
  buyGoal: 1.5,
  deleteGoal: 0.6,
  addJob: 1.2,
  editJob: 0.6,
  deleteJob: 0.5,
  payJob: 3,
  decideRequest: 6,
  postInterest: 5,
  correctEntry: 2.5,
  importFile: 1.5,
  answerRefusal: 5,
};

const CHILD_WEIGHTS = { addRequest: 5, reportJobDone: 4, lodge: 1, answerRefusal: 1 };

/** An online call finishes in later steps, and may fail as the network does. */
function startOnlineCall(call: Promise<unknown>): void {
  call.catch((error) => {
    if (error.name !== 'ApiError') throw error;
  });
}

function generateCsv(user: UserContext): string {
  const { random, today } = user;
  const lines = Array.from({ length: random.pickInteger(1, 3) }, () => [
    pickDate(user),
    'LODGEMENT',
    random.pickInteger(1, 90),
  ]);
  if (random.pickBoolean(0.2))
    lines.push([addDays(today, -random.pickInteger(90, 200)), 'INTEREST', 1]);
  return [
    'Date,Kind,Amount,Note',
    ...lines.map((cells) => `${cells.join(',')},Line ${random.createId()}`),
  ].join('\n');
}

const OTHER_ACTIONS = {
  postInterest({ random, bank, today }: UserContext, tab: Client) {
    const allIds = listLedgers(bank).map((ledger) => ledger.account.id);
    const accountIds = random.pickBoolean(0.3) ? allIds : [random.pickItem(allIds)];
    const type = random.pickItem(['RUN', 'CATCH_UP', 'RECALCULATE'] as const);
    startOnlineCall(
      tab.interest.postInterest({
        type,
        accountIds,
        month: addMonths(getMonth(today), -random.pickInteger(1, 3)),
      }),
    );
  },

  correctEntry(user: UserContext, tab: Client) {
    const edit =
      EDIT_GENERATORS[
        user.random.pickItem(['lodge', 'withdraw', 'transfer', 'editEntry', 'deleteEntry'])
      ](user);
    if (edit) startOnlineCall(tab.interest.postInterest({ type: 'CORRECT', edit }));
  },

  importFile(user: UserContext, tab: Client) {
    const query = { accountId: user.random.pickItem(listLedgers(user.bank)).account.id };
    const headers = { 'Content-Type': 'application/octet-stream' };
    startOnlineCall(
      tab.api.request({
        method: 'POST',
        path: '/imports',
        query,
        headers,
        body: generateCsv(user),
        schema: z.unknown(),
      }),
    );
  },

  async answerRefusal({ random, today }: UserContext, tab: Client, device: SimulatedDevice) {
    const refused = random.pickItem(tab.store.getState().refusals);
    if (!refused) return;
    const { changeId, table, row } = refused.change;
    const retry = { table, row: 'date' in row ? { ...row, date: today } : row };
    if (random.pickBoolean() && (await device.saveEdit(tab, retry, changeId))) return;
    device.dismissedChangeIds.add(changeId);
    await tab.bank.discardRefusal(changeId);
  },
};

/** Does one thing that the user of `device` could do on the screen that it shows. */
export async function performUserAction(world: World, device: SimulatedDevice): Promise<void> {
  const { random, pairedChildId } = world;
  const tab = random.pickItem(device.tabs);
  const { status, bank, actor, today } = tab.store.getState();
  if (status !== 'ready') {
    world.recordEvent(`openApp:${status}`, device.profile.name);
    if (status === 'storageFailed') await tab.session.reload();
    if (status === 'signedOut' && !device.isSigningIn) await device.signIn(tab);
    return;
  }

  const user = { random, bank, actor, today, pairedChildId };
  const weights = actor.role === 'CHILD' ? CHILD_WEIGHTS : PARENT_WEIGHTS;
  // A device that has not pulled the paired child yet can delete every child that it shows.
  const name = bank.ledgers.size === 0 ? 'addChild' : random.pickWeighted(weights);
  if (name in OTHER_ACTIONS) {
    world.recordEvent(name, device.profile.name);
    await OTHER_ACTIONS[name](user, tab, device);
    return;
  }
  const edit = EDIT_GENERATORS[name](user);
  const isSaved = edit !== undefined && (await device.saveEdit(tab, edit));
  world.recordEvent(
    isSaved ? `save:${name}` : 'formRefusal',
    `${device.profile.name} ${JSON.stringify(edit)}`,
  );
}
