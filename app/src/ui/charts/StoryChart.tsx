import { stackStory, STORY_LAYER_NAMES, type StoryPoint } from '@bank/domain/simulator/story';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useFormat } from '../FormatContext';
import { useAppTheme } from '../theme/theme';
import { ChartCursor } from './ChartCursor';
import { ChartHeadline } from './ChartHeadline';
import { ChartReadout } from './ChartReadout';
import type { ChartSeries } from './ChartSeries';
import { HatchedArea } from './HatchedArea';
import { MoneyChart } from './MoneyChart';
import { useSelectedIndex } from './useSelectedIndex';

/** The balance over time, stacked in its three layers. The last of `points` is today's. */
export function StoryChart({ points }: { points: readonly StoryPoint[] }) {
  const { colors } = useAppTheme();
  const { formatDay } = useFormat();
  const days = useMemo(() => points.map((point) => point.day), [points]);
  const [index, setIndex] = useSelectedIndex(days);

  const edges = stackStory(points);
  const balanceMills = edges.compound[index] ?? 0;
  const isToday = index === days.length - 1;
  const series: ChartSeries[] = [
    {
      name: STORY_LAYER_NAMES.compound,
      colour: colors.sun,
      pattern: 'hatched',
      values: points.map((point) => point.compoundMills),
    },
    {
      name: STORY_LAYER_NAMES.interest,
      colour: colors.sun,
      pattern: 'filled',
      values: points.map((point) => point.interestMills),
    },
    {
      name: STORY_LAYER_NAMES.putIn,
      colour: colors.primary,
      pattern: 'filled',
      values: edges.putIn,
    },
  ];

  return (
    <>
      <ChartHeadline
        caption={isToday ? 'Today I have' : `On ${formatDay(days[index] ?? '')} I had`}
        mills={balanceMills}
        data={{ days, series }}
      />
      <MoneyChart
        label="Chart of my money over time"
        days={days}
        series={series}
        maxMills={Math.max(...edges.compound)}
        selectedIndex={index}
        onSelect={setIndex}
      >
        {(layout) => (
          <>
            <Path d={layout.getAreaPath(edges.putIn)} fill={colors.primary} />
            <Path d={layout.getAreaPath(edges.interest, edges.putIn)} fill={colors.sun} />
            <HatchedArea
              path={layout.getAreaPath(edges.compound, edges.interest)}
              colour={colors.sun}
              width={layout.plot.right}
              height={layout.plot.bottom}
            />
            <ChartCursor layout={layout} index={index} mills={balanceMills} />
          </>
        )}
      </MoneyChart>
      <ChartReadout series={series} index={index} />
    </>
  );
}
