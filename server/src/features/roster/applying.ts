import { randomUUID } from 'node:crypto';
import { EVERYTHING } from '@online-classes/contract';
import { groupBy, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Caller } from '../../core/context';
import { publish, type Tx } from '../../core/transaction';
import { newEnrolmentCode } from '../accounts/users';
import { enrolStudents } from '../enrolment/places';
import { applyOpeningBalances, standingMinor } from '../fees/openingBalances';
import type { Step } from './planning';

async function savePeople(tx: Tx, steps: Step[], sharedAddresses: string[]) {
  const { db, now } = tx;
  const people = uniq(steps.flatMap(({ student, parent }) => (parent ? [student, parent] : [student])));
  // Cleared first, since an address may be passing from one imported person to another.
  const addresses = [
    ...sharedAddresses,
    ...people.flatMap(({ email, signedIn }) => (email && !signedIn ? email : [])),
  ];
  await sql`update users set email_vouched = false where email = any(${addresses}::text[]) and email_vouched is true and google_sub is null`.execute(
    db,
  );
  await db
    .insertInto('users')
    .values(
      people.map(({ signedIn, ...person }) => ({
        ...person,
        enrolmentCode: newEnrolmentCode(),
        createdAt: now,
      })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        role: eb.ref('excluded.role'),
        name: eb.ref('excluded.name'),
        phone: eb.ref('excluded.phone'),
        rollNumber: eb.ref('excluded.rollNumber'),
        email: eb.ref('excluded.email'),
        emailVouched: eb.ref('excluded.emailVouched'),
      })),
    )
    .execute();
  publish(
    tx,
    people.flatMap(({ id, signedIn }) => (signedIn ? id : [])),
    EVERYTHING,
  );
}

async function linkParents(tx: Tx, steps: Step[]) {
  const { db, now } = tx;
  const links = steps.flatMap(({ student, parent }) =>
    parent ? { parentId: parent.id, studentId: student.id, status: 'approved' as const, createdAt: now } : [],
  );
  if (links.length === 0) return;
  const approved = await db
    .insertInto('parentLinks')
    .values(uniqBy(links, ({ parentId, studentId }) => parentId + studentId))
    .onConflict((conflict) =>
      conflict
        .columns(['parentId', 'studentId'])
        .doUpdateSet({ status: 'approved' })
        .where('parentLinks.status', '=', 'pending'),
    )
    .returning(['parentId', 'studentId'])
    .execute();
  await audit(tx, { type: 'link', event: 'approved' }, approved);
}

async function noteBalances({ db, user }: Caller & Tx, steps: Step[]) {
  const balances = steps.flatMap(({ row, student, changes }) =>
    (['concession', 'opening'] as const).flatMap((kind) =>
      changes.has('fees') && row[kind] !== null
        ? { studentId: student.id, kind, amountMinor: row[kind], givenBy: user.id }
        : [],
    ),
  );
  if (balances.length === 0) return;
  await db
    .insertInto('openingBalances')
    .values(balances)
    .onConflict((conflict) =>
      conflict
        .columns(['studentId', 'kind'])
        .doUpdateSet({
          amountMinor: sql`excluded.amount_minor`,
          usedMinor: standingMinor(db),
          givenBy: user.id,
        })
        // An unchanged figure does not bring back what the office has reversed.
        .whereRef('excluded.amountMinor', '<>', 'openingBalances.amountMinor')
        .where('excluded.amountMinor', '>=', standingMinor(db)),
    )
    .execute();
}

async function placeInGroups({ db }: Tx, steps: Step[]) {
  const places = steps.flatMap(({ row, student, batch, changes }) =>
    batch && row.group && changes.has('group')
      ? { batch: batch.id, student: student.id, name: row.group }
      : [],
  );
  if (places.length === 0) return;
  const groups = uniqBy(places, ({ batch, name }) => batch + name).map(({ batch, name }) => ({
    id: randomUUID(),
    batchId: batch,
    name,
  }));
  await db
    .insertInto('groups')
    .values(groups)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await sql`
    update enrolments set group_id = groups.id
    from jsonb_to_recordset(${JSON.stringify(places)}) as place(batch uuid, student uuid, name text)
    join groups on groups.batch_id = place.batch and lower(groups.name) = lower(place.name)
    where enrolments.batch_id = place.batch and student_id = place.student and ended_at is null
  `.execute(db);
}

export async function applySteps(tx: Caller & Tx, steps: Step[], sharedAddresses: string[]) {
  if (steps.length === 0) return;
  await savePeople(tx, steps, sharedAddresses);
  await linkParents(tx, steps);
  // Before enrolling, so that a family that has paid never hears of an invoice.
  await noteBalances(tx, steps);

  const joining = groupBy(
    steps.filter(({ changes }) => changes.has('batch')),
    ({ batch }) => batch?.id ?? '',
  );
  for (const same of Object.values(joining)) {
    if (!same[0]?.batch) continue;
    const { isNew, ...batch } = same[0].batch;
    if (isNew)
      await tx.db
        .insertInto('batches')
        .values({ ...batch, archived: false })
        .execute();
    await enrolStudents(
      tx,
      batch,
      same.map(({ student }) => student.id),
    );
  }
  await placeInGroups(tx, steps);
  await applyOpeningBalances(
    tx,
    steps.map(({ student }) => student.id),
  );
}
