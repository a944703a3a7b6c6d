import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import lockfile from '../package-lock.json';
import rootManifest from '../package.json';
import manifest from './package.json';

const OUTPUT_DIRECTORY = 'dist';
const WEB_DIRECTORY = join(OUTPUT_DIRECTORY, 'web');
const COMPRESSIBLE_PATTERN = /\.(html|js|css|json|webmanifest|svg|ttf|txt)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function copyWebApp(): Promise<void> {
  await cp('../app/dist', WEB_DIRECTORY, { recursive: true });
  const names = await readdir(WEB_DIRECTORY, { recursive: true });
  const compressibleNames = names.filter((name) => COMPRESSIBLE_PATTERN.test(name));
  await Promise.all(compressibleNames.map((name) => compressFile(join(WEB_DIRECTORY, name))));
}

function getLockedVersion(name: string): string | undefined {
  const packages = lockfile.packages as Record<string, { version?: string }>;
  return (packages[`server/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version;
}

/** Makes the output directory deployable by itself, with `npm install && npm start`. */
async function writeManifest(): Promise<void> {
  const names = Object.keys(manifest.dependencies);
  const content = {
    name: 'family-bank-server',
    private: true,
    type: 'module',
    scripts: { start: rootManifest.scripts.start.replace(`server/${OUTPUT_DIRECTORY}/`, '') },
    dependencies: Object.fromEntries(names.map((name) => [name, getLockedVersion(name)])),
  };
  await writeFile(join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(content, null, 2));
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
});
await Promise.all([copyWebApp(), writeManifest()]);
