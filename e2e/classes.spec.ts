import { MINUTE } from '@online-classes/contract';
import { aBatch } from '../server/test/factories/batches';
import { aClass, aLiveClass, aRaisedHand } from '../server/test/factories/classes';
import { expect, test } from './support/fixtures';
import { expectMovingPicture, expectVoices } from './support/media';

async function aRoom(institute, students = 1) {
  const batch = await aBatch(institute, { students });
  const liveClass = await aLiveClass(institute, batch);
  return { ...batch, liveClass, path: `/classes/${liveClass.id}/live` };
}

test('acceptance 3: a raised hand shows in the teacher’s queue, and Accept unmutes the student', async ({
  open,
  institute,
}) => {
  const { path, ...batch } = await aRoom(institute, 2);
  const { name } = batch.student;
  const [teacher, student, classmate] = await Promise.all(
    [batch.teacher, ...batch.students].map((person) => open(person, { path })),
  );
  await student.sees('3 in class');
  await expectMovingPicture(student);
  await expectVoices(classmate, 1);

  await student.press('Raise Hand');
  await teacher.sees(name);
  await student.seesNo('Your microphone is on');
  await teacher.press(`Accept ${name}`);
  await student.sees('Your microphone is on');
  await expectVoices(teacher, 1);
  await expectVoices(classmate, 2);

  await teacher.press(`Mute ${name}`);
  await student.seesNo('Your microphone is on');
  await expectVoices(classmate, 1);
});

test('with permissions denied, a student watches and types the question', async ({ open, institute }) => {
  const { path, ...batch } = await aRoom(institute);
  const [teacher, student] = [
    await open(batch.teacher, { path }),
    await open(batch.student, { path, permissions: [] }),
  ];
  await student.sees('you can watch but not speak');
  await expectMovingPicture(student);
  await student.fill('Your question (optional)', 'Why is <b>g</b> negative?');
  await student.press('Raise Hand');
  await teacher.sees('Why is <b>g</b> negative?');
  await student.findsItAccessible();

  await teacher.page.reload();
  await expectMovingPicture(teacher);
  await expectMovingPicture(student);
});

test('a failed join shows "Class unavailable, retrying", and gets in once it can', async ({
  open,
  institute,
}) => {
  const { path, student: person } = await aRoom(institute);
  const student = await open(person, {
    path,
    before: (page) => page.route('**/join', (route) => route.abort()),
  });
  await student.sees('Class unavailable, retrying');
  await student.page.unroute('**/join');
  await student.sees('Waiting for the teacher');
});

test('with WebSockets blocked, polling brings the hand queue', async ({ open, institute }) => {
  const { path, liveClass, ...batch } = await aRoom(institute);
  const teacher = await open(batch.teacher, {
    path,
    before: (page) => page.routeWebSocket(/events/, (socket) => socket.close()),
  });
  await teacher.sees('No hand is raised.');
  await aRaisedHand(batch.student, liveClass);
  await teacher.sees(batch.student.name);
});

test('a teacher moves and cancels a class in India’s time, and the student hears of both', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute);
  const { id } = await aClass(institute, batch, { title: 'Friction' });
  const [teacher, student] = [
    await open(batch.teacher, { path: `/classes/${id}` }),
    await open(batch.student, { path: '/notifications' }),
  ];

  await teacher.press('Move or edit');
  await teacher.fill('Starts: date', '2099-03-04');
  await teacher.fill('Starts: time', '17:00');
  await teacher.press('Save');
  await student.sees('Friction has moved to 4 Mar 2099, 5:00 pm');
  expect(await institute.db.selectFrom('classes').select('startAt').execute()).toEqual([
    { startAt: '2099-03-04T11:30:00.000Z' },
  ]);

  await teacher.press('Cancel class');
  await teacher.press('Cancel class');
  await student.press(/is cancelled/);
  await student.sees(/^Cancelled$/);
});

test.describe('with no media server', () => {
  test.use({ setup: { media: null } });

  test('Start Live says so', async ({ open, institute }) => {
    const batch = await aBatch(institute);
    await aClass(institute, batch, { startAt: institute.clock.in(MINUTE) });
    const teacher = await open(batch.teacher);
    await teacher.press('Start Live');
    await teacher.sees('No media server is set up');
  });
});
