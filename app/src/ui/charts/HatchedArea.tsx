import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { lightTheme } from '../theme/theme';

const HATCH_SPACING = 6;

interface HatchedAreaProps {
  path: string;
  colour: string;
  /** The size of the enclosing `Svg`. */
  width: number;
  height: number;
}

/** Uses clipped lines, because Android draws an SVG `Pattern` from a bitmap tile. */
export function HatchedArea({ path, colour, width, height }: HatchedAreaProps) {
  const clipId = useId();
  const hatchLines = Array.from(
    { length: Math.ceil((width + height) / HATCH_SPACING) },
    (_, index) => `M${index * HATCH_SPACING} 0l${-height} ${height}`,
  );
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Path d={path} fill={colour} />
      <Path
        d={hatchLines.join('')}
        clipPath={`url(#${clipId})`}
        // The fill is light in both themes.
        stroke={lightTheme.colors.interest}
        strokeWidth={1.5}
      />
    </G>
  );
}
