import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describeDatabaseError } from './describeDatabaseError';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres';
import { startVite } from './startVite';

const DATABASE_NAME = 'children_savings_dev';
const HOST = '127.0.0.1';
const DEFAULT_API_PORT = 3000;

/** Returns `preferredPort`, or a port that the system assigns if that one is in use. */
async function findFreePort(preferredPort: number): Promise<number> {
  const listener = createServer().listen(preferredPort, HOST);
  try {
    await once(listener, 'listening');
  } catch {
    await once(listener.listen(0, HOST), 'listening');
  }
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

await createDatabaseIfMissing(DATABASE_NAME).catch((error) => {
  console.error(describeDatabaseError(error));
  process.exit(1);
});

const apiPort = await findFreePort(Number(process.env.PORT ?? DEFAULT_API_PORT));
const vite = await startVite(HOST, `http://${HOST}:${apiPort}`);

const serverWatcher = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', '--import=tsx', 'dev/startDevServer.ts'],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      HOST,
      PORT: String(apiPort),
      APP_URL: vite.resolvedUrls?.local[0],
    },
  },
);

for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
  process.on(eventName, () => serverWatcher.kill());
}
await once(serverWatcher, 'exit');
await vite.close();
