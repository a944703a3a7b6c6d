import { filterVisibleBank } from '../../src/family/visibility';
import { getJobStatus, listCurrentJobs } from '../../src/jobs/jobStatus';
import { createJobDoneEdit, createJobPaymentEdit } from '../../src/requests/requestEdits';
import { TestBank } from '../support/TestBank';

const LAST_WEEK = '2024-06-03';
const THIS_WEEK = '2024-06-10';
const NEXT_WEEK = '2024-06-17';

let family;

beforeEach(() => {
  family = new TestBank();
});

function markDone(job, day = family.today) {
  const { row } = createJobDoneEdit(job, family.ava.id, day);
  family.save('requests', row, { id: family.ava.id, role: 'CHILD' });
}

function payJob(job, childId = family.ava.id) {
  family.save('requests', createJobPaymentEdit(job, childId, family.today).row);
}

/** Uses only the rows that Ava's own device holds. */
function getStatusForAva(job, week = THIS_WEEK) {
  const bank = filterVisibleBank(family.bank, { id: family.ava.id, role: 'CHILD' });
  return getJobStatus(bank, bank.jobs.get(job.id), family.ava.id, week);
}

test('a job that is marked Done is waiting', () => {
  const job = family.addJob('WEEKLY');
  markDone(job);
  expect(getStatusForAva(job)).toBe('WAITING');
});

test("a parent's Pay approves the child's Done", () => {
  const job = family.addJob('WEEKLY');
  markDone(job);
  payJob(job);
  expect(getStatusForAva(job)).toBe('APPROVED');
});

test('a child sees that a sibling was paid for a shared job', () => {
  const job = family.addJob('WEEKLY');
  payJob(job, family.addChild('Ben').id);
  expect(getStatusForAva(job)).toBe('PAID_TO_SIBLING');
});

test('a paid weekly job is open again next week', () => {
  const job = family.addJob('WEEKLY');
  payJob(job);
  expect(getStatusForAva(job, NEXT_WEEK)).toBe('OPEN');
});

test('a one-off job is listed until the end of the week in which it was paid', () => {
  const job = family.addJob('ONCE');
  markDone(job, LAST_WEEK);
  payJob(job);
  expect(listCurrentJobs(family.bank, THIS_WEEK)).toHaveLength(1);
  expect(listCurrentJobs(family.bank, NEXT_WEEK)).toEqual([]);
});
