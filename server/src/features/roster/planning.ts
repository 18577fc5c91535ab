import { randomUUID } from 'node:crypto';
import type { RosterChange, RosterProblem } from '@online-classes/contract';
import { groupBy, isEqual } from 'es-toolkit';
import { currentEnrolments } from '../../core/access';
import type { Db } from '../../core/db/database';
import { importedCredits } from '../fees/openingBalances';
import { type Directory, folded, type Known, loadDirectory } from './directory';
import type { Contact, Roster, RosterRow } from './reading';

const UNNAMED_PARENT = 'Parent';

interface PlannedBatch {
  id: string;
  name: string;
  courseId: string;
  isNew?: true;
}

/** What one row comes to. `changes` is empty when the institute already agrees with it. */
export interface Step {
  row: RosterRow;
  student: Known;
  parent?: Known;
  batch?: PlannedBatch;
  changes: Set<RosterChange>;
}

async function loadPlaces(db: Db) {
  const batches: PlannedBatch[] = await db
    .selectFrom('batches')
    .select(['id', 'name', 'courseId'])
    .where('archived', 'is', false)
    .execute();
  const enrolments = await currentEnrolments(db)
    .leftJoin('groups', 'groups.id', 'groupId')
    .select(['studentId', 'enrolments.batchId', 'groups.name as group'])
    .execute();
  const links = await db.selectFrom('parentLinks').select(['parentId', 'studentId', 'status']).execute();
  const balances = await db
    .selectFrom('openingBalances')
    .select(['studentId', 'kind', 'amountMinor'])
    .execute();
  const used = await importedCredits(db)
    .select([
      'invoices.studentId',
      'entry.kind',
      (eb) => eb.fn.sum<number>('entry.creditMinor').as('amountMinor'),
    ])
    .groupBy(['invoices.studentId', 'entry.kind'])
    .execute();
  const amountsOf = (rows: typeof used) =>
    new Map(rows.map((row) => [row.studentId + row.kind, row.amountMinor]));
  const charged = await db
    .selectFrom('batchFeePlans')
    .select('batchId as id')
    .union(db.selectFrom('issuedPlans').select('studentId as id'))
    .execute();
  return {
    batchesByName: groupBy(batches, ({ name }) => folded(name)),
    placesOf: groupBy(enrolments, ({ studentId }) => studentId),
    links: new Map(links.map((link) => [link.parentId + link.studentId, link.status])),
    balances: amountsOf(balances),
    used: amountsOf(used),
    charged: new Set(charged.map(({ id }) => id)),
  };
}

/** Fills a person in from a row, and says whether that changed them. An empty cell erases nothing, and what they set themselves stays. */
function update(
  directory: Directory,
  person: Known,
  role: 'student' | 'parent',
  given: Contact & { rollNumber?: string | null },
) {
  const before = { ...person };
  const theirOwn = person.signedIn && person.role !== null;
  if (!theirOwn) person.name = given.name || person.name || UNNAMED_PARENT;
  if (!person.signedIn) person.email = given.email ?? person.email;
  person.phone = theirOwn ? (person.phone ?? given.phone) : (given.phone ?? person.phone);
  person.rollNumber = given.rollNumber ?? person.rollNumber;
  person.role = role;
  return !isEqual(before, directory.file(person));
}

