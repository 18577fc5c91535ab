import { readdir } from 'node:fs/promises';
import { aBatch, aParent } from '../factories/batches';

const rowFiles = (await readdir(new URL('.', import.meta.url))).filter((name) => name.endsWith('.rows.ts'));

/** A row is [endpoint, who may call it, a function that makes a valid input aimed at `batch`, options]. */
export const rows = (
  await Promise.all(rowFiles.map((name) => import(new URL(name, import.meta.url).href)))
).flatMap((file) => file.rows);

export const nameOf = ({ feature, name }) => `${feature}.${name}`;

/** One of each kind of caller, as seen from a batch of two students or more. */
export async function castFor(institute, batch) {
  const other = await aBatch(institute);
  const people = {
    ownStudent: batch.student,
    otherStudent: other.student,
    pendingParent: await aParent(institute, batch.student, 'pending'),
    approvedParent: await aParent(institute, batch.student),
    classmatesParent: await aParent(institute, batch.students[1]),
    ownTeacher: batch.teacher,
    otherTeacher: other.teacher,
    admin: institute.admin,
  };

  async function sessionOf(who) {
    if (who === 'nobody') return { call: institute.call };
    return who === 'newcomer' ? institute.person(null) : institute.signedIn(people[who]);
  }
  return { people, sessionOf };
}
