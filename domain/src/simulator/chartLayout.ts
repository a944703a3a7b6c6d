import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { countDaysBetween, type Day } from '../calendar/day';
import type { Mills } from '../money/mills';
import { listDateTicks } from './dateTicks';

const MONEY_TICK_COUNT = 4;
const MIN_AXIS_MILLS = 4_000;
const DEFAULT_DATE_LABEL_WIDTH = 52;
const PATH_DECIMAL_COUNT = 1;

/** The edges of the area inside the axes, in SVG coordinates. */
interface Plot {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface ChartOptions {
  /** Ascending, with at least one element. A series has one value for each day. */
  days: readonly Day[];
  maxMills: Mills;
  plot: Plot;
  dateLabelWidth?: number;
  /** For smooth series: paths skip days at even intervals to stay within this count. */
  maxSegmentCount?: number;
}

export interface ChartLayout {
  plot: Plot;
  xPositions: number[];
  moneyTicks: { mills: Mills; y: number }[];
  dateTicks: { label: string; x: number }[];
  getY(mills: Mills): number;
  /** The inverse of `getY`, limited to the axis and not rounded. */
  getMills(y: number): number;
  getLinePath(values: readonly Mills[]): string;
  /** `lower` defaults to zero. */
  getAreaPath(upper: readonly Mills[], lower?: readonly Mills[]): string;
}

function createMoneyScale(maxMills: Mills) {
  return scaleLinear()
    .domain([0, Math.max(maxMills, MIN_AXIS_MILLS)])
    .nice(MONEY_TICK_COUNT);
}

/** Lists round amounts from zero to at least `maxMills`. */
export function listMoneyTicks(maxMills: Mills): Mills[] {
  return createMoneyScale(maxMills).ticks(MONEY_TICK_COUNT);
}

/** Lists evenly spaced indexes from zero, and `lastIndex` itself. */
function listPathIndexes(lastIndex: number, maxSegmentCount = Infinity): number[] {
  const step = Math.max(1, Math.ceil(lastIndex / maxSegmentCount));
  const length = Math.ceil(lastIndex / step);
  return [...Array.from({ length }, (_, index) => index * step), lastIndex];
}

/** The geometry of a chart of money over time, for the app's charts and for statements. */
export function createChartLayout(options: ChartOptions): ChartLayout {
  const { days, maxMills, plot, dateLabelWidth = DEFAULT_DATE_LABEL_WIDTH } = options;
  const firstDay = days[0];
  const lastDay = days[days.length - 1];
  if (!firstDay || !lastDay) throw new RangeError('days must not be empty');

  const dayScale = scaleLinear([0, countDaysBetween(firstDay, lastDay)], [plot.left, plot.right]);
  const getX = (day: Day) => dayScale(countDaysBetween(firstDay, day));
  const getY = createMoneyScale(maxMills).range([plot.bottom, plot.top]);
  const xPositions = days.map(getX);
  const pathIndexes = listPathIndexes(days.length - 1, options.maxSegmentCount);
  const maxDateTickCount = Math.max(2, Math.floor((plot.right - plot.left) / dateLabelWidth));

  return {
    plot,
    xPositions,
    moneyTicks: listMoneyTicks(maxMills).map((mills) => ({ mills, y: getY(mills) })),
    dateTicks: listDateTicks(firstDay, lastDay, maxDateTickCount).map(({ day, label }) => ({
      label,
      x: getX(day),
    })),
    getY,
    getMills: (y) => getY.copy().clamp(true).invert(y),
    getLinePath(values) {
      const generatePath = line<number>()
        .x((index) => xPositions[index] ?? 0)
        .y((index) => getY(values[index] ?? 0))
        .digits(PATH_DECIMAL_COUNT);
      return generatePath(pathIndexes) ?? '';
    },
    getAreaPath(upper, lower = []) {
      const generatePath = area<number>()
        .x((index) => xPositions[index] ?? 0)
        .y0((index) => getY(lower[index] ?? 0))
        .y1((index) => getY(upper[index] ?? 0))
        .digits(PATH_DECIMAL_COUNT);
      return generatePath(pathIndexes) ?? '';
    },
  };
}
