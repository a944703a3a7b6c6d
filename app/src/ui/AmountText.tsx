import type { TextProps } from 'react-native';
import { AppText, type TextTone } from './AppText';
import { useFormat } from './FormatContext';

const variantsBySize = { hero: 'heroAmount', large: 'largeAmount', body: 'bodyAmount' } as const;

// Sizes that are already large scale less, so that an amount stays on one line.
const maxFontScalesBySize = { hero: 1.2, large: 1.5, body: undefined };

interface AmountTextProps extends Omit<TextProps, 'children'> {
  mills: number;
  size?: keyof typeof variantsBySize;
  /** Shows the sign of `mills`, and defaults `tone` to `moneyIn` or `moneyOut`. */
  signed?: boolean;
  tone?: TextTone;
}

export function AmountText({
  mills,
  size = 'body',
  signed = false,
  tone,
  ...textProps
}: AmountTextProps) {
  const { formatMoney, formatSignedMoney } = useFormat();
  const hasSign = signed && mills !== 0;
  const signTone = mills > 0 ? 'moneyIn' : 'moneyOut';
  return (
    <AppText
      variant={variantsBySize[size]}
      tone={tone ?? (hasSign ? signTone : 'default')}
      maxFontSizeMultiplier={maxFontScalesBySize[size]}
      {...textProps}
    >
      {signed ? formatSignedMoney(mills) : formatMoney(mills)}
    </AppText>
  );
}
