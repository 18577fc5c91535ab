import {
  ENROLMENT_CODE_ALPHABET,
  ENROLMENT_CODE_LENGTH,
  HOUR,
  Phone,
  plus,
  Refusal,
} from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { customAlphabet } from 'nanoid';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';

export const userColumns = [
  'users.id',
  'users.role',
  'users.name',
  'users.email',
  'users.phone',
  'users.enrolmentCode',
] as const;

/** The accounts that the caller may manage: their own or, for an admin, all that have not been deleted. */
export function managedPeople({ db, user }: Caller) {
  const people = db.selectFrom('users').where('users.erasedAt', 'is', null);
  return user.role === 'admin' ? people : people.where('users.id', '=', user.id);
}

export const managedPerson = (ctx: Caller, { params }: { params: { id: string } }) =>
  managedPeople(ctx)
    .select([...userColumns, 'disabled'])
    .where('id', '=', params.id)
    .executeTakeFirst();

/** True when the name, roll number, address, phone or enrolment code holds each typed word, and when nothing was typed. */
export function personMatches(search: string | undefined) {
  if (!search) return sql<SqlBool>`true`;
  const pattern = (Phone.safeParse(search).data ?? search)
    .replace(/\s+/g, ' ')
    .replace(/[\\%_]/g, '\\$&')
    // Phones curl an apostrophe and laptops do not.
    .replace(/['’]/g, '_');
  // An initial or a number stays with the word before it, since alone it would match nearly everyone.
  const words = pattern.split(/ (?=[\p{L}\p{M}_]{3})/u);
  const matches = words.map((word) => sql`users.search_text like folded(${`%${word}%`})`);
  return sql<SqlBool>`(${sql.join(matches, sql` and `)})`;
}

/** One of 55 billion. A clash fails on the unique index, and trying again draws another. */
export const newEnrolmentCode = customAlphabet(ENROLMENT_CODE_ALPHABET, ENROLMENT_CODE_LENGTH);

export async function studentWithCode(db: Db, code: string) {
  const student = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('enrolmentCode', '=', code)
    .where('role', '=', 'student')
    .executeTakeFirst();
  if (!student) throw new Refusal('unknown_code');
  return student;
}

const GUESSES_PER_HOUR = 10;

/** Call it outside any transaction, or a wrong guess would roll its own count back. */
export async function spendGuess({ db, now, user }: Caller) {
  const lapsed = sql`guess_counts.since <= ${plus(now, -HOUR)}`;
  const { guesses } = await db
    .insertInto('guessCounts')
    .values({ userId: user.id, guesses: 1, since: now })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        guesses: sql`case when ${lapsed} then 1 else guess_counts.guesses + 1 end`,
        since: sql`case when ${lapsed} then excluded.since else guess_counts.since end`,
      }),
    )
    .returning('guesses')
    .executeTakeFirstOrThrow();
  if (guesses > GUESSES_PER_HOUR) throw new Refusal('too_many_guesses');
}
