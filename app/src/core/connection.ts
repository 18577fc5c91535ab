import {
  ACCOUNT_HEADER,
  apiPath,
  createClient,
  type Endpoint,
  type InputOf,
  type ReplyOf,
  SECOND,
  SERVER_TIME_HEADER,
  SOCKET_HEARTBEAT_MS,
} from '@online-classes/contract';
import { createStore } from 'zustand';
import type { Capabilities } from '../capabilities';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 30 * SECOND;
const SOCKET_OPEN_TIMEOUT_MS = 15 * SECOND;
const SOCKET_SILENCE_MS = 2.5 * SOCKET_HEARTBEAT_MS;

/** Names one sign-in on this device. On a phone, its token is the secret of that name. */
export interface SessionKey {
  name: string;
  userId: string;
}

export interface SocketListeners<Message> {
  onOpen?: () => void;
  onMessage: (message: Message) => void;
  /** Called once, unless the caller closed the socket itself. */
  onLost: () => void;
}

export type Connection = ReturnType<typeof createConnection>;

/** The way to the server. Each reply, or the lack of one, sets the clock and whether we are online. */
export function createConnection({ network, secrets, clock: device }: Capabilities, clock: ServerClock) {
  const online = createStore(() => true);
  const tokens = new Map<string, string | undefined>();

  async function headersFor(session?: SessionKey): Promise<Record<string, string>> {
    if (!session) return {};
    if (secrets && !tokens.has(session.name)) tokens.set(session.name, await secrets.get(session.name));
    const token = tokens.get(session.name);
    return { [ACCOUNT_HEADER]: session.userId, ...(token && { authorization: `Bearer ${token}` }) };
  }

  const clientFor = (session?: SessionKey) =>
    createClient(async (path, request) => {
      const headers = { ...request.headers, ...(await headersFor(session)) };
      const timeout = new AbortController();
      // Left running after the headers arrive, since a weak network can stall the body too.
      setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
      const sentAt = device.monotonic();
      let serverTime: string | null = null;
      try {
        const response = await network.fetch(network.serverUrl + path, {
          ...request,
          headers,
          signal: timeout.signal,
        });
        serverTime = response.headers.get(SERVER_TIME_HEADER);
        if (serverTime) clock.hear(Number(serverTime), device.monotonic() - sentAt);
        return response;
      } finally {
        online.setState(serverTime !== null);
      }
    });

  /** A socket that counts as lost when the server falls silent, which on a weak network is the only sign. */
  function openSocket<E extends Endpoint>(
    session: SessionKey,
    endpoint: E,
    input: InputOf<E>,
    listeners: SocketListeners<ReplyOf<E>>,
  ) {
    let socket: WebSocket | undefined;
    let closed = false;
    let watchdog = setTimeout(lose, SOCKET_OPEN_TIMEOUT_MS);

    function close() {
      closed = true;
      clearTimeout(watchdog);
      socket?.close();
    }
    function lose() {
      if (closed) return;
      close();
      listeners.onLost();
    }
    function open(headers: Record<string, string>) {
      if (closed) return;
      socket = network.openSocket(
        network.serverUrl.replace(/^http/, 'ws') + apiPath(endpoint.path, input as object),
        headers,
      );
      socket.onopen = () => listeners.onOpen?.();
      socket.onclose = lose;
      socket.onmessage = ({ data }: { data: string }) => {
        if (closed) return;
        clearTimeout(watchdog);
        watchdog = setTimeout(lose, SOCKET_SILENCE_MS);
        listeners.onMessage(JSON.parse(data) as ReplyOf<E>);
      };
    }
    headersFor(session).then(open).catch(lose);

    return {
      close,
      send(message: unknown) {
        if (!closed) socket?.send(JSON.stringify(message));
      },
    };
  }

  return { online, headersFor, clientFor, openSocket };
}
