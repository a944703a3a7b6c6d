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

/** Shows the curve without interest and the guess. Its axis and text do not depend on the answer. */
export function GuessChart({ whatIf, guessMills, onTouchAmount }: GuessChartProps) {
  const { colors } = useAppTheme();
  const { days, finalMills } = whatIf;
  const { withoutInterest } = useWhatIfSeries(whatIf);
  const series = [withoutInterest];
  const [index, setIndex] = useSelectedIndex(days);

  return (
    <>
      <ChartHeadline caption="My guess" mills={guessMills} data={{ days, series }} />
      <MoneyChart
        label="Chart of a jar with no interest"
        days={days}
        series={series}
        maxMills={Math.max(2 * finalMills.withoutInterest, guessMills)}
        selectedIndex={index}
        onSelect={setIndex}
        onTouchAmount={onTouchAmount}
      >
        {(layout) => (
          <>
            <Path d={layout.getAreaPath(withoutInterest.values)} fill={colors.primaryContainer} />
            <SeriesLine
              path={layout.getLinePath(withoutInterest.values)}
              colour={withoutInterest.colour}
              pattern={withoutInterest.pattern}
            />
            <ChartCursor layout={layout} index={index} mills={withoutInterest.values[index] ?? 0} />
            <GuessMarker layout={layout} mills={guessMills} />
          </>
        )}
      </MoneyChart>
      <ChartReadout series={series} index={index} />
    </>
  );
}
