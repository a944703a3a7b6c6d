import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { findNearestIndex } from './findNearestIndex';
import { getAdjustableProps } from './getAdjustableProps';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { outlineOffset: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  slider: { height: layout.touchTarget },
});
