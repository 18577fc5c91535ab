import { EVERYTHING, HOUR, MINUTE } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience } from '../../core/access';
import { audit } from '../../core/audit';
import { DOWNLOADS_FOLDER } from '../../core/downloads';
import { enqueue, type Job, type Sweep } from '../../core/jobs';
import { publish, transact, type Tx } from '../../core/transaction';
import { leaveBatchesAndLinks, requireAnotherAdmin } from '../accounts/roles';
import { newEnrolmentCode } from '../accounts/users';
import { eraseFiles } from '../files/sweep';
import { COPIES_LANE, remakeCopies } from './copies';
import { DELETION_RULES } from './rules';

const NAMELESS = {
  name: 'Deleted user',
  googleSub: null,
  email: null,
  emailVouched: false,
  phone: null,
  rollNumber: null,
  role: null,
};

async function applyRules(tx: Tx, userId: string) {
  for (const [column, rule] of Object.entries(DELETION_RULES)) {
    const [table = ''] = column.split('.');
    if (rule === 'delete')
      await sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${userId}`.execute(tx.db);
    else if (rule !== 'keep') await rule(tx, userId);
  }
}

/** Any report, receipt or copy that waits to be fetched may name the person, whoever it was made for. */
export const clearDownloads: Job<object> = {
  name: 'privacy.clearDownloads',
  async run(ctx) {
    await ctx.services.files.removeFolder(DOWNLOADS_FOLDER);
    await remakeCopies(ctx);
  },
};

/** Catches what was written by a request that had already been let in when the person was erased. */
export const eraseStragglers: Job<{ userId: string }> = {
  name: 'privacy.eraseStragglers',
  run: (ctx, { userId }) => transact(ctx, (tx) => applyRules(tx, userId)),
};

/** The staff of the person's batches and, for a teacher, their students. */
async function peopleAround(tx: Tx, userId: string) {
  const idsOf = (rows: { batchId: string }[]) => rows.map(({ batchId }) => batchId);
  const attended = tx.db.selectFrom('enrolments').select('batchId').where('studentId', '=', userId);
  const taught = tx.db.selectFrom('batchTeachers').select('batchId').where('teacherId', '=', userId);
  return [
    ...(await audience(tx, 'staff', idsOf(await attended.execute()))),
    ...(await audience(tx, 'everyone', idsOf(await taught.execute()))),
  ];
}

/** Carries out a person's request. False if there is none, as when it has just been withdrawn. */
export async function erase(tx: Tx, userId: string) {
  const { db, now } = tx;
  const request = await db
    .deleteFrom('deletionRequests')
    .using('users')
    .whereRef('users.id', '=', 'userId')
    .where('userId', '=', userId)
    .returning('users.email')
    .executeTakeFirst();
  if (!request) return false;
  await requireAnotherAdmin(tx, userId);

  publish(tx, [userId, ...(await peopleAround(tx, userId))], EVERYTHING);
  await leaveBatchesAndLinks(tx, userId);
  await applyRules(tx, userId);

  // These hold the person by address or by name, where no column refers to them.
  await db.deleteFrom('roleGrants').where('email', '=', request.email).execute();
  await db.updateTable('auditEntries').set({ email: null }).where('email', '=', request.email).execute();
  const rosters = await db.selectFrom('files').select('id').where('purpose', '=', 'import').execute();
  await eraseFiles(
    tx,
    rosters.map(({ id }) => id),
  );
  await enqueue(tx, clearDownloads, {}, { lane: COPIES_LANE });

  await enqueue(tx, eraseStragglers, { userId }, { delayMs: MINUTE });
  await audit(tx, { type: 'deletion', event: 'done' }, [userId]);
  await db
    .updateTable('users')
    .set({ ...NAMELESS, enrolmentCode: newEnrolmentCode(), erasedAt: now })
    .where('id', '=', userId)
    .execute();
  return true;
}

export const eraseOverdue: Sweep = {
  name: 'privacy.eraseOverdue',
  everyMs: HOUR,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('deletionRequests')
      .select('userId')
      .where('dueAt', '<=', ctx.now)
      .execute();
    // One that fails, such as the last admin's, must not hold up the rest.
    for (const { userId } of due)
      await transact(ctx, (tx) => erase(tx, userId)).catch((error: unknown) =>
        ctx.log.error(error, 'A deletion request could not be carried out'),
      );
  },
};
