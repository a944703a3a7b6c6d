import { listOpenGoals } from '../../src/bank/queries';
import { getJobRequestId } from '../../src/jobs/job';
import { LIMITS } from '../../src/limits';
import { TestBank } from '../support/TestBank';

const THIS_WEEK = '2024-06-10';
const EARLIER = '2024-06-15T11:00:00.000Z';

let family;
let avaActor;

beforeEach(() => {
  family = new TestBank();
  avaActor = { id: family.ava.id, role: 'CHILD' };
  family.lodge(family.ava.everyday, 1000);
});

const addRequest = (fields = {}) =>
  family.save(
    'requests',
    { childId: family.ava.id, kind: 'SPEND', amountMinor: 300, note: 'Kite', ...fields },
    avaActor,
  );
const setStatus = (id, status, fields = {}) => family.submit('requests', { id, status, ...fields });

describe('a request', () => {
  test('changes no balance while it waits', () => {
    addRequest();
    expect(family.getBalancesMinor()).toEqual([1000, 0]);
  });

  test.each([
    ['SPEND', [700, 0]],
    ['SAVE', [700, 300]],
  ])('to %s leaves %j when two parents approve it', (kind, expected) => {
    const id = addRequest({ kind });
    setStatus(id, 'APPROVED');
    expect(setStatus(id, 'APPROVED', { updatedAt: EARLIER }).ok).toBe(true);
    expect(family.getBalancesMinor()).toEqual(expected);
  });

  test('for a goal adds the goal when approved', () => {
    setStatus(addRequest({ kind: 'GOAL', emoji: '🪁' }), 'APPROVED');
    expect(listOpenGoals(family.bank, family.ava.id)).toMatchObject([
      { name: 'Kite', emoji: '🪁', amountMinor: 300 },
    ]);
  });

  test('cannot be approved beyond the balance', () => {
    expect(setStatus(addRequest({ amountMinor: 1001 }), 'APPROVED').reason).toBe(
      'NOT_ENOUGH_MONEY',
    );
  });

  test('cannot be declined after its approval', () => {
    const id = addRequest();
    setStatus(id, 'APPROVED');
    expect(setStatus(id, 'DECLINED').reason).toBe('ALREADY_DECIDED');
  });

  test('stays declined when an older approval arrives', () => {
    const id = addRequest();
    setStatus(id, 'DECLINED');
    expect(setStatus(id, 'APPROVED', { updatedAt: EARLIER }).reason).toBe('ALREADY_DECIDED');
  });
});

describe('a child', () => {
  test('cannot approve a request', () => {
    expect(
      family.submit('requests', { id: addRequest(), status: 'APPROVED' }, avaActor).reason,
    ).toBe('FORBIDDEN');
  });

  test('cannot raise the amount of a waiting request', () => {
    expect(family.submit('requests', { id: addRequest(), amountMinor: 900 }, avaActor).reason).toBe(
      'INVALID',
    );
  });

  test("cannot ask in a sibling's name", () => {
    expect(() => addRequest({ childId: family.addChild('Ben').id })).toThrow('FORBIDDEN');
  });

  test('cannot exceed the limit of waiting requests', () => {
    for (let count = 0; count < LIMITS.waitingRequestsPerChild; count++) addRequest();
    expect(() => addRequest()).toThrow('LIMIT_REACHED');
  });
});

describe('a job', () => {
  function createClaim(job, week = THIS_WEEK, childId = family.ava.id) {
    return { id: getJobRequestId(job, childId, week), childId, kind: 'JOB', jobId: job.id, week };
  }

  const payJob = (claim) => family.submit('requests', { ...claim, status: 'APPROVED' });

  test("pays once for a child's Done and a parent's earlier offline Pay", () => {
    const claim = createClaim(family.addJob('WEEKLY'));
    family.save('requests', claim, avaActor);
    payJob({ ...claim, updatedAt: EARLIER });
    setStatus(claim.id, 'APPROVED');
    expect(family.getBalancesMinor()).toEqual([1150, 0]);
  });

  test("stays approved when the child's Done arrives after the payment", () => {
    const claim = createClaim(family.addJob('WEEKLY'));
    payJob(claim);
    family.save('requests', claim, avaActor);
    expect(family.bank.requests.get(claim.id).status).toBe('APPROVED');
  });

  test('pays its own amount, whatever the child sends', () => {
    const id = family.save(
      'requests',
      { ...createClaim(family.addJob('WEEKLY')), amountMinor: 9900 },
      avaActor,
    );
    expect(family.bank.requests.get(id).amountMinor).toBe(150);
  });

  test.each([
    ['WEEKLY', 1300],
    ['ONCE', 1150],
  ])('that repeats %s leaves %d after payments in two weeks', (repeat, expected) => {
    const job = family.addJob(repeat);
    payJob(createClaim(job, '2024-06-03'));
    payJob(createClaim(job));
    expect(family.getBalancesMinor()).toEqual([expected, 0]);
  });

  test('for any child pays only the first of two who claim it', () => {
    const job = family.addJob('WEEKLY');
    const id = family.save('requests', createClaim(job), avaActor);
    payJob(createClaim(job, THIS_WEEK, family.addChild('Ben').id));
    expect(setStatus(id, 'APPROVED').reason).toBe('ALREADY_PAID');
  });

  test('can be marked Done again after a decline', () => {
    const claim = createClaim(family.addJob('WEEKLY'));
    setStatus(family.save('requests', claim, avaActor), 'DECLINED', { reply: 'Dry them too' });
    family.save('requests', claim, avaActor);
    expect(family.bank.requests.get(claim.id)).toMatchObject({ status: 'WAITING', reply: '' });
  });

  test('that is marked Done again after a decline has its current pay', () => {
    const job = family.addJob('WEEKLY');
    const id = family.save('requests', createClaim(job), avaActor);
    setStatus(id, 'DECLINED');
    family.save('jobs', { id: job.id, amountMinor: 50 });
    family.save('requests', createClaim(job), avaActor);
    expect(family.bank.requests.get(id).amountMinor).toBe(50);
  });
});
