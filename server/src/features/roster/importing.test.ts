import { randomUUID } from 'node:crypto';
import {
  accounts,
  batches,
  enrolment,
  fees,
  notifications,
  parents,
  roster,
  study,
} from '@online-classes/contract';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aPlan, bytesOf } from '../../../test/factories/fees';
import { aRoster } from '../../../test/factories/roster';
import { aMaterial } from '../../../test/factories/study';
import { ownInstitute } from '../../../test/harness';
import { signIn } from '../../../test/people';
import { feedOf, itemsOf } from '../../../test/reading';

const FILE = `Name,Phone,Email,Roll,Batch,Group,Parent name,Parent phone,Parent email,Concession,Paid
आशा राव,9876543210,asha@gmail.com,1,morning,Alpha,Mohan Rao,9123456780,mohan@gmail.com,1000,3500
கார்த்திக்,9876543210,,2,Morning,alpha,Mohan Rao,9123456780,mohan@gmail.com,,6000
=1+1,9000000001,family@gmail.com,1,Evening,,Leela,9000000001,family@gmail.com,,`;

let institute, batch;
beforeEach(async () => {
  institute = await ownInstitute({ publicOrigin: 'https://classes.example.in' });
  batch = await aBatch(institute, { students: 0 });
});

const imported = async (content = FILE) => (await aRoster(institute, content, batch.courseId)).import();
const previewOf = async (content) => (await aRoster(institute, content, batch.courseId)).preview();
const givePlan = async () =>
  (
    await aPlan(institute, [
      [300_000, -30],
      [300_000, 30],
    ])
  ).giveTo(batch);

test('the preview writes nothing, and names what is created and refused', async () => {
  expect(await previewOf(FILE)).toMatchObject({
    created: 3,
    newParents: 2,
    slips: 3,
    refused: 0,
    newBatches: ['Evening'],
  });
  expect(await (await aRoster(institute, FILE)).preview()).toMatchObject({ created: 2, refused: 1 });
  expect((await previewOf(`${FILE}\n${FILE.split('\n')[1]}`)).problems[0]).toMatchObject({
    row: 5,
    code: 'repeated',
    value: '2',
  });
  expect(await itemsOf(institute.admin, enrolment.students)).toEqual([]);
});

test('an imported student and parent land in their own places at first sign-in', async () => {
  await imported();
  const [student, parent] = [
    await signIn(institute, 'asha@gmail.com'),
    await signIn(institute, 'mohan@gmail.com'),
  ];
  expect([student, parent]).toMatchObject([{ role: 'student', name: 'आशा राव' }, { role: 'parent' }]);
  expect(await itemsOf(student, batches.list)).toMatchObject([{ id: batch.id }]);
  expect((await itemsOf(parent, parents.myLinks)).map(({ child }) => child.name).sort()).toEqual([
    'आशा राव',
    'கார்த்திக்',
  ]);
  expect(await itemsOf(institute.admin, batches.groups, byId(batch))).toMatchObject([
    { name: 'Alpha', students: [{}, {}] },
  ]);
});

test('the same file again changes nothing, nor does the export, and a corrected row changes only its student', async () => {
  await imported();
  await signIn(institute, 'asha@gmail.com');
  const exported = await bytesOf(institute, await institute.admin.call(roster.sheet));
  for (const content of [FILE, exported])
    expect(await previewOf(content)).toMatchObject({ unchanged: 3, refused: 0, rows: [] });
  expect((await previewOf(FILE.replace('=1+1', 'Ravi'))).rows).toMatchObject([
    { row: 4, changes: ['details'] },
  ]);
});

test.each(['before', 'after'])(
  'a family that has paid is not dunned, with the plan given %s the import',
  async (order) => {
    for (const step of order === 'before' ? [givePlan, imported, imported] : [imported, givePlan, imported])
      await step();
    const parent = await signIn(institute, 'mohan@gmail.com');
    expect(await itemsOf(parent, fees.invoices, { query: { show: 'unpaid' } })).toMatchObject([
      { student: { name: 'आशा राव' }, balanceMinor: 150_000, status: 'due' },
    ]);
    expect(await feedOf(parent, 'fee')).toEqual(['issued']);
    const [
      {
        content: { person },
      },
    ] = await itemsOf(parent, notifications.list);
    expect(person.name).toBe('आशा राव');
    expect((await parent.call(fees.account, byId(person))).paidMinor).toBe(350_000);
    expect(
      (await institute.admin.call(fees.collections, { query: { from: '2027-01-01', to: '2027-12-31' } }))
        .days,
    ).toEqual([]);
  },
);

const ashaPaid = (rupees, waived = '') =>
  `Name,Phone,Batch,Paid,Concession\nAsha,9876543210,Morning,${rupees},${waived}`;
const owed = async () =>
  (await itemsOf(institute.admin, fees.invoices)).reduce(
    (total, { balanceMinor }) => total + balanceMinor,
    0,
  );
