type Channels = [red: number, green: number, blue: number];

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 level AA for icons and large text. */
const MIN_SYMBOL_CONTRAST_RATIO = 3;

const MIX_STEP_COUNT = 50;

function parseChannels(colour: string): Channels {
  const parseChannel = (offset: number) => parseInt(colour.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function lineariseChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(colour: string): number {
  const [red, green, blue] = parseChannels(colour);
  return (
    0.2126 * lineariseChannel(red) +
    0.7152 * lineariseChannel(green) +
    0.0722 * lineariseChannel(blue)
  );
}

/** The WCAG 2 contrast ratio of two `#rrggbb` colours, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Interpolates in sRGB. A `weight` of 0 returns `source`, and 1 returns `target`. */
export function mixColours(source: string, target: string, weight: number): string {
  const sourceChannels = parseChannels(source);
  const targetChannels = parseChannels(target);
  const hexChannels = ([0, 1, 2] as const).map((index) => {
    const channel = sourceChannels[index] * (1 - weight) + targetChannels[index] * weight;
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}

/** Mixes `source` towards `target` until it has `MIN_CONTRAST_RATIO` with all of `counterparts`. */
export function mixUntilReadable(source: string, target: string, counterparts: string[]): string {
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColours(source, target, step / MIX_STEP_COUNT);
    if (counterparts.every((other) => getContrastRatio(candidate, other) >= MIN_CONTRAST_RATIO)) {
      return candidate;
    }
  }
  return target;
}

/** Returns a colour for icons and text of at least 24 px on `fill`. */
export function getSymbolColourOn(fill: string): string {
  const isWhiteReadable = getContrastRatio(fill, '#FFFFFF') >= MIN_SYMBOL_CONTRAST_RATIO;
  return isWhiteReadable ? '#FFFFFF' : mixUntilReadable(fill, '#000000', [fill]);
}
