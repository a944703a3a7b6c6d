import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const DELIVERY_TIMEOUT_MS = 15_000;

export interface Inbox {
  /** The value for SMTP_URL. */
  url: string;
  /** Waits for the oldest unread message to `email` and returns its raw source. */
  readMessage(email: string): Promise<string>;
  /** Reads messages to `email` until one holds a sign-in code, and returns the code. */
  readCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

function findCode(message: string): string | undefined {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  return /\b\d{4} ?\d{4}\b/.exec(body)?.[0].replace(' ', '');
}

/** Starts a real SMTP server on a free loopback port. */
export async function startInbox(): Promise<Inbox> {
  const unreadMessages = new Map<string, string[]>();
  const deliveries = new EventEmitter();

  function storeMessage(recipient: string, message: string) {
    unreadMessages.set(recipient, [...(unreadMessages.get(recipient) ?? []), message]);
    deliveries.emit(recipient);
  }

  async function readMessage(email: string): Promise<string> {
    const recipient = email.trim().toLowerCase();
    const message = unreadMessages.get(recipient)?.shift();
    if (message !== undefined) {
      return message;
    }
    await once(deliveries, recipient, { signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS) });
    return readMessage(email);
  }

  async function readCode(email: string): Promise<string> {
    return findCode(await readMessage(email)) ?? readCode(email);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acknowledge) {
      const message = await text(stream);
      for (const { address } of session.envelope.rcptTo) {
        storeMessage(address.toLowerCase(), message);
      }
      acknowledge();
    },
  });
  // A server process that a test kills resets its open SMTP connections.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    readMessage,
    readCode,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
