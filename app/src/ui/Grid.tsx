import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing } from './theme/tokens';
import { useFontScale } from './useFontScale';

/** Equal cells in as many columns as fit. It must span the full content width of a screen. */
export function Grid({ minItemWidth, children }: { minItemWidth: number; children: ReactNode }) {
  const window = useWindowDimensions();
  const fontScale = useFontScale();
  const contentWidth = Math.min(window.width, layout.contentMaxWidth) - 2 * spacing.lg;
  const columnCount = Math.max(1, Math.floor(contentWidth / (minItemWidth * fontScale)));
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
