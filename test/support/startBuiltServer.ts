import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

/** Relative to the repository root, from which every test command runs. */
export const BUILD_DIRECTORY = 'server/dist';

export interface BuiltServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  buildDirectory?: string;
  /** Overrides, such as PORT to restart on the same address. */
  settings?: Record<string, string | undefined>;
}

export interface BuiltServer {
  url: string;
  pid: number | undefined;
  /** Returns all that the process has written to stdout and stderr. */
  getOutput(): string;
  /** Sends `signal` (SIGTERM by default), waits for the process to exit and returns its code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Returns the flags and the environment variables that `npm start` passes to Node. */
function readStartOptions() {
  const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
  const assignments: string[] = scripts.start.match(/\b[A-Z_]+=\S+/g) ?? [];
  return {
    flags: scripts.start.match(/--\S+/g) ?? [],
    variables: Object.fromEntries(assignments.map((assignment) => assignment.split('='))),
  };
}

/** Starts the production build as a child process on a free loopback port. */
export async function startBuiltServer(options: BuiltServerOptions): Promise<BuiltServer> {
  const entryPath = `${options.buildDirectory ?? BUILD_DIRECTORY}/main.js`;
  const { flags, variables } = readStartOptions();
  const child = spawn(process.execPath, [...flags, entryPath], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...variables,
      DATABASE_URL: options.databaseUrl,
      DATABASE_POOL_SIZE: '4',
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'bank@example.com',
      JWT_SECRET: 'test-secret-shared-by-all-server-processes-of-a-test',
      HOST: '127.0.0.1',
      PORT: '0',
      // Tests act as the reverse proxy, so each client has its own address and rate limit.
      TRUST_PROXY: 'loopback',
      ...options.settings,
    },
  });
  const closed = once(child, 'close');

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const listeningUrl = /Listening on (http:\/\/[\d.:]+)/.exec(output)?.[1];
      if (listeningUrl) {
        child.stdout.off('data', findUrl);
        resolve(listeningUrl);
      }
    });
    closed.then(
      () => reject(new Error(`${entryPath} exited before listening:\n${output}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
