import { Path } from 'react-native-svg';
import type { LinePattern } from './ChartSeries';

const STROKES_BY_PATTERN = {
  solid: { strokeWidth: 3.5 },
  dashed: { strokeWidth: 2, strokeDasharray: '6 5' },
  dotted: { strokeWidth: 3, strokeDasharray: '0.1 6' },
};

interface SeriesLineProps {
  path: string;
  colour: string;
  pattern: LinePattern;
}

export function SeriesLine({ path, colour, pattern }: SeriesLineProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={colour}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...STROKES_BY_PATTERN[pattern]}
    />
  );
}
