import { createHash, randomBytes } from 'node:crypto';
import { DAY, type DeviceKind, plus } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Caller, Context, SessionUser } from './context';
import type { Db } from './db/database';

const IDLE_LIFETIME_MS = 60 * DAY;

type Moment = Pick<Context, 'db' | 'now'>;

export const newToken = () => randomBytes(32).toString('base64url');

export const hashOf = (token: string) => createHash('sha256').update(token).digest();

export async function createSession({ db, now }: Moment, userId: string, device?: DeviceKind) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashOf(token),
      userId,
      ...device,
      createdAt: now,
      expiresAt: plus(now, IDLE_LIFETIME_MS),
    })
    .execute();
  return token;
}

async function sessionsWith(db: Db, hashes: Buffer[]) {
  const { rows } = await sql<SessionUser & { expiresAt: string | null }>`
    select found.* from unnest(${hashes}::bytea[]) with ordinality as given(hash, position)
    left join lateral (
      select users.id, users.role, sessions.id as session_id, sessions.expires_at
      from sessions join users on users.id = sessions.user_id where token_hash = given.hash and not disabled limit 1
    ) as found on true
    order by given.position
  `.execute(db);
  return rows;
}

/** Read afresh for every request, so that a changed role or a revoked session bites at once. */
export async function findSessionUser(
  { db, now, memo }: Context,
  token: string,
): Promise<SessionUser | undefined> {
  const session = await memo.batch('sessions', hashOf(token), (hashes) => sessionsWith(db, hashes));
  return session?.expiresAt && session.expiresAt > now ? session : undefined;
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

export const lastUseOf = ({ expiresAt }: { expiresAt: string }) => plus(expiresAt, -IDLE_LIFETIME_MS);

export async function revokeToken({ db }: Moment, token: string) {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();
}
