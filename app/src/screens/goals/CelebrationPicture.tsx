import { Animated, StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '../../ui/theme/theme';
import { useEntrance } from '../../ui/useEntrance';

const DURATION_MS = 1400;
const PETAL_COUNT = 10;
const PETAL_DISTANCE = 54;
const CONFETTI_DISTANCE = 100;
const ANGLE_STEP = 360 / PETAL_COUNT;
const ANGLES = Array.from({ length: PETAL_COUNT }, (_, index) => index * ANGLE_STEP);

/** A flower that opens around the goal's emoji. */
export function CelebrationPicture({ emoji }: { emoji: string }) {
  const { colors } = useAppTheme();
  const progress = useEntrance(DURATION_MS);

  function getRadialStyle(angle: number, distance: number, backgroundColor: string) {
    const rotate = progress.interpolate({
      inputRange: [0, 1],
      outputRange: [`${angle - 90}deg`, `${angle}deg`],
    });
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [0, -distance] });
    return { backgroundColor, transform: [{ rotate }, { translateY }] };
  }

  return (
    <View aria-hidden style={styles.picture}>
      {ANGLES.map((angle, index) => (
        <Animated.View
          key={angle}
          style={[
            styles.confetti,
            getRadialStyle(
              angle + ANGLE_STEP / 2,
              CONFETTI_DISTANCE,
              index % 2 === 0 ? colors.sun : colors.foliage,
            ),
          ]}
        />
      ))}
      {ANGLES.map((angle) => (
        <Animated.View
          key={angle}
          testID="petal"
          style={[styles.petal, getRadialStyle(angle, PETAL_DISTANCE, colors.primary)]}
        />
      ))}
      <View style={[styles.centre, { backgroundColor: colors.sun }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.emoji}>
          {emoji}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 220, alignItems: 'center', justifyContent: 'center' },
  confetti: {
    position: 'absolute',
    width: 14,
    height: 14,
    borderTopLeftRadius: 12,
    borderBottomRightRadius: 12,
  },
  petal: { position: 'absolute', width: 34, height: 62, borderRadius: 17 },
  centre: {
    width: 92,
    height: 92,
    borderRadius: 46,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emoji: { fontSize: 48 },
});
