import { TestBank } from './TestBank';

/** Ava has €50 in Savings since 1 June 2024, and saves €2.50 each Saturday from 22 June. */
export function createSaver(childFields = {}) {
  const family = new TestBank();
  family.save('children', { id: family.ava.id, ...childFields });
  family.lodge(family.ava.savings, 5_000, '2024-06-01');
  family.save('schedules', {
    childId: family.ava.id,
    amountMinor: 500,
    every: 'WEEK',
    startDate: '2024-06-22',
    savingsPercent: 50,
  });
  return family;
}
