import { FlatList, Platform, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from './theme/tokens';

/** Viewport heights kept mounted. The default of 21 makes each update render hundreds of rows. */
const WINDOW_SIZE = 5;

/** In a browser, `on-drag` also dismisses on a scroll that the user did not make. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** A virtualised list with the screen's margins, for a `Screen` with `scrollable={false}`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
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
