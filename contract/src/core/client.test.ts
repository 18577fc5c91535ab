import { expect, test } from 'vitest';
import { system } from '../system';
import { createClient, SERVER_TIME_HEADER } from './client';
import { Unreachable } from './errors';

test.each([
  ['a failed connection', () => Promise.reject(new TypeError('fetch failed'))],
  ['a proxy’s error page', async () => new Response('Bad gateway', { status: 502 })],
  ['a Wi-Fi login page', async () => new Response('{}', { status: 200 })],
  ['a reply that was cut off', async () => new Response('{"sta', { headers: { [SERVER_TIME_HEADER]: '1' } })],
])('%s counts as no answer', async (_, send) => {
  await expect(createClient(send)(system.health)).rejects.toBeInstanceOf(Unreachable);
});
