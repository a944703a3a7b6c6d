import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useAppTheme } from './theme/theme';

const CENTRE_X = 50;
const SOIL_Y = 86;
const MIN_STEM_HEIGHT = 24;
const MAX_STEM_HEIGHT = 62;
const LEAF_PATH = 'M0 0C1 -11 10 -17 24 -16C23 -4 14 2 0 0Z';
const LEAF_HEIGHTS = [13, 22, 31, 39];
const LEAF_CLEARANCE = 12;
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

interface PlantProps {
  /** 0 draws a seed, 1 a flower, and values between them a stem that gains leaves. */
  progress: number;
  size?: number;
}

/** Hidden from screen readers: the text beside it states the progress. */
export function Plant({ progress, size = 96 }: PlantProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {progress > 0 ? <Stem progress={Math.min(progress, 1)} /> : <Seed />}
        <Path d="M18 98C24 87 36 83 50 83C64 83 76 87 82 98Z" fill={colors.soil} />
      </Svg>
    </View>
  );
}

function Seed() {
  const { colors } = useAppTheme();
  return (
    <G>
      <Circle cx={76} cy={30} r={12} fill={colors.sun} />
      <Path d="M50 76C47 70 48 65 51 61" fill="none" stroke={colors.foliage} strokeWidth={3} />
      <Path
        d={LEAF_PATH}
        transform="translate(51 62) scale(-0.7 0.7) rotate(-10)"
        fill={colors.foliage}
      />
      <Ellipse rx={12} ry={8} transform="translate(51 79) rotate(-20)" fill={colors.seed} />
    </G>
  );
}

function Stem({ progress }: { progress: number }) {
  const { colors } = useAppTheme();
  const stemHeight = MIN_STEM_HEIGHT + (MAX_STEM_HEIGHT - MIN_STEM_HEIGHT) * progress;
  const leafHeights = LEAF_HEIGHTS.filter((height) => height + LEAF_CLEARANCE <= stemHeight);
  return (
    <G transform={`translate(${CENTRE_X} ${SOIL_Y})`} fill={colors.foliage}>
      <Path
        d={`M0 0V${-stemHeight}`}
        stroke={colors.foliage}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {leafHeights.map((height, index) => (
        <Path
          key={height}
          d={LEAF_PATH}
          transform={`translate(0 ${-height}) scale(${index % 2 === 0 ? 1 : -1} 1) rotate(12)`}
        />
      ))}
      <G transform={`translate(0 ${-stemHeight})`}>{progress === 1 ? <Flower /> : <Shoot />}</G>
    </G>
  );
}

function Shoot() {
  return (
    <G>
      <Path d={LEAF_PATH} transform="scale(0.75) rotate(-15)" />
      <Path d={LEAF_PATH} transform="scale(-0.6 0.6) rotate(-10)" />
    </G>
  );
}

function Flower() {
  const { colors } = useAppTheme();
  return (
    <G>
      {PETAL_ANGLES.map((angle) => (
        <Ellipse
          key={angle}
          cy={-11}
          rx={6.5}
          ry={8.5}
          transform={`rotate(${angle})`}
          fill={colors.petal}
        />
      ))}
      <Circle r={7} fill={colors.sun} />
    </G>
  );
}
