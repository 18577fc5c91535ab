import { createHash } from 'node:crypto';
import { hostname } from 'node:os';
import { gzipSync } from 'node:zlib';
import { accounts, FAULT_REPORT_PATH, system } from '@online-classes/contract';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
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
  expect(createHash('sha256').update(admin.id).digest('hex')).not.toContain(pseudonym.slice(-32));
  expect(await elsewhere.admin.call(system.monitoring)).toEqual({ monitoring: null });
  expect((await fetch(elsewhere.url + FAULT_REPORT_PATH, { method: 'POST' })).status).toBe(404);
});

test('one fault that repeats is reported only a few times a minute', async () => {
  range(50).forEach(() => institute.http.log.error(new Error('down'), 'POST /api/answers failed'));
  await institute.services.monitor.close();
  expect(receiver.events).toHaveLength(5);
});

test('a browser’s report loses the id in the address of its page', async () => {
  const thrownAt = (filename) => ({
    values: [{ type: 'Error', stacktrace: { frames: [{ filename, lineno: 1 }] } }],
  });
  const exception = thrownAt(`https://classes.example/people/${institute.admin.id}/audit-trail?by=Zubeida`);
  const body = `{}\n{"type":"event"}\n${JSON.stringify({ exception })}`;
  await fetch(institute.url + FAULT_REPORT_PATH, { method: 'POST', body });
  await institute.services.monitor.close();
  expect(receiver.events[0].exception).toEqual(thrownAt('https://classes.example/people/:id/audit-trail'));
});

describe('a report from a phone’s native code', () => {
  const item = (type, payload) =>
    `${JSON.stringify({ type, length: Buffer.byteLength(payload) })}\n${payload}\n`;
  const envelopeOf = (event) =>
    `{"trace":{"user_id":"install-id"}}\n${item('attachment', 'Zubeida’s\nscreen')}${item('event', JSON.stringify(event))}`;
  async function send(envelope) {
    const headers = { 'content-type': 'application/x-sentry-envelope', 'content-encoding': 'gzip' };
    return (
      await fetch(institute.url + FAULT_REPORT_PATH, { method: 'POST', headers, body: gzipSync(envelope) })
    ).status;
  }

  const library = '/data/app/~~install-id==/com.onlineclasses/lib/arm64/libpdfium.so';
  const crash = {
    timestamp: '2027-01-09T10:00:00.123456Z',
    platform: 'native',
    level: 'fatal',
    dist: null,
    user: { id: 'install-id', ip_address: '{{auto}}' },
    contexts: {
      device: { name: 'Zubeida’s phone', id: 'install-id', model: 'Redmi 9A' },
      os: { name: 'Android', version: '10' },
      app: { device_app_hash: 'install-id' },
    },
    breadcrumbs: [{ data: { url: '/transfer?signature=sesame' } }],
    threads: { values: [{ name: 'OkHttp /transfer?signature=sesame' }] },
    debug_meta: { images: [{ type: 'elf', debug_id: 'ab12', image_addr: '0x7000', code_file: library }] },
    exception: {
      values: [
        {
          type: 'SIGSEGV',
          value: 'Could not read Zubeida.pdf',
          stacktrace: {
            frames: [
              { module: 'android.os.Looper', function: 'loop', lineno: 214 },
              { instruction_addr: '0x7a10', package: library, vars: { name: 'Zubeida' } },
            ],
            registers: { x0: 'sesame' },
          },
        },
      ],
    },
  };

  test('is passed on with its stack and the kind of phone, and with nothing of the person or the installation', async () => {
    const user = { id: institute.services.monitor.pseudonymOf(institute.admin.id) };
    expect(await send(envelopeOf(crash))).toBe(200);
    expect(await send(envelopeOf({ ...crash, user: { ...user, username: 'Zubeida' } }))).toBe(200);
    await institute.services.monitor.close();

    expect(receiver.events.map((event) => event.user)).toEqual(expect.arrayContaining([undefined, user]));
    expect(receiver.events[0]).toMatchObject({
      timestamp: crash.timestamp,
      platform: 'native',
      contexts: { device: { model: 'Redmi 9A' }, os: crash.contexts.os },
      debug_meta: { images: [{ debug_id: 'ab12', image_addr: '0x7000', code_file: 'libpdfium.so' }] },
    });
    expect(receiver.events[0].exception.values).toEqual([
      {
        type: 'SIGSEGV',
        stacktrace: {
          frames: [
            { module: 'android.os.Looper', function: 'loop', lineno: 214 },
            { instruction_addr: '0x7a10', package: 'libpdfium.so' },
          ],
        },
      },
    ]);
    expect([...receiver.requests, ...log].join()).not.toMatch(/Zubeida|sesame|install-id|auto}/);
  });

  test('keeps the stack that lies with the crashed thread, and loses the message that is in its kind', async () => {
    const stacktrace = { frames: [{ instruction_addr: '0x7a10', platform: 'cocoa' }] };
    const crashed = { id: 3, crashed: true, stacktrace };
    const thrown = [{ type: 'std::bad_alloc' }, { type: 'RCTFatalException: No Zubeida.pdf', thread_id: 3 }];
    const threads = [
      { id: 0, stacktrace },
      { ...crashed, name: 'OkHttp /transfer?signature=sesame' },
    ];
    await send(envelopeOf({ ...crash, exception: { values: thrown }, threads: { values: threads } }));
    await institute.services.monitor.close();

    const [report] = receiver.events;
    expect(report.exception.values).toEqual([thrown[0], { type: 'RCTFatalException', thread_id: 3 }]);
    expect(report.threads.values).toEqual([crashed]);
  });

  test('is not passed on past 20 a minute, however the reports differ', async () => {
    await Promise.all(range(30).map((build) => send(envelopeOf({ ...crash, release: `app@${build}` }))));
    await institute.services.monitor.close();
    expect(receiver.events).toHaveLength(20);
  });

  test('is refused when it is unreadable, too large or one of a flood, and its repeats are not passed on', async () => {
    for (const unreadable of ['', 'Zubeida', envelopeOf('Zubeida')]) expect(await send(unreadable)).toBe(400);
    expect(await send(envelopeOf({ ...crash, padding: 'x'.repeat(2 ** 20) }))).toBe(413);
    const statuses = await Promise.all(range(60).map(() => send(envelopeOf(crash))));
    await institute.services.monitor.close();

    expect(statuses.filter((status) => status === 429)).toHaveLength(4);
    expect(receiver.events).toHaveLength(5);
    expect(log.join()).not.toContain('Zubeida');
  });
});
