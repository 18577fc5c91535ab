import { createHash } from 'node:crypto';
import { hostname } from 'node:os';
import { accounts, system } from '@online-classes/contract';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { aBatch } from '../test/factories/batches';
import { anEndedClass } from '../test/factories/classes';
import { startInstitute } from '../test/institute';
import { startSentryReceiver } from '../test/sentryReceiver';
import { sentryMonitor } from './sentry';

let receiver, institute, log;
beforeEach(async () => {
  log = [];
  receiver = await startSentryReceiver();
  institute = await startInstitute({
    monitor: (database) => sentryMonitor(database, receiver.dsn),
    options: { logLevel: 'info', logStream: { write: (line) => log.push(line) } },
  });
  return () => institute.stop().then(receiver.stop);
});

test('a failed request is reported and logged with its place and code, and with nothing of the person', async () => {
  const student = await institute.person('student');
  // PostgreSQL describes this failure by quoting the whole row.
  await sql`alter table users add check (phone <> '9123498765')`.execute(institute.db);
  const body = { name: 'Asha Zubeida', phone: '9123498765' };
  await expect(student.call(accounts.saveProfile, { body })).toBeRefused('server_error');
  await institute.services.monitor.close();

  const { monitoring } = await student.call(system.monitoring);
  expect(receiver.events).toMatchObject([
    { user: { id: monitoring.pseudonym }, tags: { where: 'PUT /api/me failed', code: '23514' } },
  ]);
  expect(receiver.events[0].exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(JSON.parse(log.at(-1))).toMatchObject({
    msg: 'PUT /api/me failed',
    error: { code: '23514', table: 'users' },
  });
  for (const secret of [
    'Zubeida',
    body.phone,
    student.email,
    student.id,
    student.token,
    student.enrolmentCode,
  ])
    expect([...receiver.requests, ...log].join()).not.toContain(secret);
  expect(JSON.stringify(receiver.events)).not.toContain(`"${hostname()}"`);
});

test('what a library puts in an error reaches neither Sentry nor the log', async () => {
  const token = 'T'.repeat(43);
  const message = `"Asha Zubeida"\n    at Zubeida’s "home" asha@gmail.com 9123498765 /pay/${token} /transfer?grant=a&signature=sesame`;
  const failure = Object.assign(new TypeError(message, { cause: new Error(message) }), {
    headers: { cookie: token },
  });
  vi.spyOn(institute.services.media, 'closeRoom').mockRejectedValue(failure);
  await anEndedClass(institute, await aBatch(institute));
  await institute.background.catchUp();
  await fetch(`${institute.url}/transfer?grant=a&signature=sesame`, { method: 'DELETE' });
  await institute.services.monitor.close();

  expect(receiver.events).toMatchObject([
    { tags: { where: expect.stringMatching(/^classes\.\w+ failed$/) } },
  ]);
  expect(log.join()).toContain('TypeError');
  expect([...receiver.requests, ...log].join()).not.toMatch(/Zubeida|asha@|9123498765|TTTT|sesame/);
});

test('a pseudonym is the same on every server of an institute, and cannot be worked out from the id', async () => {
  const { admin, services } = institute;
  const elsewhere = await startInstitute();
  onTestFinished(elsewhere.stop);
  // Both are clones of one database, so this one draws a key as a new institute would.
  await sql`update installation set pseudonym_key = default`.execute(elsewhere.db);
  const pseudonymAt = async ({ database }) =>
    (await sentryMonitor(database, receiver.dsn)).pseudonymOf(admin.id);

  const pseudonym = services.monitor.pseudonymOf(admin.id);
  expect(await pseudonymAt(services)).toBe(pseudonym);
  expect(await pseudonymAt(elsewhere.services)).not.toBe(pseudonym);
  expect(createHash('sha256').update(admin.id).digest('hex')).not.toContain(pseudonym);
  expect(await elsewhere.admin.call(system.monitoring)).toEqual({ monitoring: null });
});

test('one fault that repeats is reported only a few times a minute', async () => {
  range(50).forEach(() => institute.http.log.error(new Error('down'), 'POST /api/answers failed'));
  await institute.services.monitor.close();
  expect(receiver.events).toHaveLength(5);
});
