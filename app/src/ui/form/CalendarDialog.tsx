import { getUtcDay } from '@bank/domain/calendar/day';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { useFormat } from '../FormatContext';

// Hermes has no `Intl.Locale` week data. These are the larger regions whose weeks start on Sunday.
const SUNDAY_FIRST_LOCALE = /-(BR|CA|CO|HK|ID|IL|IN|JP|KR|MX|PE|PH|PK|SA|SG|TH|TW|US|ZA)\b/;

const CALENDAR_LOCALE = 'en';
registerTranslation(CALENDAR_LOCALE, en);

export interface CalendarDialogProps {
  day?: string;
  min?: string;
  max?: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

/** The calendar works in the device's time zone. Noon exists on every day, unlike midnight. */
function convertDayToLocalDate(day: string | undefined): Date | undefined {
  return day === undefined ? undefined : new Date(`${day}T12:00:00`);
}

function convertLocalDateToDay(date: Date): string {
  return getUtcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function CalendarDialog({ day, min, max, onChange, onClose }: CalendarDialogProps) {
  const { locale } = useFormat();

  function selectDate({ date }: { date: Date | undefined }) {
    if (date !== undefined) {
      onChange(convertLocalDateToDay(date));
    }
    onClose();
  }

  return (
    <Dialog
      visible
      title="Choose a day"
      scrollable={false}
      onDismiss={onClose}
      actions={<Button variant="text" label="Cancel" onPress={onClose} />}
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={CALENDAR_LOCALE}
          startWeekOnMonday={!SUNDAY_FIRST_LOCALE.test(locale)}
          date={convertDayToLocalDate(day)}
          validRange={{
            startDate: convertDayToLocalDate(min),
            endDate: convertDayToLocalDate(max),
          }}
          onChange={selectDate}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { flexBasis: 420, flexShrink: 1 },
});
