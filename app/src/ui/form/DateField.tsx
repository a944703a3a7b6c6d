import { isDay, type Day } from '@bank/domain/calendar/day';
import { formatDay, formatWeekday } from '@bank/domain/calendar/formatDate';
import { getDateOrder, parseDay } from '@bank/domain/calendar/parseDay';
import { mdiCalendarOutline } from '@mdi/js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFormat } from '../FormatContext';
import { IconButton } from '../IconButton';
import { createLazyModule, useLazyModule } from '../lazyModule';
import { Notice } from '../Notice';
import type { CalendarDialogProps } from './CalendarDialog';
import { TextField, type TextFieldProps } from './TextField';
import { useStringField } from './useStringField';

const calendarModule = createLazyModule(
  async () => (await import('./CalendarDialog')).CalendarDialog,
);

function LazyCalendarDialog(props: CalendarDialogProps) {
  const { value: CalendarDialog, hasFailed } = useLazyModule(calendarModule);
  if (hasFailed) {
    return (
      <Notice tone="warning" message="The calendar could not be loaded. Type the date instead." />
    );
  }
  return CalendarDialog && <CalendarDialog {...props} />;
}

interface DateFieldProps extends TextFieldProps {
  /** The first and last days that the calendar offers. Typed days are the validator's to check. */
  min?: Day;
  max?: Day;
}

/** The field's value is a `Day` when the typed text parses, and the typed text otherwise. */
export function DateField({ min, max, hint, ...textFieldProps }: DateFieldProps) {
  const { field, value } = useStringField();
  const { locale } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [input, setInput] = useState<{ text: string; value: string } | null>(null);
  const day = isDay(value) ? value : undefined;
  const formattedValue = day === undefined ? value : formatDay(day);
  const text = input?.value === value ? input.text : formattedValue;

  function changeText(typedText: string) {
    const parsed = parseDay(typedText, getDateOrder(locale));
    const nextValue = parsed.ok ? parsed.day : typedText;
    setInput({ text: typedText, value: nextValue });
    field.handleChange(nextValue);
  }

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  return (
    <>
      <TextField
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        hint={text === formattedValue ? hint : `${formatWeekday(value)} ${formattedValue}`}
        onChangeText={changeText}
        trailing={
          <IconButton
            icon={mdiCalendarOutline}
            label="Open calendar"
            disabled={textFieldProps.editable === false}
            onPress={openCalendar}
          />
        }
        {...textFieldProps}
      />
      {isCalendarOpen && (
        <LazyCalendarDialog
          day={day}
          min={min}
          max={max}
          onChange={field.handleChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
