import { DEFAULT_GOAL_EMOJI } from '@bank/domain/goals/goal';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../ui/AppText';
import { FieldFrame } from '../../ui/FieldFrame';
import { useAppTheme } from '../../ui/theme/theme';
import { smallLeafShape, spacing } from '../../ui/theme/tokens';
import { useRadioGroup } from '../../ui/useRadioGroup';

const LABEL = 'Picture';
const OPTION_SIZE = 52;

const NAMES_BY_EMOJI = {
  [DEFAULT_GOAL_EMOJI]: 'Present',
  '🚲': 'Bike',
  '🛴': 'Scooter',
  '🛹': 'Skateboard',
  '⚽': 'Ball',
  '👟': 'Shoes',
  '🧸': 'Teddy',
  '🧩': 'Puzzle',
  '🚂': 'Train',
  '🪁': 'Kite',
  '📚': 'Books',
  '🎨': 'Paints',
  '🎮': 'Game',
  '📱': 'Phone',
  '💻': 'Computer',
  '🎧': 'Headphones',
  '🎸': 'Guitar',
  '📷': 'Camera',
  '🐶': 'Dog',
  '🐴': 'Pony',
  '⛺': 'Tent',
  '🎢': 'Day out',
  '🔭': 'Telescope',
  '💝': 'Giving',
};

export function EmojiChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (emoji: string) => void;
}) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const getRadioProps = useRadioGroup(Object.keys(NAMES_BY_EMOJI), value, onChange);
  return (
    <FieldFrame label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.options}>
        {Object.entries(NAMES_BY_EMOJI).map(([emoji, name]) => (
          <TouchableRipple
            key={emoji}
            borderless
            {...getRadioProps(emoji)}
            aria-label={name}
            style={[
              styles.option,
              { backgroundColor: colors.surface },
              emoji === value && selectedStyle,
            ]}
          >
            <AppText allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </AppText>
          </TouchableRipple>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    ...smallLeafShape,
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: 'transparent',
  },
  emoji: { fontSize: 26, lineHeight: 34 },
});
