import { accounts, batches, enrolment, parents, roster } from '@online-classes/contract';
import { beforeEach, expect, test } from 'vitest';
import { bytesOf, pdfTextOf } from '../../../test/downloads';
import { aBatch, byId } from '../../../test/factories/batches';
import { aRoster, TWO_FAMILIES } from '../../../test/factories/roster';
import { ownInstitute } from '../../../test/harness';
import { signIn } from '../../../test/people';
import { itemsOf } from '../../../test/reading';

let institute, batch;
beforeEach(async () => {
  institute = await ownInstitute({ publicOrigin: 'https://classes.example.in' });
  batch = await aBatch(institute, { students: 0 });
});

const imported = async (content = TWO_FAMILIES) =>
  (await aRoster(institute, content, batch.courseId)).import();
const previewOf = async (content) => (await aRoster(institute, content, batch.courseId)).preview();

test('the preview writes nothing, and names what is created and refused', async () => {
  expect(await previewOf(TWO_FAMILIES)).toMatchObject({
    created: 3,
    newParents: 2,
    slips: 3,
    refused: 0,
    newBatches: ['Evening'],
  });
  expect(await (await aRoster(institute, TWO_FAMILIES)).preview()).toMatchObject({ created: 2, refused: 1 });
  expect((await previewOf(`${TWO_FAMILIES}\n${TWO_FAMILIES.split('\n')[1]}`)).problems[0]).toMatchObject({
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
  for (const content of [TWO_FAMILIES, exported])
    expect(await previewOf(content)).toMatchObject({ unchanged: 3, refused: 0, rows: [] });
  expect((await previewOf(TWO_FAMILIES.replace('=1+1', 'Ravi'))).rows).toMatchObject([
    { row: 4, changes: ['details'] },
  ]);
});

test('an address given for two people matches nobody, and each gets in once by their slip', async () => {
  expect((await previewOf(TWO_FAMILIES)).problems).toContainEqual({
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

  const text = await pdfTextOf(institute, await institute.admin.call(roster.slips));
  expect(text).toContain('https://classes.example.in');
  const body = { code: /Leela\n.*\n(\w{8})/.exec(text)[1].toLowerCase() };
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
