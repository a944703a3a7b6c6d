import { fileURLToPath } from 'node:url';
import { systemClock } from './clock';
import { createServer } from './createServer';
import { createDatabase } from './database/createDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { readSettings, StartupError } from './settings';
import { createSmtpCodeSender } from './signIn/createSmtpCodeSender';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const database = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  await migrateDatabase(database.db).catch((error: Error) => {
    throw new StartupError(`The database at DATABASE_URL cannot be used: ${error.message}`);
  });

  const server = await createServer({
    database,
    codeSender: createSmtpCodeSender(settings.SMTP_URL, settings.MAIL_FROM, settings.PUBLIC_URL),
    clock: systemClock,
    jwtSecret: settings.JWT_SECRET,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
    webDirectory: fileURLToPath(new URL('web', import.meta.url)),
  });
  const address = await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: Error) => {
      throw new StartupError(`HOST and PORT cannot be used: ${error.message}`);
    });

  async function stopServer(): Promise<void> {
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
    await database.close();
  }
  // npm forwards a signal that the terminal also sends, so the same signal can arrive twice.
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      shutdown ??= stopServer();
    });
  }
  console.log(`Listening on ${address}`);
}

startServer().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
