import { createPauseEdit } from '../../src/schedules/createPauseEdit';
import { listPaydays, splitPayment } from '../../src/schedules/paydays';
import { getNewScheduleId } from '../../src/schedules/scheduleRule';
import { TestBank } from '../support/TestBank';

let family;

beforeEach(() => {
  family = new TestBank();
});

function addSchedule(fields = {}) {
  return family.save('schedules', {
    childId: family.ava.id,
    amountMinor: 250,
    every: 'WEEK',
    startDate: '2024-06-15',
    ...fields,
  });
}

function settleOn(day) {
  family.setToday(day);
  family.settleSchedules();
}

function listPayments() {
  return family
    .getLedger(family.ava.everyday)
    .transactions.map(({ date, amountMinor }) => `${date} ${amountMinor}`);
}

test.each([
  ['MONTH', '2024-01-31', '2024-04-30', ['2024-01-31', '2024-02-29', '2024-03-31', '2024-04-30']],
  ['FORTNIGHT', '2024-02-20', '2024-03-20', ['2024-02-20', '2024-03-05', '2024-03-19']],
  ['WEEK', '2024-10-20', '2024-11-03', ['2024-10-20', '2024-10-27', '2024-11-03']],
])('every %s from %s through %s is %j', (every, startDate, through, expected) => {
  expect(listPaydays({ every, startDate }, null, through)).toEqual(expected);
});

test('the odd cent of a split goes to Everyday', () => {
  expect(splitPayment({ amountMinor: 333, savingsPercent: 50 })).toEqual({
    SAVINGS: 166,
    EVERYDAY: 167,
  });
});

test('a share of 100% makes no empty lodgement in Everyday', () => {
  addSchedule({ savingsPercent: 100 });
  expect(family.bank.transactions.listAll()).toMatchObject([
    { accountId: family.ava.savings, amountMinor: 250 },
  ]);
});

test('back pay is posted when the schedule is saved', () => {
  addSchedule({ startDate: '2024-06-02' });
  expect(listPayments()).toEqual(['2024-06-02 250', '2024-06-09 250']);
});

test('back pay cannot reach into a closed month', () => {
  family.runMonth(family.ava.everyday, '2024-05');
  expect(() => addSchedule({ startDate: '2024-05-26' })).toThrow('MONTH_CLOSED');
});

test('a deleted payment is not paid again', () => {
  addSchedule();
  family.save('transactions', { id: family.bank.transactions.listAll()[0].id, deleted: true });
  settleOn('2024-06-22');
  expect(listPayments()).toEqual(['2024-06-22 250']);
});

test('a new amount applies only after what is due has been paid at the old one', () => {
  const id = addSchedule();
  family.setToday('2024-06-22');
  family.save('schedules', { id, amountMinor: 400 });
  settleOn('2024-06-29');
  expect(listPayments()).toEqual(['2024-06-15 250', '2024-06-22 250', '2024-06-29 400']);
});

test('an earlier first day on a running schedule makes no back pay', () => {
  family.save('schedules', { id: addSchedule(), startDate: '2024-06-01' });
  expect(listPayments()).toEqual(['2024-06-15 250']);
});

test('paused weeks are not paid later', () => {
  const id = addSchedule();
  family.save('schedules', { id, paused: true });
  settleOn('2024-07-06');
  family.save('schedules', { id, paused: false });
  expect(listPayments()).toEqual(['2024-06-15 250', '2024-07-06 250']);
});

test('a resumption that arrives late pays from the day on which it was made', () => {
  const id = addSchedule();
  family.save('schedules', { id, paused: true });
  settleOn('2024-07-01');
  family.save('schedules', createPauseEdit(id, false, '2024-06-29').row);
  expect(listPayments()).toEqual(['2024-06-15 250', '2024-06-29 250']);
});

test('back pay does not supersede an edit of it that was queued behind the schedule', () => {
  addSchedule({ startDate: '2024-06-10', updatedAt: '2024-06-10T09:00:00Z' });
  const [{ id }] = family.bank.transactions.listAll();
  family.save('transactions', { id, amountMinor: 100, updatedAt: '2024-06-10T09:01:00Z' });
  expect(listPayments()).toEqual(['2024-06-10 100']);
});

test('ending a schedule pays what is due and nothing afterwards', () => {
  const id = addSchedule();
  family.setToday('2024-06-23');
  family.save('schedules', { id, deleted: true });
  settleOn('2024-07-06');
  expect(listPayments()).toEqual(['2024-06-15 250', '2024-06-22 250']);
});

test('two parents who each add the schedule pay once', () => {
  const id = getNewScheduleId(family.bank, family.ava.id);
  addSchedule({ id });
  addSchedule({ id });
  expect(listPayments()).toEqual(['2024-06-15 250']);
});
