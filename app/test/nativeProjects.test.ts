import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const APP_GRADLE = 'android/app/build.gradle';
const ANDROID_MAIN = 'android/app/src/main';
const XCODE_PROJECT = 'ios/ChildrenSavings.xcodeproj/project.pbxproj';
const APP_DELEGATE = 'ios/ChildrenSavings/AppDelegate.swift';
const INFO_PLIST = 'ios/ChildrenSavings/Info.plist';

function readAppFile(relativePath: string) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

const { name, displayName } = JSON.parse(readAppFile('app.json'));

test.each([
  { file: 'android/settings.gradle', base: 'android', pattern: /includeBuild\("(.+?)"\)/g },
  { file: APP_GRADLE, base: 'android/app', pattern: /file\("(.+?)"\)/g },
  { file: XCODE_PROJECT, base: 'ios', pattern: /path = "?((?:ChildrenSavings|\.\.)\/[^";]+)/g },
  { file: 'ios/.xcode.env', base: '.', pattern: /ENTRY_FILE=(.+)/g },
])('every path in $file exists', ({ file, base, pattern }) => {
  const paths = [...readAppFile(file).matchAll(pattern)].map((match) =>
    path.join(APP_DIRECTORY, base, match[1].replace('%OS-BIN%', 'linux64-bin')),
  );

  expect(paths).not.toHaveLength(0);
  expect(paths.filter((referencedPath) => !existsSync(referencedPath))).toEqual([]);
});

test.each([`${ANDROID_MAIN}/java/app/childrensavings/MainActivity.kt`, APP_DELEGATE])(
  '%s starts the component that app.json names',
  (file) => {
    expect(readAppFile(file)).toContain(`"${name}"`);
  },
);

test.each([`${ANDROID_MAIN}/res/values/strings.xml`, INFO_PLIST])(
  '%s has the display name of app.json',
  (file) => {
    expect(readAppFile(file)).toContain(`>${displayName}</string>`);
  },
);

test('only the Android debug build is signed with the debug key', () => {
  const usages = readAppFile(APP_GRADLE).matchAll(/(\S+) \{[^{}]*signingConfigs\.debug/g);

  expect([...usages].map((match) => match[1])).toEqual(['debug']);
});

test('Android leaves cleartext traffic to the placeholder that is false in releases', () => {
  expect(readAppFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
    'android:usesCleartextTraffic="${usesCleartextTraffic}"',
  );
});

test('Android backups are disabled', () => {
  expect(readAppFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain('allowBackup="false"');
});

test('iOS keeps App Transport Security enabled', () => {
  expect(readAppFile(INFO_PLIST)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('iOS copies the font that Info.plist lists into the app', () => {
  const [, fontFile] = /UIAppFonts<\/key>\s*<array>\s*<string>(.+?)</.exec(readAppFile(INFO_PLIST));

  expect(readAppFile(XCODE_PROJECT)).toContain(`/* ${fontFile} in Resources */,`);
});

test('iOS declares the scene delegate that Info.plist names', () => {
  const pattern = /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</;
  const [, className] = pattern.exec(readAppFile(INFO_PLIST));

  expect(readAppFile(APP_DELEGATE)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});
