import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from './theme/theme';

interface IconProps {
  /** A 24 x 24 SVG path from `@mdi/js`. */
  path: string;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the surrounding control or text carries the name. */
export const Icon = memo(function Icon({ path, size = 24, color }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color ?? colors.onSurface} />
      </Svg>
    </View>
  );
});
