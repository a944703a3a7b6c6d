import type { AccessibilityActionEvent } from 'react-native';
import type { KeyEvent } from './KeyEvent';

interface Adjustable {
  label: string;
  valueText: string;
  index: number;
  maxIndex: number;
  onChange: (index: number) => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const OFFSETS_BY_COMMAND: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 12,
  PageDown: -12,
  End: Infinity,
  Home: -Infinity,
};

/** Returns `View` props that let screen-reader gestures and arrow keys change `index`. */
export function getAdjustableProps({ label, valueText, index, maxIndex, onChange }: Adjustable) {
  function applyCommand(command: string): boolean {
    const offset = OFFSETS_BY_COMMAND[command];
    if (offset === undefined) return false;
    onChange(Math.max(0, Math.min(maxIndex, index + offset)));
    return true;
  }

  return {
    accessible: true,
    // iOS derives its adjustable trait from this value, and not from `role="slider"`.
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxIndex,
    'aria-valuenow': index,
    'aria-valuetext': valueText,
    onAccessibilityAction(event: AccessibilityActionEvent) {
      applyCommand(event.nativeEvent.actionName);
    },
    onKeyDown(event: KeyEvent) {
      if (applyCommand(event.nativeEvent.key)) event.preventDefault();
    },
  } as const;
}
