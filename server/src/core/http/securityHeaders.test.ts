import { institute as settings } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { INSTITUTE } from '../../../test/factories/fees';
import { sharedInstitute } from '../../../test/harness';

const institute = sharedInstitute({ publicOrigin: 'https://classes.example.in' });

test('a page runs only our scripts and Google’s sign-in, with the headers that Google’s docs ask for', async () => {
  const headers = Object.fromEntries((await fetch(`${institute.url}/privacy`)).headers);
  expect(headers).toMatchObject({
    'strict-transport-security': 'max-age=31536000',
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'x-content-type-options': 'nosniff',
  });
  expect(headers['content-security-policy'].split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval' https://accounts.google.com/gsi/client",
      "style-src 'self' 'unsafe-inline' https://accounts.google.com/gsi/style",
      "connect-src 'self' blob: data: https://accounts.google.com/gsi/ wss://classes.example.in",
      'frame-src https://accounts.google.com/gsi/',
      "frame-ancestors 'none'",
    ]),
  );
});

test('no reply of the API can be taken for a page', async () => {
  const { headers } = await fetch(`${institute.url}/api/nothing`);
  expect([headers.get('content-security-policy'), headers.get('x-content-type-options')]).toEqual([
    "default-src 'none'",
    'nosniff',
  ]);
});

test('the privacy page opens with no session, and names the institute and only the services in use', async () => {
  await institute.admin.call(settings.save, { body: { ...INSTITUTE, name: '<b>Udaan</b>' } });
  const page = await (await fetch(`${institute.url}/privacy`)).text();
  expect(page).toMatch(/&lt;b&gt;Udaan[^]*Razorpay[^]*Request data deletion[^]*12 Station Road/);
  expect(page).not.toMatch(/<b>|<script|Sentry/);
  expect(await (await fetch(`${institute.url}/privacy?lang=hi`)).text()).toMatch(
    /<html lang="hi">[^]*आपकी निजता/,
  );
});
