import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { BUILD_DIRECTORY } from '../support/startBuiltServer';
import { setUpCluster } from '../support/setUpCluster';

const cluster = setUpCluster();
let buildDirectory;
let server;

beforeAll(async () => {
  buildDirectory = await mkdtemp(join(tmpdir(), 'bank-server-'));
  await cp(BUILD_DIRECTORY, buildDirectory, { recursive: true });
  // Links stand in for `npm install`, which needs a network. Only declared packages resolve.
  const manifest = JSON.parse(await readFile(join(buildDirectory, 'package.json'), 'utf8'));
  for (const name of Object.keys(manifest.dependencies)) {
    const linkPath = join(buildDirectory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(resolve('node_modules', name), linkPath, 'junction');
  }
  server = await cluster.startServer({ buildDirectory });
});

afterAll(() => rm(buildDirectory, { recursive: true }));

const fetchPage = (path) => fetch(`${server.url}${path}`, { headers: { accept: 'text/html' } });

test('a copy outside the checkout signs in by e-mail and stores a family', async () => {
  const { family } = await cluster.createFamily(server);
  expect(await family.pullRows('children')).toMatchObject([{ name: 'Ava' }]);
});

test('no production dependency of the server is React or React Native', () => {
  const paths = execFileSync(
    'npm',
    ['ls', '--workspace=server', '--omit=dev', '--all', '--parseable'],
    { encoding: 'utf8' },
  );
  expect(paths).toMatch(/node_modules.fastify$/m);
  expect(paths).not.toMatch(/node_modules.@?react/);
});

describe('the browser app', () => {
  test.each(['/', '/children/123', '/devices'])(
    'a navigation to %s gets index.html',
    async (path) => {
      const response = await fetchPage(path);
      expect(response.status).toBe(200);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(await response.text()).toBe(
        await readFile(join(buildDirectory, 'web/index.html'), 'utf8'),
      );
    },
  );

  test.each(['br', 'gzip'])(
    'a hashed script is sent as %s and cached for a year',
    async (encoding) => {
      const [path] = /\/assets\/[^"]+\.js/.exec(await (await fetchPage('/')).text());
      const { headers } = await fetch(`${server.url}${path}`, {
        headers: { 'accept-encoding': encoding },
      });
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': 'public, max-age=31536000, immutable',
        vary: 'accept-encoding',
      });
    },
  );

  test.each(['/assets/missing.js', '/main.js', '/..%2fpackage.json'])(
    '%s is not served',
    async (path) => {
      expect((await fetch(`${server.url}${path}`)).status).toBe(404);
    },
  );

  test("the Content-Security-Policy allows only the server's own scripts, also over plain HTTP", async () => {
    const directives = (await fetchPage('/')).headers.get('content-security-policy').split(';');
    expect(directives).toEqual(expect.arrayContaining(["default-src 'self'", "script-src 'self'"]));
    expect(directives).not.toContain('upgrade-insecure-requests');
  });
});

describe('a failed start prints one line that names the setting', () => {
  test('for a missing secret', async () => {
    await expect(cluster.startServer({ settings: { JWT_SECRET: undefined } })).rejects.toThrow(
      /listening:\nJWT_SECRET is missing.*\n$/,
    );
  });

  test('for a database that does not exist', async () => {
    const url = new URL(cluster.database.url);
    url.pathname += '_missing';
    await expect(cluster.startServer({ databaseUrl: url.href })).rejects.toThrow(
      /listening:\n.*DATABASE_URL.*\n$/,
    );
  });

  test('for a port that is in use', async () => {
    const settings = { PORT: new URL(server.url).port };
    await expect(cluster.startServer({ settings })).rejects.toThrow(/listening:\n.*PORT.*\n$/);
  });
});
