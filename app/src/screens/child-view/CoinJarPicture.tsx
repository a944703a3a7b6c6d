import type { CoinJar } from '@bank/domain/simulator/coinJars';
import { mdiStar } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightTheme, useAppTheme } from '../../ui/theme/theme';

const WIDTH = 140;
const HEIGHT = 186;
const JAR_PATH = 'M34 20V26Q6 34 6 58V160Q6 182 28 182H112Q134 182 134 160V58Q134 34 106 26V20Z';
const COIN_RADIUS = 11;
const REMAINDER_RADIUS = 6;
const COIN_SPACING = 23;
const ROW_HEIGHT = 20;
const BOTTOM_ROW_Y = 166;

// Each row fills from the middle outwards, as a heap would.
const LONG_ROW = [0, -1, 1, -2, 2];
const SHORT_ROW = [-0.5, 0.5, -1.5, 1.5];
const ROWS = [LONG_ROW, SHORT_ROW, LONG_ROW, SHORT_ROW, LONG_ROW, SHORT_ROW, [0, -1, 1]];

const COIN_POSITIONS = ROWS.flatMap((offsets, rowIndex) =>
  offsets.map((offset) => ({
    x: WIDTH / 2 + offset * COIN_SPACING,
    y: BOTTOM_ROW_Y - rowIndex * ROW_HEIGHT,
  })),
);

function Coin({ x, y, isInterest }: { x: number; y: number; isInterest: boolean }) {
  const { colors } = useAppTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={COIN_RADIUS} fill={isInterest ? colors.sun : colors.primary} />
      {isInterest ? (
        <Path
          d={mdiStar}
          transform="scale(0.6) translate(-12 -12)"
          fill={lightTheme.colors.interest}
        />
      ) : (
        <Circle r={7} fill="none" stroke={colors.primaryContainer} strokeWidth={1.5} />
      )}
    </G>
  );
}

export function CoinPicture({ isInterest, size }: { isInterest: boolean; size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${2 * COIN_RADIUS} ${2 * COIN_RADIUS}`}>
      <Coin x={COIN_RADIUS} y={COIN_RADIUS} isInterest={isInterest} />
    </Svg>
  );
}

/** The coins that came from interest lie on top. A small coin stands for the remainder. */
export function CoinJarPicture({ jar }: { jar: CoinJar }) {
  const { colors } = useAppTheme();
  const { coinCount, interestCoinCount, hasRemainder } = jar;
  const remainderPosition = hasRemainder ? COIN_POSITIONS[coinCount] : undefined;
  return (
    <View aria-hidden style={styles.jar}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={JAR_PATH} fill={colors.surface} stroke={colors.outline} strokeWidth={3} />
        <Rect x={28} y={4} width={84} height={18} rx={6} fill={colors.soil} />
        {COIN_POSITIONS.slice(0, coinCount).map((position, index) => (
          <Coin key={index} {...position} isInterest={index >= coinCount - interestCoinCount} />
        ))}
        {remainderPosition && (
          <Circle
            cx={remainderPosition.x}
            cy={remainderPosition.y + COIN_RADIUS - REMAINDER_RADIUS}
            r={REMAINDER_RADIUS}
            fill={colors.primary}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  jar: { width: '100%', maxWidth: 220, aspectRatio: WIDTH / HEIGHT },
});
