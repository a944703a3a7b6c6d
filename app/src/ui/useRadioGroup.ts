import { useRef } from 'react';
import { Platform, type View } from 'react-native';
import type { KeyEvent } from './KeyEvent';

const OFFSETS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/**
 * Returns a function that gives the props of the radio for one of `values`. In a browser the group
 * is one tab stop, and arrow keys move the selection. A phone moves the focus by itself.
 */
export function useRadioGroup<Value extends string>(
  values: readonly Value[],
  selectedValue: Value | undefined,
  onChange: (value: Value) => void,
) {
  const radiosRef = useRef(new Map<Value, View | null>());
  const tabStopValue = values.find((value) => value === selectedValue) ?? values[0];

  function moveSelection(fromValue: Value, event: KeyEvent) {
    const offset = OFFSETS_BY_KEY[event.nativeEvent.key];
    if (offset === undefined) return;
    event.preventDefault();
    const nextIndex = (values.indexOf(fromValue) + offset + values.length) % values.length;
    const nextValue = values[nextIndex] ?? fromValue;
    radiosRef.current.get(nextValue)?.focus();
    onChange(nextValue);
  }

  return function getRadioProps(value: Value) {
    const radioProps = {
      role: 'radio',
      'aria-checked': value === selectedValue,
      onPress: () => onChange(value),
    } as const;
    if (Platform.OS !== 'web') return radioProps;

    return {
      ...radioProps,
      tabIndex: value === tabStopValue ? 0 : -1,
      onKeyDown: (event: KeyEvent) => moveSelection(value, event),
      ref: (radio: View | null) => void radiosRef.current.set(value, radio),
    } as const;
  };
}
