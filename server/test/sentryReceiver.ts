import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes the place of Sentry's service on loopback, and keeps all that it is sent, headers included. */
export async function startSentryReceiver() {
  const [requests, events] = [[], []];
  const server = createServer(async (request, response) => {
    const envelope = await text(request);
    requests.push(`${request.url} ${JSON.stringify(request.headers)} ${envelope}`);
    events.push(
      ...envelope
        .split('\n')
        .filter((line) => line.includes('"exception"'))
        .map((line) => JSON.parse(line)),
    );
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    requests,
    events,
    stop: () => server.close().closeAllConnections(),
  };
}
