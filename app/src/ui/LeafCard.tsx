import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from './theme/theme';
import { leafShape, spacing } from './theme/tokens';

interface LeafCardProps {
  children: ReactNode;
  /** Fills the card with the theme's soft tone instead of the surface colour. */
  tinted?: boolean;
  /** Makes the whole card one button, so `children` must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function LeafCard({
  children,
  tinted = false,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: LeafCardProps) {
  const { colors } = useAppTheme();
  const backgroundColor = tinted ? colors.primaryContainer : colors.surface;
  const cardProps = {
    'aria-label': accessibilityLabel,
    style: [styles.card, { backgroundColor }, style],
    testID,
  };

  if (onPress === undefined) {
    return (
      <View {...cardProps} role={accessibilityLabel === undefined ? undefined : 'group'}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple {...cardProps} borderless role="button" onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { ...leafShape, padding: spacing.lg, gap: spacing.sm },
});
