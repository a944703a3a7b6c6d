import { StyleSheet, View } from 'react-native';
import { useAppTheme } from './theme/theme';

const HEIGHT = 12;

/** `progress` is from 0 to 1. Hidden from screen readers: the text beside it states the progress. */
export function ProgressBar({ progress }: { progress: number }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[styles.track, { width: `${progress * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, overflow: 'hidden' },
});
