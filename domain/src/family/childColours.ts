/** The swatches that the app offers. Any `#rrggbb` is valid in a row. */
export const CHILD_COLOURS = [
  { name: 'Green', hex: '#43a047' },
  { name: 'Teal', hex: '#12a594' },
  { name: 'Sky', hex: '#35aee2' },
  { name: 'Blue', hex: '#3b6fe0' },
  { name: 'Violet', hex: '#7e57d6' },
  { name: 'Plum', hex: '#ab4aba' },
  { name: 'Pink', hex: '#ec6aa5' },
  { name: 'Red', hex: '#e0453f' },
  { name: 'Orange', hex: '#f2842b' },
  { name: 'Yellow', hex: '#f2c230' },
  { name: 'Lime', hex: '#9bc53d' },
  { name: 'Brown', hex: '#96694b' },
] as const;

/** Returns the first swatch that none of `children` has, or else the first swatch. */
export function pickUnusedColour(children: readonly { colour: string }[]): string {
  const usedColours = children.map(({ colour }) => colour.toLowerCase());
  const swatch = CHILD_COLOURS.find(({ hex }) => !usedColours.includes(hex)) ?? CHILD_COLOURS[0];
  return swatch.hex;
}
