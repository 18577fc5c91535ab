import { createHash, randomBytes } from 'node:crypto';
import { DAY, plus } from '@online-classes/contract';
import type { Caller, Context, SessionUser } from './context';

const IDLE_LIFETIME_MS = 60 * DAY;

type Moment = Pick<Context, 'db' | 'now'>;

export const newToken = () => randomBytes(32).toString('base64url');

export const hashOf = (token: string) => createHash('sha256').update(token).digest();

export async function createSession({ db, now }: Moment, userId: string) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, createdAt: now, expiresAt: plus(now, IDLE_LIFETIME_MS) })
    .execute();
  return token;
}

/** Read on every request, so that a changed role or a revoked session bites at once. */
export function findSessionUser({ db, now }: Moment, token: string): Promise<SessionUser | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId'])
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Writes at most once a day. */
export async function renewSession({ db, now, user }: Caller) {
  const expiresAt = plus(now, IDLE_LIFETIME_MS);
  await db
    .updateTable('sessions')
    .set({ expiresAt })
    .where('id', '=', user.sessionId)
    .where('expiresAt', '<', plus(expiresAt, -DAY))
    .execute();
}

export async function revokeToken({ db }: Moment, token: string) {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();
}
