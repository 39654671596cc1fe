import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json } from 'node:stream/consumers';

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

export async function startSmsGateway() {
  const requests = [];
  const host = await listenOnLoopback(
    http.createServer(async (request, response) => {
      requests.push({ authorization: request.headers.authorization, ...(await json(request)) });
      response.end();
    }),
  );
  return { url: `http://${host}`, requests };
}

/** A TCP proxy in front of the test database, whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;

  url.host = await listenOnLoopback(
    net.createServer((client) => {
      if (!isAvailable) return client.destroy();
      const upstream = net.connect(upstreamAddress);
      for (const [source, target] of [
        [client, upstream],
        [upstream, client],
      ]) {
        sockets.add(source);
        source.setNoDelay().pipe(target);
        source.on('error', () => target.destroy());
        source.on('close', () => sockets.delete(source));
      }
    }),
  );

  function setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) sockets.forEach((socket) => socket.destroy());
  }
  return { url: url.href, setAvailable };
}
