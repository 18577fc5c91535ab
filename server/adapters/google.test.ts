import { once } from 'node:events';
import { createServer } from 'node:http';
import { accounts, HOUR } from '@online-classes/contract';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { ownInstitute } from '../test/harness';
import { testClock } from '../test/institute';
import { googleIdentity } from './google';

async function aKey(kid) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' } };
}
const [current, next] = [await aKey('current'), await aKey('next')];

async function aGoogle() {
  const google = { published: [current], status: 200, clock: testClock() };
  const keyServer = createServer((_, response) =>
    response.writeHead(google.status).end(JSON.stringify({ keys: google.published.map(({ jwk }) => jwk) })),
  );
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void keyServer.close());

  google.identity = googleIdentity({
    keysUrl: `http://127.0.0.1:${keyServer.address().port}`,
    clock: google.clock,
    webClientId: 'web',
    iosClientId: 'ios',
    refetchAfterMs: 0,
  });
  google.claims = {
    iss: 'https://accounts.google.com',
    aud: 'web',
    sub: '1001',
    exp: (google.clock.now() + HOUR) / 1000,
    name: 'Asha Rao',
    email: 'Asha@gmail.com',
    email_verified: true,
  };
  google.sign = (claims, { kid, privateKey } = current) =>
    new SignJWT({ ...google.claims, ...claims }).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey);
  google.verify = async (claims, key) => google.identity.verify(await google.sign(claims, key));
  return google;
}

test.each([{}, { iss: 'accounts.google.com' }, { aud: 'ios' }, { azp: 'android' }])(
  'accepts a token with %j',
  async (claims) => {
    const google = await aGoogle();
    expect(await google.verify(claims)).toEqual({
      sub: '1001',
      name: 'Asha Rao',
      email: 'asha@gmail.com',
      emailVouched: true,
    });
  },
);

test.each([
  ['the wrong audience', { aud: 'another-app' }],
  ['no audience', { aud: undefined }],
  ['the wrong issuer', { iss: 'https://accounts.example.com' }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('rejects a token with %s', async (_, claims) => {
  await expect((await aGoogle()).verify(claims)).toBeRefused('sign_in_rejected');
});

test('rejects an expired token', async () => {
  const google = await aGoogle();
  google.clock.advance(2 * HOUR);
  await expect(google.verify()).toBeRefused('sign_in_rejected');
});

test('rejects a token that is forged, unsigned or no token at all', async () => {
  const google = await aGoogle();
  await expect(google.verify({}, { ...next, kid: 'current' })).toBeRefused('sign_in_rejected');
  await expect(google.identity.verify(new UnsecuredJWT(google.claims).encode())).toBeRefused(
    'sign_in_rejected',
  );
  await expect(google.identity.verify('stand-in:asha@gmail.com')).toBeRefused('sign_in_rejected');
});

test('follows a rotated key, and stops trusting the withdrawn one', async () => {
  const google = await aGoogle();
  await google.verify();
  google.published = [next];
  expect(await google.verify({}, next)).toMatchObject({ sub: '1001' });
  await expect(google.verify({}, current)).toBeRefused('sign_in_rejected');
});

test('does not blame the token when the keys cannot be fetched', async () => {
  const google = await aGoogle();
  google.status = 500;
  await expect(google.verify()).toBeRefused('sign_in_unavailable');
});

test.each([
  [{ email: 'asha@gmail.com', email_verified: false }, null],
  [{ email: 'asha@yahoo.com' }, null],
  [{ email: 'asha@school.in', hd: 'school.in' }, 'teacher'],
  [{ email: 'asha@gmail.com' }, 'teacher'],
])('signing in with %j takes up a waiting role: %s', async (claims, role) => {
  const google = await aGoogle();
  const institute = await ownInstitute({ identity: google.identity });
  await institute.admin.call(accounts.grantRole, { body: { email: claims.email, role: 'teacher' } });
  const { user } = await institute.call(accounts.signIn, {
    body: { idToken: await google.sign(claims), keepIn: 'token' },
  });
  expect(user.role).toBe(role);
});
