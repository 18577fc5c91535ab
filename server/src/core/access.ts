import type { Role } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from './context';
import type { Db } from './db/database';
import { isAnyOf } from './db/expressions';

// A scope is a query that holds exactly the rows that a caller may use. Lists and single-row checks start
// from the same scope, so the two cannot disagree.

const NOTHING = sql<SqlBool>`false`;

/** As a parameter, a role would be planned for as if half of all people had it. */
export const hasRole = (...roles: Role[]) =>
  sql<SqlBool>`users.role in (${sql.join(roles.map((role) => sql.lit(role)))})`;

export const currentEnrolments = (db: Db) =>
  db.selectFrom('enrolments').where('enrolments.endedAt', 'is', null);

/** Batches in which the caller may act as a teacher. */
export function taughtBatches({ db, user }: Caller) {
  const batches = db.selectFrom('batches');
  if (user.role === 'admin') return batches;
  if (user.role !== 'teacher') return batches.where(NOTHING);
  return batches.where(
    'batches.id',
    'in',
    db.selectFrom('batchTeachers').select('batchId').where('teacherId', '=', user.id),
  );
}

/** Students whose work and results the caller may read. */
export function visibleStudents(ctx: Caller) {
  const { db, user } = ctx;
  const users = db.selectFrom('users');
  switch (user.role) {
    case 'admin':
      return users.where('users.role', '=', 'student');
    case 'teacher':
      return users.where(
        'users.id',
        'in',
        currentEnrolments(db)
          .select('studentId')
          .where('batchId', 'in', taughtBatches(ctx).select('batches.id')),
      );
    case 'parent':
      return users.where(
        'users.id',
        'in',
        db
          .selectFrom('parentLinks')
          .select('studentId')
          .where('parentId', '=', user.id)
          .where('status', '=', 'approved'),
      );
    case 'student':
      return users.where('users.id', '=', user.id);
    case null:
      return users.where(NOTHING);
  }
}

export const visibleStudent = (ctx: Caller, id: string) => visibleStudents(ctx).where('users.id', '=', id);

/** The running batches that any of these students is in. */
export const batchesOfStudents = (db: Db, students: ReturnType<typeof visibleStudents>) =>
  db
    .selectFrom('batches')
    .where('batches.archived', 'is', false)
    .where(
      'batches.id',
      'in',
      currentEnrolments(db).select('batchId').where('studentId', 'in', students.select('users.id')),
    );

/** Batches whose content the caller may read. */
export function visibleBatches(ctx: Caller) {
  const { db, user } = ctx;
  if (user.role !== 'student') return taughtBatches(ctx);
  return db
    .selectFrom('batches')
    .where('batches.archived', 'is', false)
    .where('batches.id', 'in', currentEnrolments(db).select('batchId').where('studentId', '=', user.id));
}

// The same relations from the other end: whom a change in some batches concerns.

const studentsOf = (db: Db, batchIds: string[]) =>
  currentEnrolments(db)
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .select('studentId as id')
    .where('batches.archived', 'is', false)
    .where(isAnyOf('batchId', batchIds));

export const parentsOf = (db: Db, batchIds: string[]) =>
  db
    .selectFrom('parentLinks')
    .select('parentId as id')
    .where('parentLinks.status', '=', 'approved')
    .where('parentLinks.studentId', 'in', studentsOf(db, batchIds));

const teachersOf = (db: Db, batchIds: string[]) =>
  db.selectFrom('batchTeachers').select('teacherId as id').where(isAnyOf('batchId', batchIds));

const withRole = (role: Role) => (db: Db) => db.selectFrom('users').select('id').where(hasRole(role));

const admins = withRole('admin');

const staffOf = (db: Db, batchIds: string[]) => teachersOf(db, batchIds).unionAll(admins(db));

export const everyoneIn = (db: Db, batchIds: string[]) =>
  staffOf(db, batchIds).unionAll(studentsOf(db, batchIds));

const audiences = {
  students: studentsOf,
  parents: parentsOf,
  teachers: teachersOf,
  staff: staffOf,
  everyone: everyoneIn,
  admins,
  allStudents: withRole('student'),
};
export type Audience = keyof typeof audiences;

/** User ids to publish to or notify. `staff` and `everyone` include the admins. */
export async function audience({ db }: { db: Db }, who: Audience, batchIds: string[] = []) {
  const people = await audiences[who](db, batchIds).execute();
  return people.map(({ id }) => id);
}

/** Several audiences in one query. A person has a row for each way in which they belong. */
export function membersOf<Who extends Audience>(db: Db, some: readonly Who[], batchIds: string[]) {
  const each = some.map(
    (who) => sql`select id, ${sql.lit(who)} as who from ${audiences[who](db, batchIds)} as people`,
  );
  return db
    .selectFrom(sql<{ id: string; who: Audience }>`(${sql.join(each, sql` union all `)})`.as('member'))
    .selectAll()
    .$castTo<{ id: string; who: Who }>();
}
