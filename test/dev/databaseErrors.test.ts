import { spawnSync } from 'node:child_process';
import { getDatabaseUrl } from '../../dev/postgres';

function createUnknownRoleUrl() {
  const url = new URL(getDatabaseUrl('postgres'));
  url.username = 'children_savings_unknown_role';
  return url.href;
}

test.each([
  { cause: 'a malformed URL', databaseUrl: 'not a url', expected: 'is not a valid URL' },
  {
    cause: 'no server',
    databaseUrl: 'postgresql://%2Fno%2Fsuch%2Fdirectory',
    expected: 'is unreachable',
  },
  { cause: 'an unknown role', databaseUrl: createUnknownRoleUrl(), expected: 'refused the login' },
])('npm run dev reports $cause in one line', ({ databaseUrl, expected }) => {
  const { status, stderr } = spawnSync(process.execPath, ['--import=tsx', 'dev/main.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
    timeout: 60_000,
  });

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expected)]);
});
