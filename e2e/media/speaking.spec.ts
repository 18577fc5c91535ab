import { classes } from '@online-classes/contract';
import { byId, unenrol } from '../../server/test/factories/batches';
import { aRaisedHand } from '../../server/test/factories/classes';
import { expect } from '../support/fixtures';
import { expectMovingPicture } from '../support/media';
import { STUDENT_HZ, TEACHER_HZ, test } from './fixtures';
import { expectToHear, growthOver, packetsAt } from './instruments';

/** A changed app, which believes that it may speak and never hears that it must stop or go. */
const disobedient = (page) =>
  page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(WebSocket.prototype, 'onmessage');
    RTCPeerConnection.prototype.close = () => {};
    window.refusals = 0;
    Object.defineProperty(WebSocket.prototype, 'onmessage', {
      set(listener) {
        set.call(this, ({ data }) => {
          const event = JSON.parse(data);
          if (event.type === 'state') event.state.granted = ['microphone', 'camera'];
          if (event.payload?.kind === 'dropped') window.refusals += 1;
          if (event.type !== 'dismissed') listener({ data: JSON.stringify(event) });
        });
      },
    });
  });

test('acceptance 3: on Accept the whole class hears the student, and only the teacher sees them', async ({
  room,
}) => {
  const { name } = room.student;
  const [teacher, student, classmate] = await Promise.all(
    [room.teacher, room.students[0], room.students[1]].map((person) => room.enter(person)),
  );
  await student.sees('3 in class');
  await expectMovingPicture(classmate);
  await expectToHear(classmate, TEACHER_HZ);

  await student.press('Raise Hand');
  await teacher.sees(name);
  expect(await packetsAt(classmate, 'speakerMicrophone')()).toBe(0);
  await teacher.press(`Accept ${name}`);
  await student.sees('Your microphone is on');
  await expectToHear(classmate, STUDENT_HZ);
  await expectToHear(teacher, STUDENT_HZ);

  await student.press('Turn camera on');
  await expectMovingPicture(teacher, `Camera of ${name}`);
  expect(await packetsAt(classmate, 'speakerCamera')()).toBe(0);
  expect(await packetsAt(student, 'speakerMicrophone')()).toBe(0);

  await teacher.press(`Mute ${name}`);
  await student.seesNo('Your microphone is on');
  await teacher.press('Mute');
  await expect(classmate.page.locator('audio')).toHaveCount(0);
  await teacher.press('Unmute');
  await expectToHear(classmate, TEACHER_HZ);
});

test('a client that publishes without being accepted is not heard, nor one that goes on after being muted', async ({
  room,
}) => {
  const [, rogue, classmate] = await Promise.all([
    room.enter(room.teacher, { permissions: ['microphone'] }),
    room.enter(room.students[0], { before: disobedient }),
    room.enter(room.students[1]),
  ]);
  const heard = packetsAt(classmate, 'speakerMicrophone');
  const refusals = () => rogue.page.evaluate(() => window.refusals);
  await expect.poll(refusals).toBeGreaterThan(1);
  expect(await heard()).toBe(0);

  const hand = await aRaisedHand(room.student, room.liveClass);
  await room.teacher.call(classes.acceptHand, byId(hand));
  await expectToHear(classmate, STUDENT_HZ);

  await room.teacher.call(classes.lowerHand, byId(hand));
  await classmate.seesNo('is speaking');
  const before = await refusals();
  expect(await growthOver(5, classmate, heard)).toBe(0);
  await rogue.sees('Your microphone is on');
  expect(await refusals()).toBeGreaterThan(before);
});

test('a student who is taken out of the batch, or removed by the teacher, stops receiving', async ({
  room,
  institute,
}) => {
  const [teacher, classmate, ...unwanted] = await Promise.all([
    room.enter(room.teacher, { permissions: ['microphone'] }),
    room.enter(room.students[2]),
    room.enter(room.students[0], { before: disobedient }),
    room.enter(room.students[1], { before: disobedient }),
  ]);
  for (const student of unwanted) await expectToHear(student, TEACHER_HZ);

  await unenrol(institute, room.batch, room.students[0]);
  await teacher.press('3 in class');
  await teacher.press(`Remove ${room.students[1].name}`);
  await classmate.sees('2 in class');
  const growth = unwanted.map((student) => growthOver(2, classmate, packetsAt(student, 'microphone')));
  expect(await Promise.all(growth)).toEqual([0, 0]);
});
