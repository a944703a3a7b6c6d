import { mdiBackspaceOutline } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { PIN_LENGTH } from '../../state/childLockHooks';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import type { KeyEvent } from '../../ui/KeyEvent';
import { useAppTheme } from '../../ui/theme/theme';
import { smallLeafShape, spacing } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const DIGITS = [...'1234567890'];
const KEY_WIDTH = 84;
const KEY_HEIGHT = 60;
const DOT_SIZE = 18;

interface PinPadProps {
  prompt: string;
  error?: string;
  onComplete: (pin: string) => void;
}

/** Not a text field, which a password manager would offer to save and then fill in for the child. */
export function PinPad({ prompt, error, onComplete }: PinPadProps) {
  const { colors } = useAppTheme();
  const [digits, setDigits] = useState('');
  const padRef = useRef<View>(null);
  const visibleError = digits === '' ? error : undefined;
  useAnnouncement(visibleError);
  useEffect(() => padRef.current?.focus(), []);

  function appendDigit(digit: string) {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  function deleteDigit() {
    setDigits(digits.slice(0, -1));
  }

  const keyboardProps = {
    tabIndex: -1,
    onKeyDown({ nativeEvent: { key } }: KeyEvent) {
      if (DIGITS.includes(key)) appendDigit(key);
      if (key === 'Backspace') deleteDigit();
    },
  } as const;

  return (
    <View ref={padRef} role="group" aria-label="PIN" style={styles.pad} {...keyboardProps}>
      <AppText
        variant="heading"
        role="heading"
        aria-level={2}
        aria-live="polite"
        style={styles.text}
      >
        {prompt}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: colors.primary },
              index < digits.length && { backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      <AppText role="alert" tone="error" style={[styles.text, styles.error]}>
        {visibleError}
      </AppText>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <TouchableRipple
            key={digit}
            borderless
            role="button"
            onPress={() => appendDigit(digit)}
            style={[styles.key, { backgroundColor: colors.surface }]}
          >
            <AppText variant="largeAmount" maxFontSizeMultiplier={1.4}>
              {digit}
            </AppText>
          </TouchableRipple>
        ))}
        <View style={styles.key}>
          <IconButton icon={mdiBackspaceOutline} label="Delete last digit" onPress={deleteDigit} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  text: { textAlign: 'center' },
  error: { minHeight: spacing.xl },
  dots: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.md,
    width: 3 * KEY_WIDTH + 2 * spacing.md,
  },
  key: {
    ...smallLeafShape,
    width: KEY_WIDTH,
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
