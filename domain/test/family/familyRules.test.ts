import { listAllRows } from '../../src/bank/bank';
import { getFamily, listChildLedgers, listChildren } from '../../src/bank/queries';
import { DEFAULT_RATES } from '../../src/family/family';
import { filterVisibleBank } from '../../src/family/visibility';
import { createId, TestBank } from '../support/TestBank';

let family;

beforeEach(() => {
  family = new TestBank();
});

function addRowsOfEveryKind(child) {
  family.lodge(child.savings, 10_000, '2024-05-04');
  family.runMonth(child.savings, '2024-05');
  const fields = { childId: child.id, amountMinor: 100 };
  family.save('schedules', { ...fields, every: 'WEEK', startDate: family.today });
  family.save('goals', { ...fields, name: 'Bike', emoji: '🚲' });
  family.save('jobs', { ...fields, title: 'Dishes', repeat: 'WEEKLY' });
  family.save('requests', { ...fields, kind: 'SPEND' });
}

describe('the family', () => {
  test.each([
    ['bankName', ' '],
    ['bankName', 'x'.repeat(41)],
    ['currency', 'XAU'],
    ['timeZone', 'Mars/Olympus'],
    ['savingsRate', 20.01],
    ['savingsRate', -0.01],
    ['bonusRate', 1.005],
    ['ownerUserId', createId()],
    ['deleted', true],
  ])('refuses %s = %j', (field, value) => {
    const decision = family.submit('families', { id: getFamily(family.bank).id, [field]: value });
    expect(decision).toMatchObject({ reason: 'INVALID', field });
  });

  test('is adopted unchanged by a second Setup', () => {
    family.save('families', {
      bankName: 'Oak Bank',
      currency: 'USD',
      timeZone: 'UTC',
      ...DEFAULT_RATES,
    });
    expect(family.bank.families.listAll()).toMatchObject([
      { bankName: 'Maple Bank', currency: 'EUR' },
    ]);
  });

  test("receives an edit that was queued under a second Setup's id", () => {
    family.save('families', { id: createId(), bonusRate: 2 });
    expect(family.bank.families.listAll()).toMatchObject([{ bonusRate: 2 }]);
  });
});

describe('a child', () => {
  const listNames = () => listChildren(family.bank).map(({ name }) => name);

  test('starts with an empty Everyday and an empty Savings account', () => {
    expect(
      listChildLedgers(family.bank, family.ava.id).map(({ account }) => account),
    ).toMatchObject([
      { type: 'EVERYDAY', balanceMinor: 0 },
      { type: 'SAVINGS', balanceMinor: 0 },
    ]);
  });

  test('with a name already in use gets a number', () => {
    family.addChild('Ava');
    family.addChild('ava');
    expect(listNames()).toEqual(['Ava', 'Ava (2)', 'ava (3)']);
  });

  test('with a numbered name stays within 30 characters', () => {
    family.addChild('x'.repeat(30));
    family.addChild('x'.repeat(30));
    expect(listNames()[2]).toBe(`${'x'.repeat(26)} (2)`);
  });

  test('cannot be the thirteenth', () => {
    for (let number = 2; number <= 12; number++) family.addChild(`Child ${number}`);
    expect(() => family.addChild('Child 13')).toThrow('TOO_MANY_CHILDREN');
  });

  test("cannot take a sibling's account", () => {
    const accountIds = { everydayAccountId: createId(), savingsAccountId: family.ava.savings };
    expect(
      family.submit('children', { name: 'Ben', colour: '#000000', ...accountIds }).reason,
    ).toBe('INVALID');
  });

  test('is deleted with every row of their own', () => {
    addRowsOfEveryKind(family.ava);
    family.save('children', { id: family.ava.id, deleted: true });
    const liveRows = Object.values(listAllRows(family.bank))
      .flat()
      .filter((row) => !row.deleted);
    expect(liveRows).toEqual([getFamily(family.bank)]);
  });

  test('takes no entry once deleted', () => {
    family.save('children', { id: family.ava.id, deleted: true });
    expect(() => family.lodge(family.ava.savings, 100)).toThrow('DELETED');
  });

  test("sees their own rows and none of a sibling's", () => {
    addRowsOfEveryKind(family.ava);
    const ownRows = listAllRows(family.bank);
    addRowsOfEveryKind(family.addChild('Ben'));
    expect(
      listAllRows(filterVisibleBank(family.bank, { id: family.ava.id, role: 'CHILD' })),
    ).toEqual(ownRows);
  });
});

test.each([{ teachingCapMinor: 500 }, { teachingFrom: '2024-01' }])(
  '%j without a teaching rate is refused, not dropped',
  (fields) => {
    const decision = family.submit('children', { id: family.ava.id, ...fields });
    expect(decision).toMatchObject({ reason: 'INVALID', field: 'teachingRate' });
  },
);
