// dev/main.ts runs this file, and runs it again whenever a file that it imports changes.
import assert from 'node:assert';
import { systemClock } from '../server/src/clock';
import { createServer } from '../server/src/createServer';
import { createDatabase } from '../server/src/database/createDatabase';
import { migrateDatabase } from '../server/src/database/migrateDatabase';
import { createApiClient, signInWithCode } from './api/apiClient';
import { createPrintingCodeSender } from './createPrintingCodeSender';
import { createSampleFamily } from './sample/createSampleFamily';

const SAMPLE_EMAIL = 'parent@example.com';

const { DATABASE_URL, HOST, PORT, APP_URL } = process.env;
assert(DATABASE_URL && APP_URL, 'DATABASE_URL or APP_URL is missing. Start with "npm run dev".');

const database = createDatabase(DATABASE_URL);
const codeSender = createPrintingCodeSender();

async function addSampleFamilyIfMissing(apiUrl: string): Promise<void> {
  const sampleUser = await database.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', SAMPLE_EMAIL)
    .executeTakeFirst();
  if (sampleUser) {
    return;
  }
  const code = codeSender.interceptNextCode(SAMPLE_EMAIL);
  const client = await signInWithCode(createApiClient(apiUrl), SAMPLE_EMAIL, () => code);
  await createSampleFamily(client);
  await client.requestJson('DELETE', '/auth/session');
}

await migrateDatabase(database.db);
const server = await createServer({
  database,
  codeSender,
  clock: systemClock,
  jwtSecret: 'dev-secret-for-a-server-that-listens-on-loopback',
});
const apiUrl = await server.listen({ host: HOST, port: Number(PORT) });
await addSampleFamilyIfMissing(apiUrl);

console.log(`
  Open ${APP_URL}
  Sign in as ${SAMPLE_EMAIL} for the sample family, or with any other address for a new bank.
  Sign-in codes are printed here. The server for the phone apps is on port ${PORT}.
`);