/** Works out, without writing anything, what a roster would change. The preview and the import share it. */
export async function planImport(db: Db, roster: Roster, courseId: string | undefined) {
  const directory = await loadDirectory(db);
  const { batchesByName, placesOf, links, balances, used, charged } = await loadPlaces(db);
  const problems = [...roster.problems];
  const created = new Set<Known>();
  const described = new Set<Known>();
  const firstRowOf = new Map<string, number>();
  const report = ({ sheet, row }: RosterRow, code: RosterProblem['code'], value = '') =>
    void problems.push({ sheet, row, code, value });

  function batchOf(row: RosterRow, name: string) {
    const named = (batchesByName[folded(name)] ??= courseId
      ? [{ id: randomUUID(), name, courseId, isNew: true }]
      : []);
    const batch = named.length === 1 ? named[0] : named.find((each) => each.courseId === courseId);
    if (!batch) report(row, named.length === 0 ? 'batch_unknown' : 'batch_ambiguous', name);
    return batch;
  }

  /** Where rows disagree about one person, the first stands, so that importing again changes nothing. */
  function settle(match: Known | undefined, role: 'student' | 'parent', given: Contact) {
    const person = match ?? directory.add(role);
    if (!match) created.add(person);
    const changed = !described.has(person) && update(directory, person, role, given);
    described.add(person);
    return { person, changed };
  }

  function planPlace({ row, student, batch, changes }: Step) {
    if (!batch) return row.group && report(row, 'group_without_batch', row.group);
    const places = (placesOf[student.id] ??= []);
    const place = places.find(({ batchId }) => batchId === batch.id);
    if (!place) changes.add('batch');
    if (row.group && folded(row.group) !== folded(place?.group ?? '')) changes.add('group');
    places.push({ studentId: student.id, batchId: batch.id, group: row.group });
  }

  function planParent(step: Step, given: Contact) {
    const linkTo = ({ id }: Known) => links.get(id + step.student.id);
    const { person, changed } = settle(
      directory.findParent(given, (each) => linkTo(each) !== undefined),
      'parent',
      given,
    );
    // A link that the admin has rejected or revoked stays so.
    const unlinked = (linkTo(person) ?? 'pending') === 'pending';
    if (unlinked) links.set(person.id + step.student.id, 'approved');
    if (changed || unlinked) step.changes.add('parent');
    step.parent = person;
  }

  function planFees({ row, student, batch, changes }: Step) {
    for (const kind of ['concession', 'opening'] as const) {
      const [amountMinor = 0, usedMinor = 0] = [balances, used].map((each) => each.get(student.id + kind));
      if (row[kind] === null || row[kind] === amountMinor) continue;
      if (row[kind] < usedMinor) report(row, 'amount_already_used');
      else changes.add('fees');
    }
    if (changes.has('fees') && !charged.has(student.id) && !charged.has(batch?.id ?? ''))
      report(row, 'no_fee_plan');
  }

  function planRow(row: RosterRow): Step | undefined {
    const batch = row.batch ? batchOf(row, row.batch) : undefined;
    if (row.batch && !batch) return undefined;
    const match = directory.findStudent(
      row,
      ({ id }) => !batch || (placesOf[id] ?? []).some(({ batchId }) => batchId === batch.id),
    );
    // A second row may put a student in a second batch, but two amounts for one student cannot be told from a repeat.
    const earlier =
      match &&
      (firstRowOf.get(match.id + (batch?.id ?? '')) ??
        (row.concession || row.opening ? firstRowOf.get(match.id) : undefined));
    if (earlier) return report(row, 'repeated', String(earlier));

    const { person: student, changed } = settle(match, 'student', row);
    const step: Step = {
      row,
      student,
      batch,
      changes: new Set(changed ? [match ? 'details' : 'student'] : []),
    };
    planPlace(step);
    if (row.parent) planParent(step, row.parent);
    if (!firstRowOf.has(student.id)) planFees(step);
    firstRowOf.set(student.id, row.row).set(student.id + (batch?.id ?? ''), row.row);
    return step;
  }

  const steps = roster.students.flatMap((row) => planRow(row) ?? []);

  // An address leads to an account only when it is one person's alone.
  const sharedAddresses = new Set<string>();
  for (const { row, student, parent } of steps) {
    for (const person of [student, parent]) {
      if (!person?.email || person.signedIn) continue;
      person.emailVouched = directory.holdersOf(person.email).length === 1;
      if (person.emailVouched) continue;
      sharedAddresses.add(person.email);
      if (person === student || person.email !== student.email) report(row, 'email_shared', person.email);
    }
  }
  return { steps, problems, created: [...created], sharedAddresses: [...sharedAddresses] };
}
