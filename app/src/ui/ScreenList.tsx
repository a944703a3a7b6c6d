import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from './theme/tokens';

/** Viewport heights kept mounted. The default of 21 makes each update render hundreds of rows. */
const WINDOW_SIZE = 5;

/** A virtualised list with the screen's margins, for a `Screen` with `scrollable={false}`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md },
});
