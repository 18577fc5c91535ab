import { accounts, classes, MINUTE, SECOND } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId, enrol, unenrol } from '../../../test/factories/batches';
import { aLiveClass, aRaisedHand } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { openSocket } from '../../../test/people';
import { itemsOf, topicsFor } from '../../../test/reading';

const institute = sharedInstitute();

async function knock(person, liveClass, token, url = institute.url) {
  const socket = await openSocket(url, classes.room, byId(liveClass), person.headers);
  socket.send({ type: 'hello', token });
  const last = (type) => socket.messages.findLast((message) => message.type === type);
  return {
    ...socket,
    state: () => last('state')?.state,
    data: () => last('data')?.message,
    /** The slots in which the stand-in has been told to send to this seat. */
    receives: () =>
      socket.messages.filter(({ payload }) => payload?.kind === 'receive').map(({ payload }) => payload.slot),
    sends: (...sources) =>
      sources.forEach((source) =>
        socket.send({ type: 'media', payload: { kind: 'sending', source, on: true } }),
      ),
    dismissal: () => socket.closed.then(() => last('dismissed')?.reason),
    async leave() {
      socket.close();
      await expect
        .poll(() => institute.db.selectFrom('classSeats').select('id').where('id', '=', token).execute())
        .toEqual([]);
    },
  };
}

async function enter(person, liveClass, url) {
  const { token } = await person.call(classes.join, byId(liveClass));
  const seat = await knock(person, liveClass, token, url);
  await expect.poll(seat.state).toBeDefined();
  return seat;
}

async function aRoom(students = 1) {
  const batch = await aBatch(institute, { students });
  const liveClass = await aLiveClass(institute, batch);
  const register = async () =>
    Object.fromEntries(
      (await itemsOf(batch.teacher, classes.attendance, byId(liveClass))).map(({ id, attendance }) => [
        id,
        attendance,
      ]),
    );
  return { ...batch, batch, liveClass, register, host: await enter(batch.teacher, liveClass) };
}

async function teachFor(minutes) {
  institute.clock.advance(minutes * MINUTE);
  await institute.background.catchUp();
}

test('a person on two devices is one participant, and joining makes nobody refetch', async () => {
  const {
    students: [asha, ravi],
    liveClass,
    host,
  } = await aRoom(2);
  const published = await topicsFor(ravi);
  await enter(asha, liveClass);
  const tablet = await enter(await institute.signedIn(asha), liveClass);

  expect(tablet.state()).toEqual({ participants: 2, hostPresent: true, speaker: null, granted: [] });
  await expect.poll(() => host.state().participants).toBe(2);
  expect(await published()).toEqual([]);
});

test('the queue is in order of raising, with one hand each, and a student sees only their own', async () => {
  const {
    students: [asha, ravi],
    teacher,
    liveClass,
  } = await aRoom(2);
  await aRaisedHand(ravi, liveClass, 'Why is it negative?');
  institute.clock.advance(SECOND);
  await aRaisedHand(asha, liveClass);
  await aRaisedHand(ravi, liveClass);

  expect(await itemsOf(teacher, classes.hands, byId(liveClass))).toMatchObject([
    { studentName: ravi.name, question: 'Why is it negative?' },
    { studentName: asha.name },
  ]);
  expect(await itemsOf(asha, classes.hands, byId(liveClass))).toMatchObject([{ studentName: asha.name }]);
});

test('accepting a hand lets that student alone speak, until the next is accepted', async () => {
  const {
    students: [asha, ravi],
    teacher,
    liveClass,
  } = await aRoom(2);
  const seat = await enter(asha, liveClass);
  const [first, second] = [await aRaisedHand(asha, liveClass), await aRaisedHand(ravi, liveClass)];

  await teacher.call(classes.acceptHand, byId(first));
  await expect.poll(() => seat.state().speaker?.id).toBe(asha.id);
  expect(seat.state().granted).toEqual(['microphone', 'camera']);

  await teacher.call(classes.acceptHand, byId(second));
  await expect.poll(() => seat.state().speaker?.id).toBe(ravi.id);
  expect(seat.state().granted).toEqual([]);
  await expect(teacher.call(classes.acceptHand, byId(first))).toBeRefused('hand_not_raised');
});

