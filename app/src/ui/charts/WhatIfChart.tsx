import { getMonth } from '@bank/domain/calendar/month';
import type { Mills } from '@bank/domain/money/mills';
import type { WhatIf } from '@bank/domain/simulator/whatIf';
import { Path } from 'react-native-svg';
import { AppText } from '../AppText';
import { useFormat } from '../FormatContext';
import { useAppTheme } from '../theme/theme';
import { ChartCursor } from './ChartCursor';
import { ChartHeadline } from './ChartHeadline';
import { ChartReadout } from './ChartReadout';
import { GuessMarker } from './GuessMarker';
import { MoneyChart } from './MoneyChart';
import { SeriesLine } from './SeriesLine';
import { useSelectedIndex } from './useSelectedIndex';
import { useWhatIfSeries } from './useWhatIfSeries';

const INTEREST_AREA_OPACITY = 0.35;
// One point a quarter at 20 years, which keeps the point where the late start begins.
const MAX_SEGMENT_COUNT = 80;

export function WhatIfChart({ whatIf, guessMills }: { whatIf: WhatIf; guessMills?: Mills }) {
  const { colors } = useAppTheme();
  const { formatMoney, formatMonth } = useFormat();
  const { days, curves } = whatIf;
  const series = Object.values(useWhatIfSeries(whatIf));
  const [index, setIndex] = useSelectedIndex(days);
  const balanceMills = curves.withInterest[index] ?? 0;
  const gainMills = balanceMills - (curves.withoutInterest[index] ?? 0);
  const caption = index === 0 ? 'Today' : `End of ${formatMonth(getMonth(days[index] ?? ''))}`;

  return (
    <>
      <ChartHeadline caption={caption} mills={balanceMills} data={{ days, series }} />
      <AppText variant="label" tone="interest">
        {gainMills > 0 ? `${formatMoney(gainMills)} more` : 'No more'} than in a jar
      </AppText>
      <MoneyChart
        label="Chart of my Savings in the future"
        days={days}
        series={series}
        maxMills={Math.max(
          ...curves.withInterest,
          whatIf.finalMills.withoutInterest,
          guessMills ?? 0,
        )}
        maxSegmentCount={MAX_SEGMENT_COUNT}
        selectedIndex={index}
        onSelect={setIndex}
      >
        {(layout) => (
          <>
            <Path d={layout.getAreaPath(curves.withoutInterest)} fill={colors.primaryContainer} />
            <Path
              d={layout.getAreaPath(curves.withInterest, curves.withoutInterest)}
              fill={colors.sun}
              fillOpacity={INTEREST_AREA_OPACITY}
            />
            {[...series].reverse().map(({ name, colour, pattern, values }) => (
              <SeriesLine
                key={name}
                path={layout.getLinePath(values)}
                colour={colour}
                pattern={pattern}
              />
            ))}
            {guessMills !== undefined && <GuessMarker layout={layout} mills={guessMills} />}
            <ChartCursor layout={layout} index={index} mills={balanceMills} />
          </>
        )}
      </MoneyChart>
      <ChartReadout series={series} index={index} />
    </>
  );
}
