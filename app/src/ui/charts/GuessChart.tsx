import type { Mills } from '@bank/domain/money/mills';
import type { WhatIf } from '@bank/domain/simulator/whatIf';
import { Path } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';
import { ChartCursor } from './ChartCursor';
import { ChartHeadline } from './ChartHeadline';
import { ChartReadout } from './ChartReadout';
import { GuessMarker } from './GuessMarker';
import { MoneyChart } from './MoneyChart';
import { SeriesLine } from './SeriesLine';
import { useSelectedIndex } from './useSelectedIndex';
import { useWhatIfSeries } from './useWhatIfSeries';

interface GuessChartProps {
  whatIf: WhatIf;
  guessMills: Mills;
  onTouchAmount: (mills: number) => void;
}

/** Shows only the jar and the guess. Neither its axis nor its text depends on the answer. */
export function GuessChart({ whatIf, guessMills, onTouchAmount }: GuessChartProps) {
  const { colors } = useAppTheme();
  const { days, finalMills } = whatIf;
  const { jar } = useWhatIfSeries(whatIf);
  const series = [jar];
  const [index, setIndex] = useSelectedIndex(days);

  return (
    <>
      <ChartHeadline caption="My guess" mills={guessMills} data={{ days, series }} />
      <MoneyChart
        label="Chart of a jar with no interest"
        days={days}
        series={series}
        maxMills={Math.max(2 * finalMills.jar, guessMills)}
        selectedIndex={index}
        onSelect={setIndex}
        onTouchAmount={onTouchAmount}
      >
        {(layout) => (
          <>
            <Path d={layout.getAreaPath(jar.values)} fill={colors.primaryContainer} />
            <SeriesLine
              path={layout.getLinePath(jar.values)}
              colour={jar.colour}
              pattern={jar.pattern}
            />
            <ChartCursor layout={layout} index={index} mills={jar.values[index] ?? 0} />
            <GuessMarker layout={layout} mills={guessMills} />
          </>
        )}
      </MoneyChart>
      <ChartReadout series={series} index={index} />
    </>
  );
}
