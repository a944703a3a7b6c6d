import { useContext } from 'react';
import { StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import { BrowserPageContext } from './BrowserPageContext';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Applies the browser's text-size setting to `style`, as a phone applies its own natively. */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps,
): StyleProp<TextStyle> {
  const browserFontScale = useContext(BrowserPageContext)?.fontScale ?? 1;
  if (browserFontScale === 1 || !allowFontScaling) return style;

  const scale = Math.min(browserFontScale, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
