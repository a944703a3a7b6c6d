import { mdiCalendarOutline } from '@mdi/js';
import { lazy, Suspense, useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useStringField } from './useStringField';

const CalendarDialog = lazy(async () => ({
  default: (await import('./CalendarDialog')).CalendarDialog,
}));

interface DateFieldProps extends TextFieldProps {
  /** The first and last days that the calendar offers. Typed days are the validator's to check. */
  min?: string;
  max?: string;
}

/** The field's value is `yyyy-mm-dd` when the typed text parses, and the typed text otherwise. */
export function DateField({ min, max, ...textFieldProps }: DateFieldProps) {
  const { field } = useStringField();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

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
        <Suspense>
          <CalendarDialog
            min={min}
            max={max}
            onChange={field.handleChange}
            onClose={() => setIsCalendarOpen(false)}
          />
        </Suspense>
      )}
    </>
  );
}