test('across servers, everyone gets the host’s feeds and the speaker’s voice, and only the host the speaker’s camera', async () => {
  const { students, teacher, liveClass, host } = await aRoom(2);
  const { url } = await institute.addServer();
  const [speaker, classmate] = [
    await enter(students[0], liveClass, url),
    await enter(students[1], liveClass, url),
  ];
  classmate.sends('microphone', 'screen');
  host.sends('screen');
  await teacher.call(classes.acceptHand, byId(await aRaisedHand(students[0], liveClass)));
  await expect.poll(() => speaker.state().granted).toContain('camera');
  speaker.sends('screen', 'camera', 'microphone');

  await expect.poll(() => classmate.receives().sort()).toEqual(['screen', 'speakerMicrophone']);
  await expect.poll(() => host.receives().sort()).toEqual(['speakerCamera', 'speakerMicrophone']);
  await expect.poll(speaker.receives).toEqual(['screen']);
});

test('of a student’s devices, the one that raised the hand speaks, and a fourth displaces the oldest', async () => {
  const { student, teacher, liveClass } = await aRoom();
  const elsewhere = await institute.signedIn(student);
  const [phone, tablet] = [await enter(student, liveClass), await enter(elsewhere, liveClass)];
  await teacher.call(classes.acceptHand, byId(await aRaisedHand(student, liveClass)));
  await expect
    .poll(() => [phone, tablet].map((device) => device.state().speaker && device.state().granted.length))
    .toEqual([2, 0]);

  await enter(elsewhere, liveClass);
  const newest = await enter(elsewhere, liveClass);
  expect([await phone.dismissal(), newest.state().granted.length]).toEqual(['replaced', 2]);
});

test('a raised hand reaches the host as a data message', async () => {
  const { student, liveClass, host } = await aRoom();
  (await enter(student, liveClass)).send({ type: 'data', message: { type: 'hand', raised: true } });
  await expect.poll(host.data).toEqual({ type: 'hand', raised: true });
});

test('lowering all hands leaves the speaker speaking', async () => {
  const { students, teacher, liveClass } = await aRoom(3);
  const hands = await Promise.all(students.map((student) => aRaisedHand(student, liveClass)));
  await teacher.call(classes.acceptHand, byId(hands[1]));
  await teacher.call(classes.lowerAllHands, byId(liveClass));
  expect(await itemsOf(teacher, classes.hands, byId(liveClass))).toMatchObject([hands[1]]);
});

test('a removed student loses seat and hand, and stays out until the teacher lets them back in', async () => {
  const { student, teacher, liveClass } = await aRoom(2);
  const seat = await enter(student, liveClass);
  const spare = await student.call(classes.join, byId(liveClass));
  await aRaisedHand(student, liveClass);
  const setRemoved = (removed, { id } = student) =>
    teacher.call(classes.setRemoved, { params: { id: liveClass.id, studentId: id }, body: { removed } });
  const listed = () => itemsOf(teacher, classes.participants, byId(liveClass));

  await setRemoved(true);
  expect(await seat.dismissal()).toBe('removed');
  expect(await (await knock(student, liveClass, spare.token)).dismissal()).toBe('removed');
  await expect(student.call(classes.join, byId(liveClass))).toBeRefused('removed_from_class');
  await expect(aRaisedHand(student, liveClass)).toBeRefused('removed_from_class');
  expect(await itemsOf(teacher, classes.hands, byId(liveClass))).toEqual([]);
  expect(await listed()).toMatchObject([{ id: student.id, removed: true }]);
  await expect(setRemoved(true, institute.admin)).toBeRefused('no_access');

  await setRemoved(false);
  await enter(student, liveClass);
  expect(await listed()).toMatchObject([{ id: student.id, removed: false }]);
});

