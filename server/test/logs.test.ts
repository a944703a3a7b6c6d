import { getAccessToken } from '../../dev/api/apiClient';
import { buildLodgement, pushChanges } from '../../test/support/changes';
import { openLiveSocket } from './support/openLiveSocket';
import { setUpTestServer } from './support/setUpTestServer';
import { requestCode } from './support/signInRequests';

const server = setUpTestServer({ logLevel: 'debug' });
const readLog = () => server.logLines.join('');

beforeEach(() => {
  server.logLines.length = 0;
});

test('the most detailed log holds no code, token, address or note', async () => {
  const family = await server.createFamily();
  const ava = await family.addChild('Ava');
  await (await openLiveSocket(family)).readMessage();
  await pushChanges(family, buildLodgement(ava.savingsAccountId, 100, { note: 'Tooth fairy' }));
  await family.request('GET', `/sync?since=${family.email}`);
  await family.request('GET', `/unknown/${family.email}`);
  await family.request('GET', `/%zz/${family.email}`);

  const secrets = [
    family.email,
    await server.readCode(family.email),
    getAccessToken(family),
    family.headers['X-Forwarded-For'],
    'Tooth fairy',
  ];
  expect(readLog()).toContain('"route":"/sync"');
  expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
});

test.each([
  ['detail', "note <> 'Private note'", '23514'],
  ['message', 'note::integer > 0', '22P02'],
])(
  'a database error whose %s quotes a note is logged by its code only',
  async (_part, condition, errorCode) => {
    const family = await server.createFamily();
    const ava = await family.addChild('Ava');
    const upserts = [buildLodgement(ava.savingsAccountId, 100, { note: 'Private note' })];

    await server.database.query(
      `alter table transactions add constraint injected_fault check (${condition}) not valid`,
    );
    const response = await family.request('POST', '/sync', { upserts });
    await server.database.query('alter table transactions drop constraint injected_fault');

    expect(await response.json()).toEqual({ message: 'Internal server error' });
    expect(readLog()).toContain(`"message":"${errorCode}"`);
    expect(readLog()).not.toContain('Private note');
  },
);

test('a mail error that quotes the recipient gives 503, and is logged by its code only', async () => {
  const error = Object.assign(new Error('550 <mum@example.com> rejected'), { code: 'EENVELOPE' });
  jest.spyOn(server.context.codeSender, 'sendCode').mockRejectedValueOnce(error);

  expect(await requestCode(server.createClient(), 'mum@example.com')).toBe(503);
  expect(readLog()).toContain('EENVELOPE');
  expect(readLog()).not.toContain('mum@example.com');
});
