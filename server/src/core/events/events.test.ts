import { accounts, classes, events, SOCKET_REFUSED } from '@online-classes/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aBatch } from '../../../test/factories/batches';
import { aClass } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { openSocket } from '../../../test/people';
import { publish, transact } from '../transaction';

const institute = sharedInstitute();

const poll = (person, after = 0) => person.call(events.poll, { query: { after } });
const topicsIn = (batches) => batches.flatMap((batch) => batch.events.map(({ topic }) => topic.join('/')));
const inTransaction = (work) =>
  transact({ db: institute.db, now: institute.clock.in(0) }, async (tx) => work(tx));

test('a socket on another server and polling hear the same change, at the same cursor', async () => {
  const batch = await aBatch(institute);
  const { cursor } = await poll(batch.student);
  const { url } = await institute.addServer();
  const socket = await openSocket(url, events.socket, { query: { after: cursor } }, batch.student.headers);

  await aClass(institute, batch);

  await expect
    .poll(() => topicsIn(socket.messages).sort())
    .toEqual(['classes', 'notifications', 'timetable']);
  expect(socket.messages).toContainEqual(await poll(batch.student, cursor));
});

test('a reader that polls during 100 overlapping transactions misses none', async () => {
  const people = [await institute.person('student'), await institute.person('student')];
  const ids = people.map(({ id }) => id);
  const topic = (index) => ({ feature: 'topic', name: String(index), path: '/' });
  let finished = false;
  const writes = Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      inTransaction((tx) => publish(tx, index % 2 ? ids : ids.toReversed(), topic(index))),
    ),
  ).finally(() => (finished = true));

  const batches = [{ cursor: 0, events: [] }];
  while (!finished) batches.push(await poll(people[0], batches.at(-1).cursor));
  await writes;
  batches.push(await poll(people[0], batches.at(-1).cursor));
  expect(topicsIn(batches)).toHaveLength(100);
});

test('a change that is rolled back publishes nothing', async () => {
  const student = await institute.person('student');
  const failing = inTransaction((tx) => {
    publish(tx, [student.id], classes);
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  expect((await poll(student)).events).toEqual([]);
});

test('an event for one person is not delayed, and one for many is spread out', async () => {
  const people = [await institute.person('student'), await institute.person('student')];
  await inTransaction((tx) => {
    publish(tx, [people[0].id], accounts);
    publish(
      tx,
      people.map(({ id }) => id),
      classes,
    );
  });
  const spreads = Object.fromEntries(
    (await poll(people[0])).events.map(({ topic, spreadMs }) => [topic, spreadMs]),
  );
  expect(spreads).toEqual({ accounts: 0, classes: 2 });
});

test('a cursor from before a restore hears everything again', async () => {
  const student = await institute.person('student');
  await inTransaction((tx) => publish(tx, [student.id], classes));
  expect(await poll(student, 999)).toMatchObject({ cursor: 1, events: [{ topic: ['classes'] }] });
});

test('signing out closes that session’s socket', async () => {
  const student = await institute.person('student');
  const socket = await student.socket(events.socket, { query: { after: 0 } });
  await student.call(accounts.signOut);
  expect(await socket.closed).toBe(SOCKET_REFUSED);
});

test('what is published while the server is not listening still arrives', async () => {
  const student = await institute.person('student');
  const socket = await student.socket(events.socket, { query: { after: 0 } });
  await expect.poll(() => socket.messages).not.toEqual([]);
  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and query like 'listen %'`.execute(
    institute.db,
  );
  await inTransaction((tx) => publish(tx, [student.id], classes));
  await expect.poll(() => topicsIn(socket.messages)).toEqual(['classes']);
});
