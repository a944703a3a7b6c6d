import type { Bank } from '@bank/domain/bank/bank';
import { formatMoney, type MoneyFormat } from '@bank/domain/money/formatMoney';
import { createAxisMoneyFormatter } from '@bank/domain/simulator/axisMoney';
import { createChartLayout } from '@bank/domain/simulator/chartLayout';
import { getStory, stackStory, STORY_LAYER_NAMES } from '@bank/domain/simulator/story';
import type { Statement } from '@bank/domain/statements/buildStatement';
import Mustache from 'mustache';
import { createChildPalette } from '../../ui/theme/palette';
import { describeStatement } from './describeStatement';
import { STATEMENT_STYLES } from './statementStyles';
import { STATEMENT_TEMPLATE } from './statementTemplate';

const CHART_SIZE = { width: 680, height: 200 };
const PLOT = { left: 60, top: 10, right: 664, bottom: 176 };

/** The child's whole history up to the statement's last day. Null before the first entry. */
function describeChart(bank: Bank, { child, lastDay }: Statement, format: MoneyFormat) {
  const points = getStory(bank, child.id, { through: lastDay });
  const lastPoint = points[points.length - 1];
  if (!lastPoint || points.length < 2) return null;
  const edges = stackStory(points);
  const days = points.map(({ day }) => day);
  const layout = createChartLayout({ days, maxMills: Math.max(...edges.compound), plot: PLOT });
  const formatAxisMoney = createAxisMoneyFormatter(format);
  const describeLayer = (key: keyof typeof edges, mills: number, lowerEdge?: number[]) => ({
    key,
    name: STORY_LAYER_NAMES[key],
    amount: formatMoney(mills, format),
    path: layout.getAreaPath(edges[key], lowerEdge),
  });
  return {
    ...CHART_SIZE,
    plot: PLOT,
    moneyTicks: layout.moneyTicks.map(({ mills, y }) => ({ label: formatAxisMoney(mills), y })),
    dateTicks: layout.dateTicks,
    layers: [
      describeLayer('putIn', lastPoint.putInMills),
      describeLayer('interest', lastPoint.interestMills, edges.putIn),
      describeLayer('compound', lastPoint.compoundMills, edges.interest),
    ],
  };
}

/** Returns a self-contained HTML document without scripts. Mustache escapes every value. */
export function renderStatementPage(bank: Bank, statement: Statement, format: MoneyFormat): string {
  const view = {
    ...describeStatement(statement, format),
    chart: describeChart(bank, statement, format),
    palette: createChildPalette(statement.child.colour, false),
  };
  return Mustache.render(STATEMENT_TEMPLATE, view, { styles: STATEMENT_STYLES });
}
