import { accounts, DAY, system } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { standInIdentity } from '../../dev/standInIdentity';
import { aBatch, byId } from '../../test/factories/batches';
import { ownInstitute } from '../../test/harness';
import { clientOf, signIn } from '../../test/people';
import { createMetricsServer } from './http/metrics';

test('a stopping server says that it is not ready, goes on serving, and finishes what it has in hand', async () => {
  let letThrough, endNotice;
  const verify = (token) =>
    new Promise((resolve) => (letThrough = () => resolve(standInIdentity.verify(token))));
  const institute = await ownInstitute({ identity: { ...standInIdentity, verify } });
  const { url, drain, http } = await institute.addServer();
  const call = clientOf(url);
  expect(await call(system.ready)).toEqual({ status: 'ok' });
  const inHand = signIn({ url, call }, 'asha@gmail.com');
  await expect.poll(() => letThrough).toBeDefined();

  const drained = drain(new Promise((resolve) => (endNotice = resolve)));
  await Promise.all([expect(call(system.ready)).toBeRefused('not_ready'), call(system.health)]);
  endNotice();
  await expect.poll(() => http.server.listening).toBe(false);
  letThrough();
  expect(await inHand).toMatchObject({ email: 'asha@gmail.com' });
  await drained;
});

test('without its database a server is alive but not ready', async () => {
  const { call, db } = await ownInstitute();
  await db.destroy();
  await expect(call(system.ready)).toBeRefused('not_ready');
  expect(await call(system.health)).toEqual({ status: 'ok' });
});

test('metrics are on a server of their own, and name routes but no ids', async () => {
  let metrics;
  const { admin, url } = await ownInstitute({
    prepare: ({ http }, { database }) => void (metrics = createMetricsServer(http, database.db)),
  });
  await admin.call(accounts.get, byId(admin));
  for (const path of ['/metrics', '/api/metrics']) expect((await fetch(url + path)).status).toBe(404);

  const { body } = await metrics.inject('/metrics');
  expect(body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/api/users/:id",status="200"} 1',
  );
  expect(body).toMatch(/^open_sockets 0$[^]*^jobs\{state="failed"\} 0$/m);
  expect(body).not.toContain(admin.id);
});

test('lapsed sessions, the events that only they could read, and old notifications are pruned', async () => {
  const institute = await ownInstitute();
  const { db, clock, background } = institute;
  const { student } = await aBatch(institute);
  const peopleIn = async (table) =>
    (await db.selectFrom(table).select('userId').distinct().execute()).map(({ userId }) => userId);

  clock.advance(40 * DAY);
  await student.call(accounts.me);
  clock.advance(40 * DAY);
  await background.catchUp();
  expect(await peopleIn('sessions')).toEqual([student.id]);
  const withEvents = db.selectFrom('eventCounters').select('userId').where('topics', '<>', '{}');
  expect(await withEvents.execute()).toEqual([{ userId: student.id }]);
  expect(await peopleIn('notifications')).toContain(student.id);

  clock.advance(330 * DAY);
  await background.catchUp();
  expect(await peopleIn('notifications')).toEqual([]);
});
