import { createSelectionCommand } from '../../src/interest/interestSelection';
import { previewRunChanges } from '../../src/interest/previewRunChanges';
import { TestBank } from '../support/TestBank';

test.each(['RUN', 'CATCH_UP'])('the preview of %s equals the posted runs', (type) => {
  const testBank = new TestBank();
  testBank.setToday('2024-05-01');
  testBank.lodge(testBank.ava.savings, 100000, '2024-02-10');
  testBank.runMonth(testBank.ava.savings, '2024-04');
  const terms = { amountMinor: 5000, every: 'WEEK', startDate: '2024-05-03', savingsPercent: 50 };
  testBank.save('schedules', { childId: testBank.ava.id, ...terms });
  testBank.setToday('2024-06-01');
  const command = createSelectionCommand(testBank.bank, { type, month: '2024-05' });

  const preview = previewRunChanges(testBank.bank, command, testBank.nowMs);

  testBank.settleSchedules();
  const { runChanges } = testBank.execute(command);
  expect(preview.length).toBeGreaterThan(1);
  expect(preview).toEqual(
    runChanges.map(({ before, after }) => ({ before, after: { ...after, id: '' } })),
  );
});