const record = (invoice, entry) =>
  institute.admin.call(fees.record, {
    ...byId(invoice),
    body: { id: randomUUID(), note: 'A mistake', ...entry },
  });

test('a mistyped amount is reversed, pays nothing more, and can be imported again corrected', async () => {
  await givePlan();
  await imported(ashaPaid(15_000));
  for (const invoice of await itemsOf(institute.admin, fees.invoices)) {
    const { entries } = await institute.admin.call(fees.invoice, byId(invoice));
    await record(invoice, { kind: 'reversal', reversesId: entries[0].id });
  }
  await givePlan();
  await imported(ashaPaid(15_000, 100));
  expect(await owed()).toBe(1_190_000);

  await imported(ashaPaid(1500, 100));
  expect(await owed()).toBe(1_040_000);
});

test('what a family had paid and was waived outlives the cancelling of a wrong plan', async () => {
  await givePlan();
  await imported(ashaPaid(3500, 1000));
  for (const invoice of await itemsOf(institute.admin, fees.invoices))
    await record(invoice, { kind: 'cancellation' });
  expect(await owed()).toBe(0);

  await givePlan();
  expect(await owed()).toBe(150_000);
});

test('an address given for two people matches nobody, and each gets in once by their slip', async () => {
  expect((await previewOf(FILE)).problems).toContainEqual({
    sheet: '',
    row: 4,
    code: 'email_shared',
    value: 'family@gmail.com',
  });
  await imported();
  const [leela, stranger] = [
    await signIn(institute, 'family@gmail.com'),
    await signIn(institute, 'stranger@gmail.com'),
  ];
  expect(leela.role).toBeNull();

  const { text } = await extractText(
    new Uint8Array(await bytesOf(institute, await institute.admin.call(roster.slips))),
  );
  expect(text.join()).toContain('https://classes.example.in');
  const body = { code: /Leela\n.*\n(\w{8})/.exec(text.join())[1].toLowerCase() };
  await leela.call(accounts.claim, { body });
  expect(await itemsOf(leela, parents.myLinks)).toMatchObject([{ child: { name: '=1+1' } }]);
  expect(await signIn(institute, 'family@gmail.com')).toMatchObject({ name: 'Leela', role: 'parent' });
  await expect(stranger.call(accounts.claim, { body })).toBeRefused('unknown_claim_code');
});

test('a sibling in a later file neither renames the first child nor leaves them the shared address', async () => {
  await imported('Name,Phone,Email\nAsha,9876543210,home@gmail.com');
  await imported('Name,Phone,Email\nRavi,9876543210,home@gmail.com');
  expect(await itemsOf(institute.admin, enrolment.students)).toMatchObject([
    { name: 'Asha' },
    { name: 'Ravi' },
  ]);
  expect((await signIn(institute, 'home@gmail.com')).role).toBeNull();
});

test('someone who had signed in already keeps their account, and a teacher’s address takes no role away', async () => {
  const asha = await institute.person('student', 'Asha R');
  await imported(
    `Name,Email,Batch\nAsha Rao,${asha.email},Morning\nTeacher’s Son,${batch.teacher.email},Morning`,
  );
  expect(await itemsOf(asha, batches.list)).toMatchObject([{ studentCount: 2 }]);
  expect((await batch.teacher.call(accounts.me)).role).toBe('teacher');
});

test('students are found by roll number or any spelling of their phone, and moved many at once', async () => {
  await imported('Name,Roll,Phone,Batch\nA,JM-41,9876500001,Morning\nB,JM-42,9876500001,Morning');
  const find = (query) => itemsOf(institute.admin, enrolment.students, { query });
  expect(await find({ search: 'jm-42' })).toMatchObject([{ name: 'B' }]);

  const [next, studentIds] = [
    await aBatch(institute, { students: 0 }),
    (await find({ search: '+91 98765 00001' })).map(({ id }) => id),
  ];
  await institute.admin.call(enrolment.enrolMany, {
    ...byId(next),
    body: { studentIds, fromBatchId: batch.id },
  });
  expect([(await find({ batchId: batch.id })).length, (await find({ batchId: next.id })).length]).toEqual([
    0, 2,
  ]);
});

test('a parent is found by any spelling of their phone', async () => {
  await imported();
  const query = { show: 'approved', search: '+91 91234 56780' };
  expect(await itemsOf(institute.admin, parents.links, { query })).toHaveLength(2);
});

test('a course’s material is copied to the next year once, and outlives the original', async () => {
  const [next, material] = [await aBatch(institute), await aMaterial(institute, batch)];
  const copy = () =>
    institute.admin.call(study.copyCourse, {
      params: { id: next.courseId },
      body: { fromCourseId: batch.courseId },
    });
  expect([await copy(), await copy()]).toEqual([{ copied: 1 }, { copied: 0 }]);
  await batch.teacher.call(study.removeMaterial, byId(material));
  expect(await itemsOf(next.student, study.latest)).toMatchObject([
    { title: 'Notes', file: { id: material.file.id } },
  ]);
});
