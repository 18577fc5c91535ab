import { randomUUID } from 'node:crypto';
import { exams, HOUR, MINUTE, SECOND } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, aSitting, RIGHT, WRONG } from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { holdingLock } from '../../../test/locks';
import { cursorOf } from '../../../test/reading';

const institute = sharedInstitute();

async function sitting(options) {
  const batch = await aBatch(institute, { students: 2 });
  const exam = await anExam(institute, batch, options);
  const open = (student = batch.student) => aSitting(institute, student, exam);
  return { ...batch, exam, open, clock: institute.clock };
}

test('two right at 4 marks and one wrong at −1 score 7', async () => {
  const { student, exam } = await sitting();
  const attempt = await aFinishedSitting(institute, student, exam, [RIGHT, RIGHT, WRONG]);
  expect(await attempt.figures()).toMatchObject({ score: 7, correct: 2, wrong: 1, unanswered: 1 });
});

test('Start brings the whole paper with no key, and starting again keeps the attempt, deadline and answers', async () => {
  const { open, clock } = await sitting();
  const [phone, twin] = await Promise.all([open(), open()]);
  expect(twin.attemptId).toBe(phone.attemptId);
  expect(phone.sections[0].questions).toHaveLength(4);
  expect(JSON.stringify(phone)).not.toMatch(/key|solution|Double/);

  const answer = phone.tap(0, WRONG);
  await phone.save(answer);
  clock.advance(4 * MINUTE);
  expect(await open()).toMatchObject({
    attemptId: phone.attemptId,
    deadlineAt: clock.in(6 * MINUTE),
    answers: [answer],
  });
});

test('the closing time is the last moment to start, and a late starter gets the full time', async () => {
  const { open, clock, students } = await sitting({ opensAt: institute.clock.in(MINUTE) });
  await expect(open()).toBeRefused('exam_not_open');
  clock.advance(HOUR);
  const { deadlineAt } = await open();
  expect(deadlineAt).toBe(clock.in(10 * MINUTE));
  clock.advance(1);
  await expect(open(students[1])).toBeRefused('exam_closed');
  expect(await open()).toMatchObject({ deadlineAt });
});

test('when everyone stops at the closing time, the deadline follows it', async () => {
  const { open, clock, exam } = await sitting({ stopsAtClose: true });
  clock.advance(57 * MINUTE);
  expect((await open()).deadlineAt).toBe(exam.details.closesAt);
  await exam.save({ closesAt: clock.in(HOUR) });
  expect((await open()).deadlineAt).toBe(clock.in(10 * MINUTE));
});

test('within a device the counter decides, whatever the order of arrival or the stamps', async () => {
  const { open, clock } = await sitting();
  const phone = await open();
  const [first, second] = [phone.tap(0, WRONG), phone.tap(0, RIGHT, clock.in(-MINUTE))];
  const [chosen, cleared] = [phone.tap(1, WRONG), phone.tap(1, null)];
  await phone.save(second, cleared, chosen);
  await phone.save(first);
  await phone.submit();
  expect(await phone.figures()).toMatchObject({ score: 4, wrong: 0 });
});

test('between devices the stamp decides, and a stamp from the future is capped at its arrival', async () => {
  const { open, clock } = await sitting();
  const [phone, tablet] = [await open(), await open()];
  const delayed = phone.tap(0, WRONG);
  await phone.save(phone.tap(1, WRONG, clock.in(5 * MINUTE)));
  clock.advance(SECOND);
  await tablet.save(tablet.tap(0, RIGHT), tablet.tap(1, RIGHT));
  await phone.submit(delayed);
  expect(await phone.figures()).toMatchObject({ score: 8 });
});

test('a phone submits, a tablet that is still open tries to save, and nothing changes', async () => {
  const { open, clock } = await sitting();
  const [phone, tablet] = [await open(), await open()];
  const answer = phone.tap(0, RIGHT);
  await phone.submit(answer);
  const result = await phone.result();

  const another = tablet.tap(1, RIGHT);
  await expect(tablet.save(another)).toBeRefused('attempt_closed');
  await expect(tablet.submit(another)).toBeRefused('attempt_submitted');
  await expect(open()).toBeRefused('attempt_closed');
  clock.advance(HOUR);
  await expect(tablet.submit(another)).toBeRefused('attempt_submitted');
  await phone.submit(answer);
  expect(await phone.result()).toEqual(result);
});

test('a save with a question from elsewhere, or from a device that never opened the attempt, stores nothing', async () => {
  const { open, student } = await sitting();
  const phone = await open();
  await expect(
    phone.save(phone.tap(0, RIGHT), { ...phone.tap(1, RIGHT), questionId: randomUUID() }),
  ).toBeRefused('invalid_input');
  const stranger = { params: phone.params, body: { deviceId: randomUUID(), answers: [phone.tap(0, RIGHT)] } };
  await expect(student.call(exams.submit, stranger)).toBeRefused('no_access');
  expect((await open()).answers).toEqual([]);
});

test('a save publishes nothing, and a submit makes no classmate refetch', async () => {
  const { open, students } = await sitting();
  const phone = await open();
  const cursors = () => Promise.all(students.map(cursorOf));
  const [own, classmates] = await cursors();
  await phone.save(phone.tap(0, RIGHT));
  expect(await cursors()).toEqual([own, classmates]);
  await phone.submit();
  expect(await cursors()).toEqual([own + 1, classmates]);
});

test('the sweep auto-submits at the deadline, and not before', async () => {
  const { open, clock } = await sitting();
  const phone = await open();
  await phone.save(phone.tap(0, RIGHT));
  async function storedAfter(ms) {
    clock.advance(ms);
    await institute.background.catchUp();
    return institute.db
      .selectFrom('attempts')
      .selectAll()
      .where('id', '=', phone.attemptId)
      .executeTakeFirst();
  }
  expect(await storedAfter(10 * MINUTE - 1)).toMatchObject({ state: 'in_progress' });
  expect(await storedAfter(1)).toMatchObject({
    state: 'auto_submitted',
    score: 4,
    submittedAt: phone.deadlineAt,
  });
});

test('the deadline holds with the sweep stopped', async () => {
  const { open, clock, student, exam } = await sitting();
  const phone = await open();
  await expect(phone.result()).toBeRefused('attempt_in_progress');
  clock.advance(10 * MINUTE);
  await expect(phone.save(phone.tap(0, RIGHT))).toBeRefused('attempt_closed');
  expect((await student.call(exams.get, byId(exam))).attempt).toMatchObject({
    state: 'auto_submitted',
    score: 0,
  });
});

test.each([
  ['save', 'success', 4],
  ['sweep', 'attempt_closed', 0],
])(
  'a save that races the auto-submit is never stored and left unscored: the %s goes first',
  async (first, outcome, score) => {
    const { open, clock } = await sitting();
    const phone = await open();
    const atDeadline = (offset) => clock.advance(Date.parse(phone.deadlineAt) + offset - clock.now());
    let saving;
    function save() {
      atDeadline(-1);
      saving = phone.save(phone.tap(0, RIGHT)).then(
        () => 'success',
        ({ code }) => code,
      );
      return saving;
    }
    function sweep() {
      atDeadline(0);
      return institute.background.catchUp();
    }

    await holdingLock(
      institute,
      'attempts',
      phone.attemptId,
      first === 'save' ? [save, sweep] : [sweep, save],
    );

    const stored = await institute.db
      .selectFrom('answers')
      .selectAll()
      .where('attemptId', '=', phone.attemptId)
      .execute();
    expect([await saving, (await phone.figures()).score, stored.length * 4]).toEqual([outcome, score, score]);
  },
);
