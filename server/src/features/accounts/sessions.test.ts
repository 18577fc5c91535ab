import { accounts, audit, events, EVERYTHING, SOCKET_REFUSED, topicKey } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { byId } from '../../../test/factories/batches';
import { sharedInstitute } from '../../../test/harness';
import { clientOf, signIn } from '../../../test/people';
import { itemsOf, topicsFor } from '../../../test/reading';

const institute = sharedInstitute();

const setDisabled = (person, disabled) =>
  institute.admin.call(accounts.setDisabled, { ...byId(person), body: { disabled } });

test.each([
  ['okhttp/4.12.0', 'Android', null],
  ['OnlineClasses/1 CFNetwork/1494.0.7 Darwin/23.4.0', 'iOS', null],
  [
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
    'Android',
    'Chrome',
  ],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0', 'Windows', 'Firefox'],
  ['Mozilla/5.0 Homemade/1 browser', null, null],
])('a session of %s is listed as %s, %s', async (userAgent, system, browser) => {
  const { url } = institute;
  const person = await signIn(
    { url, call: clientOf(url, { 'user-agent': userAgent }) },
    `${crypto.randomUUID()}@gmail.com`,
  );
  expect(await itemsOf(person, accounts.sessions, byId(person))).toMatchObject([
    { system, browser, current: true },
  ]);
});

test('an admin corrects the name and phone number of someone who stays signed in, and the trail says so once', async () => {
  const student = await institute.person('student');
  const correct = (phone) =>
    institute.admin.call(accounts.correct, { ...byId(student), body: { name: 'Asha Verma', phone } });
  const published = await topicsFor(institute.admin);
  await correct('+91 91234 56780');
  expect(await published()).toEqual([topicKey(EVERYTHING)]);
  await correct('9123456780');
  expect(await student.call(accounts.me)).toMatchObject({ name: 'Asha Verma', phone: '9123456780' });
  expect(await itemsOf(institute.admin, audit.list, { query: { personId: student.id } })).toMatchObject([
    { facts: { type: 'account', event: 'corrected' }, actor: { id: institute.admin.id } },
  ]);
});

test('ending a session shuts that device out at once, its socket too, and no other', async () => {
  const phone = await institute.person('student');
  const [lost, library] = [await institute.signedIn(phone), await institute.signedIn(phone)];
  const socket = await lost.socket(events.socket, { query: { after: 0 } });
  await phone.call(
    accounts.endSession,
    byId((await itemsOf(lost, accounts.sessions, byId(lost))).find(({ current }) => current)),
  );
  expect(await socket.closed).toBe(SOCKET_REFUSED);
  await expect(lost.call(accounts.me)).toBeRefused('not_signed_in');

  await library.call(accounts.endSessions, byId(library));
  await expect(phone.call(accounts.me)).toBeRefused('not_signed_in');
  expect(await itemsOf(library, accounts.sessions, byId(library))).toHaveLength(1);

  await institute.admin.call(accounts.endSessions, byId(library));
  await expect(library.call(accounts.me)).toBeRefused('not_signed_in');
});

test('a disabled account is signed out, and neither Google nor a one-time code opens it until it is enabled', async () => {
  const teacher = await institute.person('teacher');
  const body = await institute.admin.call(accounts.issueClaimCode, byId(teacher));
  const socket = await teacher.socket(events.socket, { query: { after: 0 } });
  await setDisabled(teacher, true);
  expect(await socket.closed).toBe(SOCKET_REFUSED);
  await expect(signIn(institute, teacher.email)).toBeRefused('account_disabled');
  await expect((await institute.person(null)).call(accounts.claim, { body })).toBeRefused(
    'unknown_claim_code',
  );

  await setDisabled(teacher, false);
  await expect(teacher.call(accounts.me)).toBeRefused('not_signed_in');
  expect(await signIn(institute, teacher.email)).toMatchObject({ id: teacher.id, role: 'teacher' });
});

test('a disabled admin does not count as the one who remains', async () => {
  const { admin } = institute;
  await setDisabled(await institute.person('admin'), true);
  await expect(setDisabled(admin, true)).toBeRefused('last_admin');
  await expect(admin.call(accounts.setRole, { ...byId(admin), body: { role: 'teacher' } })).toBeRefused(
    'last_admin',
  );
});

test('someone who lost their Google account moves to a new one, and the old one gets nothing', async () => {
  const student = await institute.person('student');
  const body = await institute.admin.call(accounts.issueClaimCode, byId(student));
  await (await signIn(institute, 'fresh.start@gmail.com')).call(accounts.claim, { body });
  expect(await signIn(institute, 'fresh.start@gmail.com')).toMatchObject({ id: student.id });
  await expect(student.call(accounts.me)).toBeRefused('not_signed_in');
  expect((await signIn(institute, student.email)).role).toBeNull();
});
