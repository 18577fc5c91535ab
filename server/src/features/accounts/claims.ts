import { accounts, DAY, EVERYTHING, isStaff, plus, Refusal } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience } from '../../core/access';
import { audit } from '../../core/audit';
import type { Caller } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { adminOnly, bareRoute, found, ownRows, route } from '../../core/route';
import { publish, transact, type Tx } from '../../core/transaction';
import { newEnrolmentCode, spendGuess, userColumns } from './users';

// A one-time code hands an account to whichever Google account enters it: an imported person's first sign-in,
// or the new Google account of someone who has lost theirs.

const CODE_LIFETIME_MS = 30 * DAY;

/** A code that is still good stays the same, so that printing again spoils no slip already handed out. */
export async function claimCodesFor({ db, now }: Pick<Tx, 'db' | 'now'>, userIds: string[]) {
  await sql`
    insert into claim_codes (user_id, code, expires_at)
    select *, ${plus(now, CODE_LIFETIME_MS)}::timestamptz from unnest(${userIds}::uuid[], ${userIds.map(() => newEnrolmentCode())}::text[])
    on conflict (user_id) do update set code = excluded.code, expires_at = excluded.expires_at where claim_codes.expires_at <= ${now}
  `.execute(db);
  return db.selectFrom('claimCodes').selectAll().where(isAnyOf('userId', userIds)).execute();
}

/** The account that enters a code is given up, so it must hold nothing worth keeping. */
async function requireUnused({ db, user }: Caller) {
  const uses = await db
    .selectFrom('enrolments')
    .select('id')
    .where('studentId', '=', user.id)
    .unionAll(db.selectFrom('invoices').select('id').where('studentId', '=', user.id))
    .unionAll(db.selectFrom('parentLinks').select('id').where('parentId', '=', user.id))
    .execute();
  if (isStaff(user) || uses.length > 0) throw new Refusal('account_in_use');
}

async function claim(tx: Caller & Tx, code: string) {
  const { db, now, user } = tx;
  await requireUnused(tx);
  const claimed = await db
    .deleteFrom('claimCodes')
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .where('userId', '<>', user.id)
    .where('userId', 'not in', db.selectFrom('users').select('id').where('disabled', 'is', true))
    .returning('userId')
    .executeTakeFirst();
  if (!claimed) throw new Refusal('unknown_claim_code');

  const google = await db
    .selectFrom('users')
    .select(['googleSub', 'email', 'emailVouched'])
    .where('id', '=', user.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await db
    .updateTable('users')
    .set({ googleSub: null, email: null, emailVouched: false, name: '', phone: null, role: null })
    .where('id', '=', user.id)
    .execute();
  await db.deleteFrom('parentLinks').where('studentId', '=', user.id).execute();
  await db
    .deleteFrom('sessions')
    .where('userId', 'in', [user.id, claimed.userId])
    .where('id', '<>', user.sessionId)
    .execute();
  await db.updateTable('sessions').set(claimed).where('id', '=', user.sessionId).execute();
  await db.deleteFrom('deletionRequests').where('userId', '=', user.id).execute();
  await audit({ ...tx, user: { id: claimed.userId } }, { type: 'account', event: 'claimed' }, [
    claimed.userId,
  ]);
  publish(tx, [user.id, claimed.userId, ...(await audience(tx, 'admins'))], EVERYTHING);
  return db
    .updateTable('users')
    .set(google)
    .where('id', '=', claimed.userId)
    .returning(userColumns)
    .executeTakeFirstOrThrow();
}

export const claimRoutes = [
  route(accounts.issueClaimCode, {
    authorize: adminOnly,
    async handle(tx, _, { params }) {
      const { id } = await found(
        tx.db
          .selectFrom('users')
          .select('id')
          .where('id', '=', params.id)
          .where('role', 'is not', null)
          .executeTakeFirst(),
      );
      await tx.db.deleteFrom('claimCodes').where('userId', '=', id).execute();
      await audit(tx, { type: 'account', event: 'code_issued' }, [id]);
      return found((await claimCodesFor(tx, [id]))[0]);
    },
  }),

  bareRoute(accounts.claim, {
    authorize: ownRows,
    async handle(ctx, _, { body }) {
      await spendGuess(ctx);
      return transact(ctx, (tx) => claim(tx, body.code));
    },
  }),
];
