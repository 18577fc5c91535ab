import { accounts, batches, HOUR, onboarding, parents } from '@online-classes/contract';
import { describe, expect, test, vi } from 'vitest';
import { aBatch, byId, enrol } from '../../../test/factories/batches';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

async function signInAs(sub, email) {
  vi.spyOn(institute.services.identity, 'verify').mockResolvedValueOnce({
    sub,
    email,
    name: 'Asha',
    emailVouched: true,
  });
  return (await institute.call(accounts.signIn, { body: { idToken: 'any', keepIn: 'token' } })).user;
}

const becomeParent = (person, childCode) =>
  person.call(onboarding.setUpRole, {
    body: { role: 'parent', name: 'Sunita', phone: '9876543210', childCode },
  });

test('a new account has no role, and stays the same account when its e-mail changes', async () => {
  const first = await signInAs('sub-1', 'old@gmail.com');
  expect(first).toMatchObject({ role: null, enrolmentCode: expect.stringMatching(/^\w{8}$/) });
  expect(await signInAs('sub-1', 'new@gmail.com')).toMatchObject({ id: first.id, email: 'new@gmail.com' });
});

test('a role granted to an address reaches its present holder only', async () => {
  await signInAs('left', 'office@school.in');
  await signInAs('joined', 'office@school.in');
  expect(
    await institute.admin.call(accounts.grantRole, { body: { email: 'Office@School.in', role: 'teacher' } }),
  ).toEqual({ outcome: 'applied' });
  expect((await signInAs('joined', 'office@school.in')).role).toBe('teacher');
  expect((await signInAs('left', 'left@gmail.com')).role).toBeNull();
});

test('a withdrawn grant gives nothing', async () => {
  await institute.admin.call(accounts.grantRole, { body: { email: 'typo@gmail.com', role: 'admin' } });
  const [grant] = await itemsOf(institute.admin, accounts.waitingGrants);
  await institute.admin.call(accounts.withdrawGrant, byId(grant));
  expect((await signInAs('typo', 'typo@gmail.com')).role).toBeNull();
});

test('Role Setup stores a tidy phone number, and offers no staff role', async () => {
  const newcomer = await institute.person(null);
  const body = { name: ' Asha ', phone: '+91 98765 43210' };
  await expect(newcomer.call(onboarding.setUpRole, { body: { ...body, role: 'admin' } })).toBeRefused(
    'invalid_input',
  );
  expect(await newcomer.call(onboarding.setUpRole, { body: { ...body, role: 'student' } })).toMatchObject({
    role: 'student',
    name: 'Asha',
    phone: '9876543210',
  });
});

test('a parent’s pending link shows nothing of the child', async () => {
  const [child, parent] = [await institute.person('student'), await institute.person(null)];
  await becomeParent(parent, child.enrolmentCode.toLowerCase());
  expect(await itemsOf(parent, parents.myLinks)).toEqual([
    { id: expect.any(String), createdAt: expect.any(String), status: 'pending', child: null },
  ]);
});

test('after ten wrong codes even the right one must wait an hour', async () => {
  const [child, parent] = [await institute.person('student'), await institute.person(null)];
  for (let guess = 0; guess < 10; guess++)
    await expect(becomeParent(parent, 'AAAAAAAA')).toBeRefused('unknown_code');
  await expect(becomeParent(parent, child.enrolmentCode)).toBeRefused('too_many_guesses');
  expect((await parent.call(accounts.me)).role).toBeNull();

  institute.clock.advance(HOUR);
  expect((await becomeParent(parent, child.enrolmentCode)).role).toBe('parent');
});

test('a replaced code stops working', async () => {
  const [batch, student] = [await aBatch(institute), await institute.person('student')];
  const renewed = await student.call(accounts.replaceCode);
  await expect(enrol(institute, batch, student)).toBeRefused('unknown_code');
  expect(await enrol(institute, batch, renewed)).toMatchObject({ id: student.id });
});

test('a changed role bites at once, and old places do not come back with the old role', async () => {
  const batch = await aBatch(institute);
  for (const role of ['student', 'teacher']) {
    await institute.admin.call(accounts.setRole, { ...byId(batch.teacher), body: { role } });
    await expect(batch.teacher.call(batches.get, byId(batch))).toBeRefused('no_access');
  }
});

describe('the last admin', () => {
  const own = sharedInstitute();
  const demote = (by, person) => by.call(accounts.setRole, { ...byId(person), body: { role: 'teacher' } });

  test('cannot be demoted, even by two admins who demote each other at once', async () => {
    await expect(demote(own.admin, own.admin)).toBeRefused('last_admin');
    const second = await own.person('admin');
    const outcomes = await Promise.allSettled([demote(own.admin, second), demote(second, own.admin)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

test('a search takes any part of a name or address in any letter case, and knows no wildcard', async () => {
  const { email } = await institute.person('student', 'Zoya 100%_Khan\\');
  await institute.person('student', 'Zoya 100 Khan');
  await institute.person('student', 'ज़ोया ख़ान');
  const namesFor = async (search) =>
    (await institute.admin.call(accounts.list, { query: { search } })).items.map(({ name }) => name);

  expect(await namesFor('OYA 10')).toHaveLength(2);
  expect(await namesFor('ख़ान')).toEqual(['ज़ोया ख़ान']);
  for (const search of ['0%_k', '_', '\\', email])
    expect(await namesFor(search)).toEqual(['Zoya 100%_Khan\\']);
});

test.each([
  ['Ojas Kumar Trivedi', 'trivedi   ojas'],
  ["Anne D'Souza", 'd’souza'],
  ['José Fernandes', 'jose fern'],
  ['Renee Pinto', 'RENÉE'],
  ['प्रिया \u0915\u093cुरैशी', '\u0958ुरैशी प्रिया'],
])('a search finds %s when it is typed as %s', async (name, search) => {
  await institute.person('student', name);

  expect((await institute.admin.call(accounts.list, { query: { search } })).items).toMatchObject([{ name }]);
});

test('a search within a batch overlooks accents, and not Hindi’s vowel signs', async () => {
  const batch = await aBatch(institute, { students: 0 });
  for (const name of ['Zoë Dias', 'मीरा', 'मोर'])
    await enrol(institute, batch, await institute.person('student', name));
  const found = (search) => itemsOf(batch.teacher, batches.students, { ...byId(batch), query: { search } });

  expect(await found('zoe')).toMatchObject([{ name: 'Zoë Dias' }]);
  expect(await found('मीर')).toMatchObject([{ name: 'मीरा' }]);
});
