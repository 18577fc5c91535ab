import { difference, without, xor } from 'es-toolkit';
import { EVERYTHING } from '@online-classes/contract';
import { audience } from '../../core/access';
import type { Caller } from '../../core/context';
import { fanOut } from '../../core/events/fanOut';
import { notify, publish, type Tx } from '../../core/transaction';

export const newCourseNews = fanOut(
  'batches.tellOfNewCourse',
  ['allStudents'],
  (tx, { allStudents }, course: { courseId: string; title: string }) =>
    notify(tx, allStudents, { type: 'course', event: 'new', ...course }),
);

async function standingOf(tx: Tx, id: string) {
  const batch = await tx.db
    .selectFrom('batches')
    .select(['name', 'archived'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return {
    ...batch,
    students: await audience(tx, 'students', [id]),
    parents: await audience(tx, 'parents', [id]),
    teachers: await audience(tx, 'teachers', [id]),
  };
}

/** Makes a change to a batch, and tells its people what came of it. */
export async function tellingOfChanges(
  tx: Caller & Tx,
  { id, name }: { id: string; name: string },
  change: () => Promise<void>,
) {
  const before = await standingOf(tx, id);
  await change();
  const after = await standingOf(tx, id);

  const about = { type: 'batch', batchId: id, title: name } as const;
  const newTeachers = difference(after.teachers, before.teachers);
  notify(tx, without(newTeachers, tx.user.id), { ...about, event: 'assigned' });

  const event =
    (before.archived !== after.archived && (after.archived ? 'archived' : 'restored')) ||
    (xor(before.teachers, after.teachers).length > 0 && 'teachers_changed') ||
    (before.name !== after.name && 'renamed');
  if (event) notify(tx, [...before.students, ...after.students], { ...about, event });

  const everyone = [before, after].flatMap(({ students, parents, teachers }) => [
    students,
    parents,
    teachers,
  ]);
  publish(tx, [...everyone.flat(), ...(await audience(tx, 'admins'))], EVERYTHING);
}
