import { accounts, EVERYTHING, isStaff, Refusal, type Role, type RoleGrant } from '@online-classes/contract';
import { audience } from '../../core/access';
import { audit } from '../../core/audit';
import { publish, type Tx } from '../../core/transaction';

/** The places that a person held through their old role do not carry over to the new one. */
export async function leaveBatchesAndLinks(tx: Tx, userId: string) {
  const { db, now } = tx;
  await db.deleteFrom('batchTeachers').where('teacherId', '=', userId).execute();
  await db
    .updateTable('enrolments')
    .set({ endedAt: now })
    .where('studentId', '=', userId)
    .where('endedAt', 'is', null)
    .execute();
  const revoked = await db
    .updateTable('parentLinks')
    .set({ status: 'revoked' })
    .where((eb) => eb.or({ parentId: userId, studentId: userId }))
    .where('status', 'in', ['pending', 'approved'])
    .returning('parentId')
    .execute();
  publish(
    tx,
    revoked.map(({ parentId }) => parentId),
    EVERYTHING,
  );
}

/** Call it before taking someone's role or access away. */
export async function requireAnotherAdmin({ db }: Tx, userId: string) {
  // Locked, so that two admins who demote each other at once cannot both succeed.
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('disabled', 'is', false)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (admins.length === 1 && admins[0]?.id === userId) throw new Refusal('last_admin');
}

export async function changeRole(tx: Tx, user: { id: string; role: Role | null }, role: Role) {
  if (user.role === role) return;
  await requireAnotherAdmin(tx, user.id);
  const concerned = [user.id, ...(await audience(tx, 'admins'))];

  await tx.db.updateTable('users').set({ role }).where('id', '=', user.id).execute();
  if (!(isStaff(user) && isStaff({ role }))) await leaveBatchesAndLinks(tx, user.id);
  await audit(tx, { type: 'role', event: 'given', role }, [user.id]);
  publish(tx, concerned, EVERYTHING);
}

export async function grantRole(tx: Tx, { email, role }: RoleGrant) {
  const user = await tx.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('email', '=', email)
    .where('emailVouched', 'is', true)
    .executeTakeFirst();
  if (user) {
    await changeRole(tx, user, role);
    return 'applied';
  }
  await tx.db
    .insertInto('roleGrants')
    .values({ email, role })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ role }))
    .execute();
  await audit(tx, { type: 'role', event: 'promised', role }, [{ email }]);
  publish(tx, await audience(tx, 'admins'), accounts.waitingGrants);
  return 'waiting';
}
