import { formatMonth } from '@bank/domain/calendar/formatDate';
import { addMonths, getMonth, listMonths, type Month } from '@bank/domain/calendar/month';
import { LIMITS } from '@bank/domain/limits';
import { mdiChevronLeft, mdiChevronRight, mdiMenuDown } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PickerDialog } from './Picker';
import { useAppTheme } from './theme/theme';
import { layout } from './theme/tokens';

/** How far past `month` the list reaches when `max` is not set. */
const FUTURE_MONTH_COUNT = 12;

interface MonthSelectorProps {
  month: Month;
  min?: Month;
  max?: Month;
  onChange: (month: Month) => void;
}

function listMonthOptions(min: Month, max: Month) {
  return listMonths(min, max)
    .reverse()
    .map((month) => ({ value: month, label: formatMonth(month) }));
}

export function MonthSelector({
  month,
  min = getMonth(LIMITS.earliestDay),
  max = addMonths(month, FUTURE_MONTH_COUNT),
  onChange,
}: MonthSelectorProps) {
  const { colors } = useAppTheme();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <View style={[styles.selector, { backgroundColor: colors.surface }]}>
      <IconButton
        icon={mdiChevronLeft}
        label="Previous month"
        disabled={month <= min}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <TouchableRipple
        role="button"
        aria-label={`${formatMonth(month)}, choose a month`}
        onPress={() => setIsListOpen(true)}
        style={styles.month}
      >
        <>
          <AppText variant="label" style={styles.label}>
            {formatMonth(month)}
          </AppText>
          <Icon path={mdiMenuDown} color={colors.onSurfaceVariant} />
        </>
      </TouchableRipple>
      <IconButton
        icon={mdiChevronRight}
        label="Next month"
        disabled={month >= max}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isListOpen && (
        <PickerDialog
          label="Choose a month"
          options={listMonthOptions(min, max)}
          value={month}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', borderRadius: layout.cornerRadius },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
