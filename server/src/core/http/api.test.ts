import { accounts, DAY, events } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { standInToken } from '../../../dev/standInIdentity';
import { sharedInstitute } from '../../../test/harness';
import { clientOf, openSocket } from '../../../test/people';

const origin = 'https://classes.example.in';
const institute = sharedInstitute({ publicOrigin: origin });

const send = (method, path, headers, body) =>
  fetch(institute.url + path, { method, body, headers: { 'content-type': 'application/json', ...headers } });

async function browserSignIn(email, headers) {
  const response = await send(
    'POST',
    '/api/sign-in',
    { origin, ...headers },
    JSON.stringify({ idToken: standInToken(email), keepIn: 'cookie' }),
  );
  const setCookie = response.headers.get('set-cookie');
  return { ...(await response.json()), setCookie, cookie: setCookie?.split(';')[0] };
}

test('a browser’s session is kept where no script can read it', async () => {
  const { token, setCookie } = await browserSignIn('asha@gmail.com');
  expect(token).toBeNull();
  expect(setCookie).toMatch(/HttpOnly; Secure; SameSite=Strict/);
});

test('another site cannot sign in, write or open a socket with the cookie', async () => {
  const { cookie } = await browserSignIn('asha@gmail.com');
  const foreign = { cookie, origin: 'https://elsewhere.example' };
  expect(await browserSignIn('asha@gmail.com', foreign)).toMatchObject({
    code: 'wrong_origin',
    setCookie: null,
  });
  await expect(clientOf(institute.url, foreign)(accounts.signOut)).toBeRefused('wrong_origin');
  await expect(openSocket(institute.url, events.socket, { query: { after: 0 } }, foreign)).rejects.toThrow(
    '403',
  );
  expect(await clientOf(institute.url, { cookie, origin })(accounts.signOut)).toEqual({});
});

test('the next sign-in in a browser revokes the session before it, and an old tab cannot act as the new person', async () => {
  const first = await browserSignIn('asha@gmail.com');
  const second = await browserSignIn('ravi@gmail.com', { cookie: first.cookie });
  await expect(clientOf(institute.url, { cookie: first.cookie })(accounts.me)).toBeRefused('not_signed_in');
  await expect(
    clientOf(institute.url, { cookie: second.cookie, 'x-account': first.user.id })(accounts.me),
  ).toBeRefused('not_signed_in');
});

test('without a session, 401 comes before any complaint about the input', async () => {
  expect((await send('PUT', '/api/classes/not-an-id', {}, '{broken')).status).toBe(401);
});

test.each([
  ['broken JSON', '{broken', 400],
  ['a NUL', JSON.stringify({ name: 'a\0b', phone: '9876543210' }), 400],
  ['the wrong shape', '[]', 400],
])('%s is refused as bad input', async (_, body, status) => {
  expect((await send('PUT', '/api/me', institute.admin.headers, body)).status).toBe(status);
});

test('a list pages without a repeat or a gap, and refuses a made-up cursor', async () => {
  const names = ['Pager a', 'Pager B', 'Pager c', 'Pager c', 'Pager D'];
  for (const name of names.toReversed()) await institute.person('student', name);
  const seen = [];
  let cursor;
  do {
    const page = await institute.admin.call(accounts.list, { query: { search: 'pager', limit: 2, cursor } });
    seen.push(...page.items.map(({ name }) => name));
    cursor = page.next;
  } while (cursor);
  expect(seen).toEqual(names);
  await expect(institute.admin.call(accounts.list, { query: { cursor: btoa('["a","b"]') } })).toBeRefused(
    'invalid_input',
  );
});

test('a session lasts while it is used, and ends after 60 idle days', async () => {
  const student = await institute.person('student');
  for (const days of [50, 50]) {
    institute.clock.advance(days * DAY);
    expect(await student.call(accounts.me)).toMatchObject({ id: student.id });
  }
  institute.clock.advance(61 * DAY);
  await expect(student.call(accounts.me)).toBeRefused('not_signed_in');
});
