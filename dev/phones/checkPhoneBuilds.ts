// Runs every step of a phone release build that needs no SDK: autolinking, codegen, Metro, Hermes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

interface PackageManifest {
  name: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], { cwd: 'app', encoding: 'utf8' });
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findNativeLibraries(): PackageManifest[] {
  return Object.keys(readManifest('app').dependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => path.join('node_modules', name))
    .filter((directory) => readdirSync(directory).some((file) => file.endsWith('.podspec')))
    .map(readManifest);
}

function checkAutolinking(platform: string, libraries: PackageManifest[]) {
  const { dependencies } = JSON.parse(runReactNativeCli('config', '--platform', platform));
  for (const { name } of libraries) {
    assert(dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
  }
}

function checkCodegen(platform: string, libraries: PackageManifest[], outputDirectory: string) {
  runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const { name, codegenConfig } of libraries) {
    assert(codegenConfig, `${name} has no codegenConfig, which the New Architecture needs`);
    assert(
      generatedPaths.some((generatedPath) => generatedPath.includes(codegenConfig.name)),
      `Codegen wrote nothing for ${name} on ${platform}`,
    );
  }
}

/** Returns the size of the Hermes bytecode in bytes. */
function compileReleaseBundle(platform: string, outputDirectory: string): number {
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  );
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

const libraries = findNativeLibraries();
for (const platform of PLATFORMS) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `children-savings-${platform}-`));
  try {
    checkAutolinking(platform, libraries);
    checkCodegen(platform, libraries, outputDirectory);
    const bytecodeKilobytes = Math.round(compileReleaseBundle(platform, outputDirectory) / 1000);
    console.log(
      `${platform}: ${libraries.length} native libraries, ${bytecodeKilobytes} kB of bytecode`,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
