import { Refusal, type User } from '@online-classes/contract';
import type { Identity } from '../../core/services';
import type { Tx } from '../../core/transaction';
import { changeRole } from './roles';
import { newEnrolmentCode, userColumns } from './users';

/** Finds or makes the account of a verified identity, and gives it any role that waits for its address. */
export async function accountFor(tx: Tx, { sub, name, email, emailVouched }: Identity): Promise<User> {
  const { db, now } = tx;
  if (emailVouched) {
    // Someone who was imported has an account already, which waits for the holder of its address.
    await db
      .updateTable('users')
      .set({ googleSub: sub })
      .where('email', '=', email)
      .where('emailVouched', 'is', true)
      .where('googleSub', 'is', null)
      .where((eb) => eb.not(eb.exists(db.selectFrom('users').select('id').where('googleSub', '=', sub))))
      .execute();
    // An organisation can hand an address to someone new, and it must then stop matching its old holder.
    await db
      .updateTable('users')
      .set({ emailVouched: false })
      .where('email', '=', email)
      .where('emailVouched', 'is', true)
      .where('googleSub', 'is distinct from', sub)
      .execute();
  }
  const { disabled, ...user } = await db
    .insertInto('users')
    .values({ googleSub: sub, name, email, emailVouched, enrolmentCode: newEnrolmentCode(), createdAt: now })
    .onConflict((conflict) => conflict.column('googleSub').doUpdateSet({ email, emailVouched }))
    .returning([...userColumns, 'disabled'])
    .executeTakeFirstOrThrow();
  if (disabled) throw new Refusal('account_disabled');
  if (!emailVouched) return user;

  const grant = await db
    .deleteFrom('roleGrants')
    .where('email', '=', email)
    .returning('role')
    .executeTakeFirst();
  if (!grant) return user;
  await changeRole(tx, user, grant.role);
  await db
    .updateTable('auditEntries')
    .set({ subjectId: user.id, email: null })
    .where('email', '=', email)
    .execute();
  return { ...user, ...grant };
}
