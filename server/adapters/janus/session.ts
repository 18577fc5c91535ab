import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SECOND } from '@online-classes/contract';
import { noop, withTimeout } from 'es-toolkit';
import { WebSocket } from 'ws';

// Janus's JSON API, as far as VideoRoom needs it. Its own Node client has no types, and needs a C++ compiler.

const CONNECT_TIMEOUT_MS = 3 * SECOND;
const REQUEST_TIMEOUT_MS = 10 * SECOND;
/** Janus ends a session that has been silent for a minute. */
const KEEP_ALIVE_MS = 15 * SECOND;

export const VIDEO_ROOM_ERRORS = { noSuchRoom: 426, roomExists: 427, noSuchFeed: 428 };

class JanusError extends Error {
  override name = 'JanusError';
  readonly code: number;

  constructor(code: number, reason: string) {
    super(reason);
    this.code = code;
  }
}

interface Jsep {
  type: 'offer' | 'answer';
  sdp: string;
  /** `lmh`: the offer lists its simulcast layers from low to high. */
  rid_order?: 'lmh';
}

interface Incoming {
  janus: string;
  transaction?: string;
  sender?: number;
  data?: { id: number };
  error?: { code: number; reason: string };
  plugindata?: {
    data: {
      error_code?: number;
      error?: string;
      substream?: number;
      participants?: { id: string; dummy?: boolean }[];
    };
  };
  jsep?: Jsep;
}

/** What becomes of a handle's WebRTC connection. */
interface HandleListeners {
  onUp?: () => void;
  onDown?: () => void;
  /** A viewer has started to get another of a camera's sizes. The smallest is 0. */
  onSubstream?: (substream: number) => void;
}

export type JanusSession = Awaited<ReturnType<typeof openSession>>;

/** One socket with one session on it. If the socket closes, Janus frees every handle of the session. */
export async function openSession(url: string, secret: string, onClose: () => void) {
  const socket = new WebSocket(url, 'janus-protocol', {
    handshakeTimeout: CONNECT_TIMEOUT_MS,
    perMessageDeflate: false,
  });
  const awaited = new Map<string, (reply: Incoming) => void>();
  const handles = new Map<number | undefined, HandleListeners>();

  socket.on('error', noop);
  socket.on('message', (text: Buffer) => {
    const message = JSON.parse(text.toString()) as Incoming;
    const substream = message.plugindata?.data.substream;
    if (message.transaction) awaited.get(message.transaction)?.(message);
    else if (message.janus === 'webrtcup') handles.get(message.sender)?.onUp?.();
    else if (message.janus === 'hangup') handles.get(message.sender)?.onDown?.();
    else if (substream !== undefined) handles.get(message.sender)?.onSubstream?.(substream);
  });
  socket.on('close', () => {
    onClose();
    const error = { code: 0, reason: `The connection to Janus at ${url} closed` };
    for (const settle of awaited.values()) settle({ janus: 'error', error });
    for (const { onDown } of handles.values()) onDown?.();
  });

  function request(janus: string, details: object) {
    const transaction = randomUUID();
    const exchange = () =>
      new Promise<Incoming>((resolve, reject) => {
        awaited.set(transaction, (reply) => {
          const { error_code: code, error: reason = '' } = reply.plugindata?.data ?? {};
          if (reply.error) reject(new JanusError(reply.error.code, reply.error.reason));
          else if (code) reject(new JanusError(code, reason));
          // A plugin first acknowledges a message, and answers it later.
          else if (reply.janus !== 'ack' || janus !== 'message') resolve(reply);
        });
        const text = JSON.stringify({ janus, transaction, apisecret: secret, ...details });
        socket.send(text, (error) => error && reject(error));
      });
    return withTimeout(exchange, REQUEST_TIMEOUT_MS).finally(() => awaited.delete(transaction));
  }

  const close = () => socket.terminate();
  await once(socket, 'open');
  const created = await request('create', {}).catch((error: unknown) => {
    close();
    throw error;
  });
  const session = { session_id: created.data?.id };
  const keepAlive = setInterval(() => void request('keepalive', session).catch(close), KEEP_ALIVE_MS);
  socket.on('close', () => clearInterval(keepAlive));

  return {
    close,
    async attach(listeners: HandleListeners = {}) {
      const { data } = await request('attach', { ...session, plugin: 'janus.plugin.videoroom' });
      const handle = { ...session, handle_id: data?.id };
      handles.set(handle.handle_id, listeners);
      return {
        async ask(body: { request: string } & Record<string, unknown>, jsep?: Jsep) {
          const reply = await request('message', { ...handle, body, jsep });
          return { ...reply.plugindata?.data, sdp: reply.jsep?.sdp };
        },
        async detach() {
          if (handles.delete(handle.handle_id) && socket.readyState === socket.OPEN)
            await request('detach', handle);
        },
      };
    },
  };
}
