import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

function connectToDatabase(url: URL): Socket {
  const host = decodeURIComponent(url.hostname);
  const port = Number(url.port || 5432);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** Starts a TCP proxy on loopback, so that a test can cut only its own database connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const clients = new Set<Socket>();
  let isCut = false;
  let dropsCommitReply = false;

  const proxy = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.destroy();
    const upstream = connectToDatabase(new URL(databaseUrl));
    function closeSockets() {
      clients.delete(client);
      client.destroy();
      upstream.destroy();
    }
    clients.add(client);
    for (const socket of [client, upstream])
      socket.on('error', closeSockets).on('close', closeSockets);

    client.pipe(upstream);
    upstream.on('data', (chunk) => {
      if (dropsCommitReply && chunk.includes('COMMIT')) {
        dropsCommitReply = false;
        closeSockets();
      } else {
        client.write(chunk);
      }
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function cutConnections() {
    isCut = true;
    for (const client of clients) client.destroy();
  }

  return {
    url: url.href,
    /** Ends all connections, and refuses new ones until `restoreConnections`. */
    cutConnections,
    restoreConnections() {
      isCut = false;
    },
    /** Lets the next COMMIT reach PostgreSQL, and ends the connection in place of its reply. */
    dropNextCommitReply() {
      dropsCommitReply = true;
    },
    async stop() {
      cutConnections();
      await once(proxy.close(), 'close');
    },
  };
}