test('a join token works once, and only for its own session', async () => {
  const {
    students: [asha, ravi],
    teacher,
    liveClass,
  } = await aRoom(2);
  const hostTicket = await teacher.call(classes.join, byId(liveClass));
  expect(await (await knock(ravi, liveClass, hostTicket.token)).dismissal()).toBe('no_access');

  const { token } = await asha.call(classes.join, byId(liveClass));
  await expect.poll((await knock(asha, liveClass, token)).state).toBeDefined();
  expect(await (await knock(asha, liveClass, token)).dismissal()).toBe('no_access');
});

test('leaving the batch, signing out, a second host device and the end of class each close an open room at once', async () => {
  const { batch, students, teacher, liveClass, host } = await aRoom(3);
  const [removed, signedOut, stayed] = await Promise.all(
    students.map((student) => enter(student, liveClass)),
  );

  await unenrol(institute, batch, students[0]);
  expect(await removed.dismissal()).toBe('no_access');
  await students[1].call(accounts.signOut);
  expect(await signedOut.dismissal()).toBe('no_access');
  await enter(teacher, liveClass);
  expect(await host.dismissal()).toBe('replaced');
  await teacher.call(classes.end, byId(liveClass));
  expect(await stayed.dismissal()).toBe('ended');
});

test('an oversized message closes the socket', async () => {
  const { host } = await aRoom();
  host.send({ type: 'media', payload: 'x'.repeat(70_000) });
  expect(await host.closed).toBeOneOf([1006, 1009]);
});

test('attendance merges devices and rejoins, and half the class makes a student present', async () => {
  const {
    students: [asha, ravi, absent],
    batch,
    teacher,
    liveClass,
    register,
  } = await aRoom(3);
  const [phone, brief] = [await enter(asha, liveClass), await enter(ravi, liveClass)];
  await teachFor(4);
  const tablet = await enter(asha, liveClass);
  await teachFor(5);
  await Promise.all([phone.leave(), tablet.leave(), brief.leave()]);
  await teachFor(10);
  await enter(asha, liveClass);
  await teachFor(1);
  await teacher.call(classes.end, byId(liveClass));
  await teachFor(10);
  const latecomer = await institute.person('student');
  await enrol(institute, batch, latecomer);

  expect(await register()).toEqual({
    [asha.id]: { minutes: 10, present: true },
    [ravi.id]: { minutes: 9, present: false },
    [absent.id]: { minutes: 0, present: false },
  });
  expect((await asha.call(classes.get, byId(liveClass))).attendance).toEqual({ minutes: 10, present: true });
  expect((await latecomer.call(classes.get, byId(liveClass))).attendance).toBeNull();
});

test('a seat on a server that stops reporting keeps its minutes so far, and earns no more', async () => {
  const { student, teacher, liveClass, host, register } = await aRoom();
  const other = await institute.addServer();
  await enter(student, liveClass, other.url);
  await teachFor(3);
  await other.background.catchUp();
  await teachFor(7);

  await expect.poll(() => host.state().participants).toBe(1);
  await teacher.call(classes.end, byId(liveClass));
  expect(await register()).toEqual({ [student.id]: { minutes: 3, present: false } });
});

test('a class survives the teacher’s reconnect, and ends itself after 15 minutes without one', async () => {
  const { student, teacher, liveClass, host, register } = await aRoom();
  const seat = await enter(student, liveClass);
  await host.leave();
  await teachFor(14);
  await expect.poll(() => seat.state().hostPresent).toBe(false);
  await (await enter(teacher, liveClass)).leave();

  institute.clock.advance(15 * MINUTE);
  expect((await student.call(classes.get, byId(liveClass))).status).toBe('ended');
  await expect(student.call(classes.join, byId(liveClass))).toBeRefused('class_not_live');

  await institute.background.catchUp();
  expect(await seat.dismissal()).toBe('ended');
  expect(await register()).toEqual({ [student.id]: { minutes: 14, present: true } });
});
