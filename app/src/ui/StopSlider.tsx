import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { findNearestIndex } from './findNearestIndex';
import { getAdjustableProps } from './getAdjustableProps';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';
import { useScrubGesture } from './useScrubGesture';

const BROWSER_THUMB_SIZE = 20;

interface StopSliderProps {
  label: string;
  /** The selectable values, in ascending order. They are spaced evenly along the track. */
  stops: readonly number[];
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function StopSlider({ label, stops, value, valueText, onChange }: StopSliderProps) {
  const { colors } = useAppTheme();
  const maxIndex = stops.length - 1;
  const index = findNearestIndex(stops, value);

  function selectStop(nextIndex: number) {
    const stop = stops[Math.round(nextIndex)];
    if (stop !== undefined && stop !== value) onChange(stop);
  }

  return (
    <View
      {...getAdjustableProps({ label, valueText, index, maxIndex, onChange: selectStop })}
      style={styles.container}
    >
      <View aria-hidden style={styles.labels}>
        <AppText>{label}</AppText>
        <AppText variant="bodyAmount" tone="primary">
          {valueText}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          maximumValue={maxIndex}
          value={index}
          onValueChange={selectStop}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        {Platform.OS === 'web' && (
          <BrowserTouchLayer onScrub={(fraction) => selectStop(fraction * maxIndex)} />
        )}
      </View>
    </View>
  );
}

/** The library's browser slider changes its value when a touch on it scrolls the page. */
function BrowserTouchLayer({ onScrub }: { onScrub: (fraction: number) => void }) {
  const [width, setWidth] = useState(0);
  const touchHandlers = useScrubGesture((x) => {
    const fraction = (x - BROWSER_THUMB_SIZE / 2) / (width - BROWSER_THUMB_SIZE);
    onScrub(Math.max(0, Math.min(1, fraction)));
  });
  return (
    <View
      {...touchHandlers}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.touchLayer}
    />
  );
}

const styles = StyleSheet.create({
  container: { outlineOffset: spacing.xs, userSelect: 'none' },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  touchLayer: { position: 'absolute', inset: 0, zIndex: 2, cursor: 'pointer' },
  slider: { height: layout.touchTarget },
});
