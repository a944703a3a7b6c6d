import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './theme/tokens';
import { useIsWide } from './useIsWide';

/** Gives each child an equal column in a wide window, and stacks the children in a narrow one. */
export function Columns({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxl },
  stack: { gap: spacing.lg },
  column: { flex: 1 },
});
