import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ChartSeries } from './ChartSeries';
import { HatchedArea } from './HatchedArea';
import { SeriesLine } from './SeriesLine';

const SIZE = 22;
const LEAF_PATH = 'M9 1H21V13A8 8 0 0 1 13 21H1V9A8 8 0 0 1 9 1Z';
const LINE_PATH = 'M2 11H20.5';

type SeriesSwatchProps = Pick<ChartSeries, 'colour' | 'pattern'>;

function SwatchShape({ colour, pattern }: SeriesSwatchProps) {
  if (pattern === 'filled') return <Path d={LEAF_PATH} fill={colour} />;
  if (pattern === 'hatched') {
    return <HatchedArea path={LEAF_PATH} colour={colour} width={SIZE} height={SIZE} />;
  }
  return <SeriesLine path={LINE_PATH} colour={colour} pattern={pattern} />;
}

export const SeriesSwatch = memo(function SeriesSwatch(props: SeriesSwatchProps) {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <SwatchShape {...props} />
      </Svg>
    </View>
  );
});
