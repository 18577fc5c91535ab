import { events, Refusal, SERVER_TIME_HEADER, toInstant, topicKey } from '@online-classes/contract';

/**
 * Answers the app with what a test has scripted. Requests and replies pass through the contract's schemas,
 * so neither side can drift from it. The real server meets the app in the browser tests.
 */
export function scriptedServer() {
  const routes = [];
  const published = [];
  const startedAt = performance.now();
  const now = () => Date.parse('2027-01-11T04:30:00Z') + performance.now() - startedAt;

  async function fetch(url, { method, headers, body }) {
    if (!server.online) throw new TypeError('Network request failed');
    const reply = (status, content) => ({
      ok: status === 200,
      status,
      headers: new Map([[SERVER_TIME_HEADER, String(now())]]),
      json: async () => content,
    });
    const [path, search] = url.split('/api')[1].split('?');
    const route = routes.find(({ endpoint, pattern }) => endpoint.method === method && pattern.test(path));
    if (!route) return reply(404, { code: 'no_such_endpoint' });
    try {
      const input = {
        params: route.pattern.exec(path).groups,
        query: Object.fromEntries(new URLSearchParams(search)),
        body: route.endpoint.body?.parse(JSON.parse(body)),
        headers,
      };
      return reply(200, route.endpoint.reply.parse((await route.handler(input)) ?? {}));
    } catch (error) {
      if (error instanceof Refusal) return reply(error.status, { code: error.code });
      server.faults.push(error);
      throw error;
    }
  }

  function openSocket(url) {
    const socket = {
      url,
      sent: [],
      send: (text) => socket.sent.push(JSON.parse(text)),
      close: jest.fn(),
      push: (message) => socket.onmessage({ data: JSON.stringify(message) }),
    };
    server.sockets.push(socket);
    void Promise.resolve().then(() => (server.online ? socket.onopen() : socket.onclose()));
    return socket;
  }

  const server = {
    online: true,
    sockets: [],
    faults: [],
    in: (ms) => toInstant(now() + ms),
    socketTo: (path) => server.sockets.findLast(({ url }) => url.includes(path)),
    /** Returns the handler as a mock, which records each request. */
    on(endpoint, respond) {
      const handler = jest.fn(respond);
      routes.unshift({
        endpoint,
        handler,
        pattern: new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      });
      return handler;
    },
    /** The app hears of these topics when it next polls. */
    publish: (...topics) =>
      published.push(...topics.map((topic) => ({ topic: topicKey(topic), spreadMs: 0 }))),
    refuse: (endpoint, code) => server.on(endpoint, () => Promise.reject(new Refusal(code))),
    network: { serverUrl: 'http://server.test', fetch, openSocket, onChange: () => () => {} },
  };
  server.on(events.poll, ({ query }) => ({ cursor: published.length, events: published.slice(query.after) }));
  return server;
}

export const page = (...items) => ({ items, next: null });
