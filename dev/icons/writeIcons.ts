import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../../test/support/chromium';
import { createForegroundVectorDrawable, createIconSvg } from './iconShapes';

const WEB_DIRECTORY = 'app/web/public';
const ANDROID_DIRECTORY = 'app/android/app/src/main/res';
const IOS_DIRECTORY = 'app/ios/ChildrenSavings/Images.xcassets';

const squareSvg = createIconSvg(0);
const roundedSvg = createIconSvg(16);

const BITMAPS = [
  { path: `${WEB_DIRECTORY}/icon-192.png`, size: 192, svg: roundedSvg },
  { path: `${WEB_DIRECTORY}/icon-512.png`, size: 512, svg: roundedSvg },
  { path: `${WEB_DIRECTORY}/icon-maskable-512.png`, size: 512, svg: squareSvg },
  { path: `${WEB_DIRECTORY}/apple-touch-icon.png`, size: 180, svg: squareSvg },
  { path: `${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, svg: roundedSvg },
  { path: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, size: 1024, svg: squareSvg },
  { path: `${IOS_DIRECTORY}/LaunchIcon.imageset/LaunchIcon.png`, size: 360, svg: roundedSvg },
];

await writeFile(`${WEB_DIRECTORY}/icon.svg`, roundedSvg);
await writeFile(
  `${ANDROID_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
  createForegroundVectorDrawable(),
);

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const { path, size, svg } of BITMAPS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path, omitBackground: svg === roundedSvg });
}
await browser.close();
