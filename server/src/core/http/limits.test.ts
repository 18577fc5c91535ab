import { accounts, enrolment, events, MINUTE, SOCKET_MESSAGE_LIMIT_BYTES } from '@online-classes/contract';
import { range } from 'es-toolkit';
import pMap from 'p-map';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, RIGHT } from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { clientOf, signIn } from '../../../test/people';
import { DEFAULT_LIMITS } from './limits';

const FROM_START = { query: { after: 0 } };

describe('under tight limits', () => {
  const limits = {
    ...DEFAULT_LIMITS,
    requestsPerSession: 5,
    publicRequestsPerAddress: 3,
    socketsPerSession: 2,
    messagesPerSocket: 3,
  };
  const institute = sharedInstitute({ options: { limits } });

  test('a session that floods is refused for the minute, and nobody else is', async () => {
    const [flooder, neighbour] = [await institute.person('student'), await institute.person('student')];
    await Promise.all(range(5).map(() => flooder.call(accounts.me)));
    const refusal = await fetch(`${institute.url}/api/me`, flooder);
    expect([refusal.status, refusal.headers.get('retry-after'), await refusal.json()]).toEqual([
      429,
      '60',
      { code: 'too_many_requests' },
    ]);
    expect(await neighbour.call(accounts.me)).toMatchObject({ id: neighbour.id });

    const later = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + MINUTE);
    onTestFinished(() => later.mockRestore());
    expect(await flooder.call(accounts.me)).toMatchObject({ id: flooder.id });
  });

  test('a visitor who floods shuts out neither another address nor those signed in at their own', async () => {
    const from = (address, headers) => clientOf(institute.url, { 'x-forwarded-for': address, ...headers });
    await Promise.all(range(3).map(() => from('203.0.113.1')(accounts.signInOptions)));
    // The proxy adds the true address last, so what comes before it changes nothing.
    await expect(from('198.51.100.9, 203.0.113.1')(accounts.signInOptions)).toBeRefused('too_many_requests');
    expect(
      (await fetch(`${institute.url}/pay/guess`, { headers: { 'x-forwarded-for': '203.0.113.1' } })).status,
    ).toBe(429);

    await from('203.0.113.2')(accounts.signInOptions);
    await from('203.0.113.1', (await institute.person('student')).headers)(accounts.me);
  });

  test('a session may hold only so many sockets, and a socket that floods is closed and frees its place', async () => {
    const student = await institute.person('student');
    const open = () => student.socket(events.socket, FROM_START);
    const [chatty] = [await open(), await open()];
    await expect(open()).rejects.toThrow('429');
    range(4).forEach(chatty.send);
    expect(await chatty.closed).toBe(1008);
    await expect.poll(() => institute.http.websocketServer.clients.size).toBe(1);

    const next = await open();
    next.send('x'.repeat(SOCKET_MESSAGE_LIMIT_BYTES));
    expect(await next.closed).toBe(1009);
  });
});

describe('under the default limits', () => {
  const institute = sharedInstitute();

  test('a visitor cannot send a large body', async () => {
    const body = { idToken: 'x'.repeat(DEFAULT_LIMITS.publicBodyBytes), keepIn: 'token' };
    await expect(institute.call(accounts.signIn, { body })).toBeRefused('too_large');
  });

  test('a classroom of 150 behind one address signs in and sits a test together', async () => {
    const batch = await aBatch(institute, { students: 0 });
    const students = await Promise.all(range(150).map(() => institute.person('student')));
    await institute.admin.call(enrolment.enrolMany, {
      ...byId(batch),
      body: { studentIds: students.map(({ id }) => id) },
    });
    const exam = await anExam(institute, batch);
    const scores = await pMap(students, async ({ email }) => {
      await institute.call(accounts.signInOptions);
      const sitting = await aFinishedSitting(institute, await signIn(institute, email), exam, [RIGHT]);
      return (await sitting.figures()).score;
    });
    expect(scores).toEqual(students.map(() => 4));
  });
});
