import { randomUUID } from 'node:crypto';
import { accounts, DAY, exams, HOUR, MINUTE, SECOND } from '@online-classes/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { pass, press, sees, tap } from '../../../../test/acting';
import { aPhone, aUser } from '../../../../test/phone';
import { page } from '../../../../test/scriptedServer';

const options = ['w', 'x', 'y', 'z'].map((text) => ({ text }));
const questions = [1, 2, 3].map((number) => ({
  id: randomUUID(),
  kind: 'single',
  text: `Problem ${number}`,
  options,
  marks: 4,
}));
const marking = { negativeMarks: 1 };

async function openTest(button) {
  await tap('tab', 'Tests');
  await press(/Weekly test/);
  await press(button);
}

async function writingATest(sitting) {
  const phone = aPhone();
  const { server } = phone;
  const attempt = { id: randomUUID(), state: 'in_progress', score: null };
  const exam = {
    ...{
      id: randomUUID(),
      title: 'Weekly test',
      revision: 1,
      batchNames: ['Morning'],
      durationMin: 10,
      opensAt: server.in(0),
      closesAt: server.in(HOUR),
    },
    ...{
      stopsAtClose: false,
      holdsScores: true,
      published: true,
      released: false,
      questionCount: 3,
      maxScore: 12,
      markings: [marking],
      attempt: null,
    },
  };
  server.on(exams.list, () => page(exam));
  server.on(exams.get, () => exam);
  server.on(exams.start, () => {
    exam.attempt ??= Object.assign(attempt, { deadlineAt: server.in(10 * MINUTE) });
    return {
      ...exam,
      ...attempt,
      attemptId: attempt.id,
      sections: [{ id: randomUUID(), title: '', marking, questions }],
      answers: [],
      ...sitting,
    };
  });
  server.on(exams.result, () => ({
    state: attempt.state,
    submittedAt: server.in(0),
    figures: null,
    lateDeliveries: [],
  }));
  const saves = server.on(exams.saveAnswers);
  const submits = server.on(exams.submit, () => void (attempt.state = 'submitted'));

  await phone.signIn();
  await openTest('Start test');
  await sees('Problem 1');
  return { phone, server, saves, submits };
}

const sent = (handler) =>
  handler.mock.calls.map(([{ body }]) => body.answers.map(({ response }) => response?.options[0] ?? null));

test('shows one question at a time, saves each tap, and submits from the palette', async () => {
  const { saves, submits } = await writingATest();
  await tap('radio', 'B. x');
  await press('Next');
  expect(screen.queryByText('Problem 1')).toBeNull();
  await tap('radio', 'C. y');
  await press('Clear Response');
  expect(sent(saves)).toEqual([[1], [2], [null]]);

  await press('All questions');
  await press('Question 1, answered');
  expect(screen.getByRole('radio', { name: 'B. x' })).toBeChecked();

  await press('All questions');
  await press('Submit test');
  await sees(/answered 1 of 3 questions/);
  await press('Submit');
  await sees('Your test is submitted');
  expect(sent(submits)).toEqual([[]]);
});

test('an arrow key moves to the next option and changes no answer', async () => {
  const { saves } = await writingATest();
  await tap('radio', 'B. x');
  const focus = jest.spyOn(View.prototype, 'focus').mockClear();
  await fireEvent(screen.getByRole('radio', { name: 'B. x' }), 'keyDownCapture', {
    nativeEvent: { key: 'ArrowDown' },
    preventDefault() {},
  });
  await pass();
  expect(focus.mock.contexts.map(({ props }) => props.accessibilityLabel)).toEqual(['C. y']);
  expect(sent(saves)).toEqual([[1]]);
});

test('the palette has five states, and the time on each question goes with the next answer', async () => {
  const { saves } = await writingATest();
  await press('Mark for Review');
  await pass(20 * SECOND);
  await press('Next');
  await press('All questions');
  for (const name of ['1, marked for review', '2, not answered', '3, not visited'])
    expect(screen.getByRole('button', { name: `Question ${name}` })).toBeOnTheScreen();
  expect(saves).not.toHaveBeenCalled();

  await pass(9 * SECOND);
  await press('Question 1, marked for review');
  await tap('radio', 'A. w');
  expect(saves.mock.calls[0][0].body.times).toEqual([
    { questionId: questions[0].id, seconds: expect.closeTo(20, -1) },
    { questionId: questions[1].id, seconds: expect.closeTo(9, -1) },
  ]);
  await press('All questions');
  await press('Question 1, answered and marked for review');
});

