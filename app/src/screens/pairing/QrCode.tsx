import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** The quiet zone that ISO/IEC 18004 requires, in modules. */
const BORDER_MODULE_COUNT = 4;

/** Always black on white, because some scanners cannot read an inverted code. */
export function QrCode({ text, label, size }: { text: string; label: string; size: number }) {
  const matrix = encode(text, { ecc: 'M', border: BORDER_MODULE_COUNT });
  const squares = matrix.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${matrix.size} ${matrix.size}`}>
        <Rect width={matrix.size} height={matrix.size} rx={2} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
