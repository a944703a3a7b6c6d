import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setUpTestServer } from './support/setUpTestServer';

const DOCUMENT_PATH = join(__dirname, '../../docs/openapi.json');

const server = setUpTestServer();

test('docs/openapi.json equals the served document (UPDATE_OPENAPI=1 rewrites it)', async () => {
  const served = await server.createClient().requestJson('GET', '/openapi.json');
  if (process.env.UPDATE_OPENAPI) await writeFile(DOCUMENT_PATH, JSON.stringify(served));
  expect(JSON.parse(await readFile(DOCUMENT_PATH, 'utf8'))).toEqual(served);
});
