import { stackStory, STORY_LAYER_NAMES, type StoryPoint } from '@bank/domain/simulator/story';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useFormat } from '../FormatContext';
import { mixColours } from '../theme/colour';
import { useAppTheme } from '../theme/theme';
import { ChartCursor } from './ChartCursor';
import { ChartHeadline } from './ChartHeadline';
import { ChartReadout } from './ChartReadout';
import type { ChartSeries } from './ChartSeries';
import { HatchedArea } from './HatchedArea';
import { MoneyChart } from './MoneyChart';
import { useSelectedIndex } from './useSelectedIndex';

const DARK_SURFACE_WEIGHT = 0.3;

/** The balance over time, stacked in its three layers. The last of `points` is today's. */
export function StoryChart({ points }: { points: readonly StoryPoint[] }) {
  const { colors, dark } = useAppTheme();
  const { formatDay } = useFormat();
  const days = useMemo(() => points.map((point) => point.day), [points]);
  const [index, setIndex] = useSelectedIndex(days);

  // In the dark theme, a yellow child's strong tone is too close to the colour of interest.
  const putInColour = dark
    ? mixColours(colors.primary, colors.surface, DARK_SURFACE_WEIGHT)
    : colors.primary;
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
      colour: putInColour,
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
            <Path d={layout.getAreaPath(edges.putIn)} fill={putInColour} />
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
