/** The icon is drawn on Android's adaptive icon grid, of which the central 72 units are visible. */
const GRID_SIZE = 108;
const VISIBLE_VIEW_BOX = '18 18 72 72';
const BACKGROUND_COLOUR = '#2F5D34';

/** A seedling that grows out of a coin. */
const SHAPES = [
  { fill: '#EEF3E6', path: 'M53 50C52 41 46 35 36 36C36 45 43 51 53 50Z' },
  { fill: '#A5D68F', path: 'M52.5 56V46C52.5 35 60 27 73 28C73 39 67 47 55.5 47V56Z' },
  {
    fill: '#F0CB5E',
    path: [14, 10.6, 9].map((radius) => createCirclePath(54, 68, radius)).join(''),
  },
];

function createCirclePath(centreX: number, centreY: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  const [top, bottom] = [centreY - radius, centreY + radius];
  return `M${centreX} ${top}${arc} ${centreX} ${bottom}${arc} ${centreX} ${top}Z`;
}

/** `cornerRadius` is 0 where the platform applies its own mask. */
export function createIconSvg(cornerRadius: number): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VISIBLE_VIEW_BOX}">`,
    `  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${BACKGROUND_COLOUR}" />`,
    ...SHAPES.map(({ fill, path }) => `  <path fill="${fill}" fill-rule="evenodd" d="${path}" />`),
    '</svg>\n',
  ].join('\n');
}

export function createForegroundVectorDrawable(): string {
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${GRID_SIZE}dp" android:height="${GRID_SIZE}dp"`,
    `    android:viewportWidth="${GRID_SIZE}" android:viewportHeight="${GRID_SIZE}">`,
    ...SHAPES.map(
      ({ fill, path }) =>
        `    <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />`,
    ),
    '</vector>\n',
  ].join('\n');
}
