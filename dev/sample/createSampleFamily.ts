import {
  addMonths,
  getFirstDay,
  getLastCompletedMonth,
  type Month,
} from '@bank/domain/calendar/month';
import { getDayInZone } from '@bank/domain/calendar/timeZone';
import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { INTEREST_PATHS } from '@bank/domain/protocol/interest';
import type { ApiClient } from '../api/apiClient';
import { createFamily, type FamilyClient, type SeededChild } from '../api/familyClient';
import { HISTORY_MONTH_COUNT, listSampleTransactions } from './listSampleTransactions';
import { SAMPLE_CHILDREN, type SampleChild } from './sampleChildren';

const TIME_ZONE = 'Europe/Dublin';

async function addSampleChild(
  family: FamilyClient,
  sample: SampleChild,
  lastMonth: Month,
): Promise<SeededChild> {
  const firstMonth = addMonths(lastMonth, 1 - HISTORY_MONTH_COUNT);
  const child = await family.addChild(sample.name, {
    colour: CHILD_COLOURS.find(({ name }) => name === sample.colourName)?.hex,
    ...(sample.teachingRate && { teachingRate: sample.teachingRate, teachingFrom: firstMonth }),
  });
  await family.upsertRows('schedules', [
    { ...sample.pocketMoney, childId: child.id, startDate: getFirstDay(firstMonth) },
  ]);
  await family.addTransactions(listSampleTransactions(sample, child, firstMonth));
  await family.upsertRows(
    'goals',
    sample.goals.map((goal) => ({ ...goal, childId: child.id })),
  );
  await family.requestJson('POST', INTEREST_PATHS.CATCH_UP, {
    accountIds: [child.everydayAccountId, child.savingsAccountId],
    month: lastMonth,
  });
  return child;
}

/** Gives the signed-in user a bank with three children and interest posted through last month. */
export async function createSampleFamily(client: ApiClient) {
  const family = await createFamily(client, { timeZone: TIME_ZONE });
  const lastMonth = getLastCompletedMonth(getDayInZone(Date.now(), TIME_ZONE));

  const ava = await addSampleChild(family, SAMPLE_CHILDREN.ava, lastMonth);
  const ben = await addSampleChild(family, SAMPLE_CHILDREN.ben, lastMonth);
  const cleo = await addSampleChild(family, SAMPLE_CHILDREN.cleo, lastMonth);

  await family.upsertRows('jobs', [
    { title: 'Water the plants', amountMinor: 50, repeat: 'WEEKLY', childId: ben.id },
    { title: 'Put out the bins', amountMinor: 100, repeat: 'WEEKLY', childId: null },
    { title: 'Wash the car', amountMinor: 400, repeat: 'ONCE', childId: null },
  ]);
  await family.upsertRows('requests', [
    { childId: ava.id, kind: 'SPEND', amountMinor: 450, note: 'The new comic' },
  ]);
  return { ...family, ava, ben, cleo };
}
