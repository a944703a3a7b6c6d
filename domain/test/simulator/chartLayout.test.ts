import fc from 'fast-check';
import { createAxisMoneyFormatter } from '../../src/simulator/axisMoney';
import { createChartLayout, listMoneyTicks } from '../../src/simulator/chartLayout';
import { listDateTicks } from '../../src/simulator/dateTicks';

test('points are positioned by date and amount', () => {
  const layout = createChartLayout({
    days: ['2024-06-01', '2024-06-02', '2024-06-05'],
    maxMills: 100_000,
    plot: { left: 0, top: 0, right: 400, bottom: 100 },
  });
  expect(layout.getLinePath([0, 50_000, 100_000])).toBe('M0,100L100,50L400,0');
});

test('a path limited by maxSegmentCount skips days and still ends on the last one', () => {
  const layout = createChartLayout({
    days: ['2024-06-01', '2024-06-02', '2024-06-03', '2024-06-04'],
    maxMills: 100_000,
    plot: { left: 0, top: 0, right: 300, bottom: 100 },
    maxSegmentCount: 2,
  });
  expect(layout.getLinePath([0, 20_000, 50_000, 100_000])).toBe('M0,100L200,50L300,0');
});

test('the money axis reaches the largest amount', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1e14 }), (maxMills) => {
    expect(listMoneyTicks(maxMills).pop()).toBeGreaterThanOrEqual(maxMills);
  });
  fc.assert(property, { seed: 5 });
});

test.each([
  ['2024-06-14', '2024-06-15', '14 Jun, 15 Jun'],
  ['2024-06-01', '2024-06-30', '1 Jun, 7 Jun, 13 Jun, 19 Jun, 25 Jun'],
  ['2024-06-15', '2025-05-31', 'Jul, Oct, 2025, Apr'],
  ['2024-06-15', '2044-05-31', '2025, 2030, 2035, 2040'],
])('the date axis from %s to %s reads %s', (from, through, expectedLabels) => {
  const labels = listDateTicks(from, through, 5).map(({ label }) => label);
  expect(labels.join(', ')).toBe(expectedLabels);
});

test.each([
  ['en-IE', 1_500_000, '€1.5k'],
  ['en-IE', 250_000_000, '€250k'],
  ['en-IE', 1e14, '€100B'],
  ['de-DE', 2_500_000_000, '2,5M\u00a0€'],
])('an axis label in %s for %d mills is %s', (locale, mills, expectedLabel) => {
  expect(createAxisMoneyFormatter({ currency: 'EUR', locale })(mills)).toBe(expectedLabel);
});