test('formulas are drawn from the paper, and a number is saved only while it is one', async () => {
  const formulas = {
    outlines: [{ id: 'x', path: 'M0 0H9V9Z' }],
    drawings: [{ tex: 'x', pieces: [{ width: 500, ascent: 700, depth: 0, glyphs: 'x 0 0' }] }],
  };
  const numeric = { ...questions[1], kind: 'numeric', text: 'Find $x$.', options: [] };
  const { saves } = await writingATest({
    formulas,
    sections: [{ id: randomUUID(), title: '', marking, questions: [questions[0], numeric] }],
  });
  await press('Next');
  expect(screen.getByLabelText('x')).toBeOnTheScreen();

  const lastSaved = () => saves.mock.lastCall[0].body.answers.at(-1).response;
  await fireEvent.changeText(screen.getByLabelText('Your answer'), '2.50');
  await press('Change the sign');
  expect(lastSaved()).toEqual({ value: -2.5 });
  await fireEvent.changeText(screen.getByLabelText('Your answer'), '2,5');
  await pass(SECOND);
  await sees(/This is not saved/);
  expect(lastSaved()).toBeNull();
});

test('killed and reopened four minutes later with no network, it has the paper, the answers and six minutes', async () => {
  const { phone, server, saves } = await writingATest();
  await pass(2 * SECOND);
  server.online = false;
  await tap('radio', 'D. z');
  await phone.kill();
  await pass(4 * MINUTE);

  await phone.launch();
  await openTest('Continue test');
  await sees('1 answer not sent yet');
  expect(screen.getByRole('timer')).toHaveTextContent(/^05:5\d$/);
  expect(screen.getByRole('radio', { name: 'D. z' })).toBeChecked();

  server.online = true;
  await pass(6 * SECOND);
  await sees('All answers saved');
  expect(sent(saves)).toEqual([[3]]);
});

test('when time runs out offline, all unconfirmed answers go in one late delivery', async () => {
  const { server, submits } = await writingATest();
  server.online = false;
  await tap('radio', 'A. w');
  await press('Next');
  await tap('radio', 'B. x');
  await pass(10 * MINUTE);
  await sees('Time is up');

  server.refuse(exams.saveAnswers, 'attempt_closed');
  server.online = true;
  await pass(6 * SECOND);
  await sees('Your test is submitted');
  expect(sent(submits)).toEqual([[0, 1]]);
});

test('the cached list survives failed refetches and three days with no network', async () => {
  const { phone, server } = await writingATest();
  server.online = false;
  for (let restarts = 0; restarts < 2; restarts++) {
    await pass(2 * SECOND);
    await phone.kill();
    jest.setSystemTime(Date.now() + 3 * DAY);
    await phone.launch();
    await tap('tab', 'Tests');
    await sees('Weekly test');
    await sees('Offline');
  }
});

test('an expired session keeps unsent answers for the same person, and never sends them as another', async () => {
  const { phone, server } = await writingATest();
  const owner = phone.user;
  server.refuse(exams.saveAnswers, 'not_signed_in');
  await tap('radio', 'B. x');
  const saves = server.on(exams.saveAnswers);
  server.on(accounts.signOut);

  phone.user = aUser();
  await press('Sign in');
  await pass(MINUTE);
  await press('Profile');
  await press('Sign out');
  expect(saves).not.toHaveBeenCalled();

  phone.user = owner;
  await press('Sign in');
  expect(sent(saves)).toEqual([[1]]);
});

test('signing out warns of unsent work, removes the account’s data, and revokes the session on reconnect', async () => {
  const { phone, server, saves } = await writingATest();
  const { storage, secrets } = phone.capabilities;
  const signOuts = server.on(accounts.signOut);
  server.online = false;
  await tap('radio', 'B. x');
  for (const button of ['Back', 'Profile', 'Sign out']) await press(button);
  await sees(/1 item has not reached the server/);
  await press('Sign out anyway');
  await pass(5 * SECOND);
  expect(
    [...storage.values.keys(), ...(await storage.documents.keys())].filter((key) =>
      key.startsWith('account/'),
    ),
  ).toEqual([]);

  await phone.kill();
  server.online = true;
  await phone.launch();
  expect(signOuts.mock.calls).toMatchObject([
    [{ headers: { authorization: `Bearer token-of-${phone.user.id}` } }],
  ]);
  expect([await secrets.keys(), saves.mock.calls]).toEqual([[], []]);
});
