import { accounts, HOUR, privacy } from '@online-classes/contract';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { bytesOf } from '../../../test/downloads';
import { aBatch, aParent, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, RIGHT } from '../../../test/factories/exams';
import { aBusyFamily } from '../../../test/factories/family';
import { anInvoice } from '../../../test/factories/fees';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';
import { storedKeys } from '../../../test/traces';

const institute = sharedInstitute();

async function copyFor(person) {
  await person.call(privacy.requestCopy);
  await institute.background.catchUp();
  const { 'My data.json': json, ...files } = unzipSync(
    await bytesOf(institute, await person.call(privacy.copy)),
  );
  return { records: JSON.parse(Buffer.from(json)), files };
}

test('the admin hears of a request and sees what is owed, but only its maker can withdraw it', async () => {
  const { admin } = institute;
  const { student } = await anInvoice(institute);
  await student.call(privacy.requestDeletion, byId(student));
  expect(await feedOf(admin, 'deletion')).toEqual(['requested']);
  await expect(admin.call(privacy.withdrawDeletion, byId(student))).toBeRefused('no_access');
  expect(await itemsOf(admin, privacy.deletionRequests)).toMatchObject([
    { id: student.id, owedMinor: 500_000 },
  ]);

  await student.call(privacy.withdrawDeletion, byId(student));
  expect([await itemsOf(admin, privacy.deletionRequests), await feedOf(admin, 'deletion')]).toEqual([[], []]);
});

test('someone is told when the office records a request for them, and the office can undo its own mistake', async () => {
  const parent = await institute.person('parent');
  await institute.admin.call(privacy.requestDeletion, byId(parent));
  expect(await feedOf(parent, 'deletion')).toEqual(['recorded']);
  await institute.admin.call(privacy.withdrawDeletion, byId(parent));
  expect(await parent.call(privacy.mine)).toMatchObject({ deletionDueAt: null });
});

test('the last admin cannot be deleted, and a deleted person cannot be given a role', async () => {
  const { admin } = institute;
  await expect(admin.call(privacy.requestDeletion, byId(admin))).toBeRefused('last_admin');

  const other = await institute.person('admin');
  for (const each of [admin, other]) await each.call(privacy.requestDeletion, byId(each));
  await admin.call(privacy.erase, byId(other));
  expect(await admin.call(privacy.erase, byId(other))).toEqual({});
  await expect(admin.call(privacy.erase, byId(admin))).toBeRefused('last_admin');
  await expect(admin.call(accounts.setRole, { ...byId(other), body: { role: 'admin' } })).toBeRefused(
    'no_access',
  );
  await admin.call(privacy.withdrawDeletion, byId(admin));
});

test('a copy has a person’s records and their own files, and is gone after an hour', async () => {
  const batch = await aBatch(institute);
  const { student, parent } = await aBusyFamily(institute, batch, 'Zubeida', '9123498765');
  const { records, files } = await copyFor(student);
  expect(records).toMatchObject({
    profile: [{ name: 'Asha Zubeida', phone: '9123498765' }],
    tests: [{ score: 8, answers: [{}, {}] }],
    assignments: expect.arrayContaining([
      expect.objectContaining({ marks: 17, feedback: 'Well done, Zubeida' }),
    ]),
    doubts: [{ text: 'Zubeida has a doubt', replies: [{ from: batch.teacher.name }, {}] }],
    raisedHands: [{ question: 'Zubeida asks in class' }],
    billingDetails: [{ address: 'Zubeida House' }],
    invoices: [{ paise: 500_000, ledger: [{}, { reference: 'Zubeida@okbank' }, {}] }],
  });
  expect(JSON.stringify(records)).not.toMatch(new RegExp(`${batch.teacher.email}|${batch.student.name}`));
  expect(
    Object.keys(files)
      .map((path) => path.split('/')[0])
      .sort(),
  ).toEqual(['doubt', 'submission', 'submission']);
  expect(Object.values(files).filter((bytes) => Buffer.from(bytes).includes('%Zubeida'))).toHaveLength(2);
  expect((await copyFor(parent)).records).toMatchObject({
    children: [{ name: student.name }],
    chatMessages: [{}, {}],
  });

  institute.clock.advance(HOUR + 1);
  await institute.background.catchUp();
  await expect(student.call(privacy.copy)).toBeRefused('no_access');
  expect((await storedKeys(institute)).filter((key) => key.startsWith('copies/'))).toEqual([]);
});

test('a copy shows neither a held score nor the child of a pending link', async () => {
  const batch = await aBatch(institute);
  await aFinishedSitting(institute, batch.student, await anExam(institute, batch, { holdsScores: true }), [
    RIGHT,
  ]);
  expect((await copyFor(batch.student)).records.tests).toMatchObject([{ score: null }]);

  const { records } = await copyFor(await aParent(institute, batch.student, 'pending'));
  expect(records.children).toMatchObject([{ name: null, status: 'pending' }]);
});
