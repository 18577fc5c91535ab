import type { Endpoint, InputOf, ReplyOf } from './endpoint';
import { type ErrorCode, Refusal, Unreachable } from './errors';

/** On every reply: the server's clock, in milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Optional on a request: the user whom the caller means to act as. Anyone else's session is refused. */
export const ACCOUNT_HEADER = 'x-account';

type InputArgument<E extends Endpoint> = keyof InputOf<E> extends never ? [] : [input: InputOf<E>];

export type Client = <E extends Endpoint>(endpoint: E, ...input: InputArgument<E>) => Promise<ReplyOf<E>>;

export interface ApiRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
}

type ApiResponse = Pick<Response, 'ok' | 'status' | 'json'> & { headers: Pick<Headers, 'has'> };

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function apiPath(path: string, { params = {}, query = {} }: AnyInput = {}) {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const given = Object.entries(query).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return `/api${filled}${given.length > 0 ? `?${new URLSearchParams(given).toString()}` : ''}`;
}

function unreachable(cause?: unknown): never {
  throw new Unreachable('The server did not answer', { cause });
}

/** A typed caller of endpoints. `send` adds the server's address and the session. */
export function createClient(send: (path: string, request: ApiRequest) => Promise<ApiResponse>): Client {
  return async <E extends Endpoint>(endpoint: E, ...[given]: InputArgument<E>) => {
    const input = (given ?? {}) as AnyInput;
    const content =
      input.body === undefined
        ? {}
        : { headers: { 'content-type': 'application/json' }, body: JSON.stringify(input.body) };
    const request = { method: endpoint.method, headers: {}, ...content };

    const response = await send(apiPath(endpoint.path, input), request).catch(unreachable);
    // A proxy's error page or a Wi-Fi login page is not an answer from us, whatever its status.
    if (!response.headers.has(SERVER_TIME_HEADER)) unreachable();
    const reply: unknown = await response.json().catch(unreachable);
    if (response.ok) return reply as ReplyOf<E>;
    throw new Refusal((reply as { code: ErrorCode }).code, { status: response.status, cause: reply });
  };
}
