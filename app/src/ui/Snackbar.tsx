import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Drawn over the bottom of its parent. Paper's version replays its entrance on every screen. */
export function Snackbar({
  message,
  action,
  onDismiss,
}: SnackbarOptions & { onDismiss: () => void }) {
  const { colors } = useAppTheme();

  function runAction() {
    // The action may show a snackbar of its own, so this one is dismissed first.
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={styles.container}>
      <View style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}>
        <AppText role="status" style={[styles.message, { color: colors.inverseOnSurface }]}>
          {message}
        </AppText>
        {action !== undefined && (
          <TouchableRipple
            borderless
            role="button"
            rippleColor={colors.outline}
            onPress={runAction}
            style={styles.action}
          >
            <AppText variant="label" style={{ color: colors.inversePrimary }}>
              {action.label}
            </AppText>
          </TouchableRipple>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.formMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    borderRadius: layout.cornerRadius,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: layout.cornerRadius,
  },
});
