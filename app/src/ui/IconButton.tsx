import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './Icon';
import { useAppTheme } from './theme/theme';
import { layout } from './theme/tokens';

interface IconButtonProps {
  icon: string;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  disabled = false,
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon path={icon} color={disabled ? colors.outlineVariant : colors.onSurface} />
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
