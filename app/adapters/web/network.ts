import type { Network } from '../../src/capabilities';

export const network: Network = {
  serverUrl: location.origin,
  fetch: (url, request) => fetch(url, request),
  // A browser's socket takes no headers. Its cookie carries the session.
  openSocket: (url) => new WebSocket(url),
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, listener, { signal: listening.signal });
    return () => listening.abort();
  },
};
