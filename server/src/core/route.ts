import { type Endpoint, type ParsedInputOf, Refusal, type ReplyOf } from '@online-classes/contract';
import type { WebSocket } from '@fastify/websocket';
import type { Caller, Context } from './context';
import { transact, type Tx } from './transaction';

type Awaitable<T> = T | Promise<T>;
type PublicEndpoint = Endpoint & { roles: 'public' };
type GuardedEndpoint = Endpoint & { roles: Exclude<Endpoint['roles'], 'public'> };

/** A handler whose reply is `Done` returns nothing. */
type Returned<E extends Endpoint> = string extends keyof ReplyOf<E> ? unknown : ReplyOf<E>;

/** Loads what the request is about, through an access scope. Finding nothing means "No access". */
type Authorize<E extends Endpoint, Subject> = (
  ctx: Caller,
  input: ParsedInputOf<E>,
) => Awaitable<Subject | undefined>;

interface Steps<E extends Endpoint, Subject, Ctx> {
  authorize: Authorize<E, Subject>;
  handle: (ctx: Ctx, subject: Subject, input: ParsedInputOf<E>) => Awaitable<Returned<E>>;
}

interface Visitor extends Context {
  userAgent: string;
  /** Puts a session in the browser's cookie, and revokes the one that was there. */
  keepSessionInCookie: (token: string) => Promise<void>;
}

export type Route = { endpoint: Endpoint } & (
  | { kind: 'public'; run: (ctx: Visitor, input: never) => unknown }
  | { kind: 'guarded'; run: (ctx: Caller, input: never) => Promise<unknown> }
  | { kind: 'socket'; admit: (ctx: Caller, input: never) => Promise<(socket: WebSocket) => void> }
);

/** A row that is missing and one that is forbidden get the same answer. Use it on ids inside a body too. */
export async function found<Subject>(lookup: Awaitable<Subject | undefined>) {
  const subject = await lookup;
  if (subject === undefined) throw new Refusal('no_access');
  return subject;
}

/** Authorises a handler that touches only rows keyed by the caller's id. */
export const ownRows = ({ user }: Caller) => user;

/** Authorises an institute-wide action, which no narrower scope covers. */
export const adminOnly = ({ user }: Caller) => (user.role === 'admin' ? user : undefined);

/** A write runs both steps in one transaction. A read runs in none. */
export function route<E extends GuardedEndpoint, Subject extends object>(
  endpoint: E,
  { authorize, handle }: Steps<E, Subject, E['method'] extends 'GET' ? Caller : Caller & Tx>,
): Route {
  const steps = async (ctx: Caller, input: ParsedInputOf<E>) =>
    handle(ctx as Caller & Tx, await found(authorize(ctx, input)), input);
  const run: typeof steps =
    endpoint.method === 'GET' ? steps : (ctx, input) => transact(ctx, (tx) => steps(tx, input));
  return { kind: 'guarded', endpoint, run };
}

/** A write with no transaction around it: it is one hot statement, or it calls an outside service. */
export function bareRoute<E extends GuardedEndpoint, Subject extends object>(
  endpoint: E,
  { authorize, handle }: Steps<E, Subject, Caller>,
): Route {
  const run = async (ctx: Caller, input: ParsedInputOf<E>) =>
    handle(ctx, await found(authorize(ctx, input)), input);
  return { kind: 'guarded', endpoint, run };
}

/** The check runs before the upgrade, so a refused socket gets an ordinary HTTP error. */
export function socketRoute<E extends GuardedEndpoint, Subject extends object>(
  endpoint: E,
  steps: {
    authorize: Authorize<E, Subject>;
    open: (socket: WebSocket, subject: Subject, input: ParsedInputOf<E>) => void;
  },
): Route {
  async function admit(ctx: Caller, input: ParsedInputOf<E>) {
    const subject = await found(steps.authorize(ctx, input));
    return (socket: WebSocket) => steps.open(socket, subject, input);
  }
  return { kind: 'socket', endpoint, admit };
}

export function publicRoute<E extends PublicEndpoint>(
  endpoint: E,
  run: (ctx: Visitor, input: ParsedInputOf<E>) => Awaitable<Returned<E>>,
): Route {
  return { kind: 'public', endpoint, run };
}
