import { accounts, assignments, audit, DAY, dayInIndia, markSheets, parents } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { anAssignment, aSubmission, grade } from '../../../test/factories/assignments';
import { aBatch, aParent, byId, enrol, unenrol } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, closeAndRelease, RIGHT, WRONG } from '../../../test/factories/exams';
import { anInvoice } from '../../../test/factories/fees';
import { sharedInstitute } from '../../../test/harness';
import { signIn } from '../../../test/people';
import { itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

/** Oldest first. */
const entries = async (query) => (await itemsOf(institute.admin, audit.list, { query })).reverse();
const factsAbout = async ({ id }, topic) =>
  (await entries({ personId: id, topic })).map(({ facts }) => facts);

test('a role that waited for an address passes to its holder, and what the admin does to an account follows', async () => {
  const { admin } = institute;
  await admin.call(accounts.grantRole, { body: { email: 'vikram@gmail.com', role: 'teacher' } });
  expect((await entries({})).at(-1)).toMatchObject({
    actor: { id: admin.id },
    email: 'vikram@gmail.com',
    people: [],
  });

  const teacher = await signIn(institute, 'vikram@gmail.com');
  const body = await admin.call(accounts.issueClaimCode, byId(teacher));
  await (await institute.person(null)).call(accounts.claim, { body });
  await admin.call(accounts.endSessions, byId(teacher));
  await admin.call(accounts.setDisabled, { ...byId(teacher), body: { disabled: true } });
  expect((await factsAbout(teacher)).map(({ event }) => event)).toEqual([
    'promised',
    'given',
    'code_issued',
    'claimed',
    'signed_out',
    'disabled',
  ]);
});

test('enrolments and link decisions are recorded once, and can be read up to a day', async () => {
  const batch = await aBatch(institute);
  const { student } = batch;
  const upTo = dayInIndia(institute.clock.in(0));
  const parent = await aParent(institute, student, 'pending');
  await enrol(institute, batch, student);
  for (const decision of [parents.approveLink, parents.approveLink, parents.endLink])
    await institute.admin.call(decision, byId(parent.link));
  institute.clock.advance(DAY);
  await unenrol(institute, batch, student);

  expect((await factsAbout(student)).map(({ event }) => event)).toEqual([
    'enrolled',
    'approved',
    'revoked',
    'left',
  ]);
  expect(await entries({ personId: student.id, topic: 'enrolments', upTo })).toHaveLength(1);
  expect((await entries({ personId: parent.id }))[0].people).toMatchObject([
    { name: parent.name },
    { name: student.name },
  ]);
});

test('a changed mark shows both values, a deletion its title, and a refused change nothing', async () => {
  const batch = await aBatch(institute);
  const work = await aSubmission(institute, batch.student, await anAssignment(institute, batch));
  for (const marks of [12, 12, 15.5]) await grade(batch.teacher, work, marks);
  await expect(grade(batch.teacher, work, 99)).toBeRefused('marks_above_maximum');
  await batch.teacher.call(
    assignments.remove,
    byId(await anAssignment(institute, batch, { title: 'Draft' })),
  );
  expect(await factsAbout(batch.teacher)).toMatchObject([
    { from: null, to: 12 },
    { from: 12, to: 15.5 },
    { type: 'removal', title: 'Draft' },
  ]);
});

test('a corrected key names its question, and marks on paper show what they were before', async () => {
  const batch = await aBatch(institute);
  const { teacher, student } = batch;
  const exam = await anExam(institute, batch);
  await aFinishedSitting(institute, student, exam, [RIGHT]);
  exam.questions[1].key = { options: [WRONG] };
  await exam.save();
  await closeAndRelease(batch, exam);

  const params = { id: crypto.randomUUID() };
  await teacher.call(markSheets.save, {
    params,
    body: { title: 'Unit test', batchIds: [batch.id], heldAt: institute.clock.in(0), maxScore: 50 },
  });
  for (const score of [30, 35])
    await teacher.call(markSheets.enter, { params, body: { entries: [{ studentId: student.id, score }] } });
  expect(await factsAbout(teacher, 'marks')).toMatchObject([
    { event: 'key_changed', questions: [2] },
    { event: 'released' },
    { to: 30 },
    { from: 30, to: 35 },
  ]);
});

test('money is recorded under whoever took it, and the gateway’s under nobody', async () => {
  const { gateway, admin } = institute;
  const invoice = await anInvoice(institute);
  await invoice.record('concession', 100_000);
  await gateway.sendWebhook('payment.captured', gateway.charge(await invoice.start(), 'captured'));
  expect(await entries({ personId: invoice.student.id, topic: 'money' })).toMatchObject([
    { facts: { type: 'plan', amountMinor: 500_000 } },
    { facts: { kind: 'concession', amountMinor: 100_000 }, actor: { id: admin.id } },
    { facts: { kind: 'payment', amountMinor: 400_000 }, actor: null },
  ]);
});

test('the database refuses to change or remove an entry', async () => {
  await aBatch(institute);
  await expect(institute.db.deleteFrom('auditEntries').execute()).rejects.toThrow('append-only');
  await expect(institute.db.updateTable('auditEntries').set({ actorId: null }).execute()).rejects.toThrow(
    'append-only',
  );
});
