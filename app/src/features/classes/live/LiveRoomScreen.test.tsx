import { randomUUID } from 'node:crypto';
import { classes, MINUTE, SECOND, Source } from '@online-classes/contract';
import { act, screen } from '@testing-library/react-native';
import { pass, press, sees, tap } from '../../../../test/acting';
import { aClassClient } from '../../../../test/classClient';
import { aClass } from '../../../../test/classes';
import { aPhone, aUser } from '../../../../test/phone';
import { page } from '../../../../test/scriptedServer';

async function aLiveClass({ role = 'student', allowed = true, status = 'live', hasMediaServer = true } = {}) {
  const client = aClassClient();
  const request = jest.fn(async () => allowed);
  const { server, user, signIn } = aPhone(aUser(role), {
    createLiveClassClient: () => client,
    permissions: { request },
  });
  const liveClass = aClass(server, { status, hasMediaServer });
  const hands = [];
  server.on(classes.list, ({ query }) =>
    query.when === (status === 'live' ? 'live' : 'upcoming') ? page(liveClass) : page(),
  );
  server.on(classes.get, () => liveClass);
  server.on(classes.hands, () =>
    page(
      ...hands.map((hand) => ({
        studentName: 'Asha Rao',
        question: '',
        state: 'raised',
        raisedAt: server.in(0),
        ...hand,
      })),
    ),
  );
  server.on(classes.raiseHand, ({ body }) => void hands.push(body));
  const admit = () =>
    server.on(classes.join, () => ({ roomId: 'room', token: randomUUID(), isHost: role === 'teacher' }));
  admit();
  await signIn();
  await tap('tab', 'Classes');

  const tell = (event) => act(async () => server.socketTo('/room').push(event));
  function show(speaker = null) {
    const granted = role === 'teacher' ? Source.options : speaker ? ['microphone', 'camera'] : [];
    return tell({ type: 'state', state: { participants: 12, hostPresent: true, speaker, granted } });
  }
  return {
    server,
    user,
    liveClass,
    client,
    request,
    hands,
    admit,
    tell,
    show,
    enter: () => press(/Friction/),
  };
}

test('a student watches, raises a hand, and has the microphone on only while the server grants it', async () => {
  const { user, client, request, hands, enter, show } = await aLiveClass();
  await enter();
  await show();
  await sees('12 in class');
  expect(screen.getByLabelText('Teacher’s camera')).toBeOnTheScreen();
  expect(request.mock.calls).toEqual([['microphone'], ['camera']]);

  await press('Raise Hand');
  await sees(/Your hand is raised/);
  expect([hands.length, client.sendData.mock.calls, client.sending.microphone]).toEqual([
    1,
    [[{ type: 'hand', raised: true }]],
    false,
  ]);

  await show(user);
  await sees(/Your microphone is on/);
  expect(client.sending).toMatchObject({ microphone: true, camera: false });
  await show();
  expect(client.sending.microphone).toBe(false);

  await press('Leave');
  expect(client.leave).toHaveBeenCalledTimes(1);
});

test('a student who leaves while speaking gives up the turn', async () => {
  const { server, user, hands, enter, show } = await aLiveClass();
  const lowered = server.on(classes.lowerHand);
  hands.push({ id: randomUUID(), state: 'accepted' });
  await enter();
  await show(user);
  await press('Leave');
  expect(lowered.mock.calls).toMatchObject([[{ params: { id: hands[0].id } }]]);
});

test('with permissions denied, a student watches and is never unmuted', async () => {
  const { user, client, enter, show } = await aLiveClass({ allowed: false });
  await enter();
  await show(user);
  await sees(/you can watch but not speak/);
  expect(screen.getByLabelText('Teacher’s camera')).toBeOnTheScreen();
  expect(client.sending.microphone).toBe(false);
});

test('with no media server, a teacher is told before the camera is asked for', async () => {
  const { request, enter } = await aLiveClass({
    role: 'teacher',
    status: 'scheduled',
    hasMediaServer: false,
  });
  await enter();
  await press('Start Live');
  await sees(/^No media server is set up/);
  expect(request).not.toHaveBeenCalled();
});

test('a failed join is retried three times with backoff, and then offers Retry', async () => {
  const { server, admit, enter, show } = await aLiveClass();
  const joins = server.refuse(classes.join, 'media_unavailable');
  await enter();
  for (const [tries, seconds] of [
    [1, 1],
    [2, 2],
    [3, 4],
  ]) {
    await sees('Class unavailable, retrying');
    expect(joins).toHaveBeenCalledTimes(tries);
    await pass(seconds * SECOND);
  }
  await pass(MINUTE);
  expect(joins).toHaveBeenCalledTimes(4);

  admit();
  await press('Retry');
  await show();
  await sees('12 in class');
});

test('raising a hand offline is blocked with a message', async () => {
  const { server, enter } = await aLiveClass();
  await enter();
  server.online = false;
  await press('Raise Hand');
  await sees('You are offline. Connect, then try again.');
});

test('a teacher goes on air, accepts a hand, and stays muted through a lost connection', async () => {
  const { server, client, hands, enter, show, tell } = await aLiveClass({ role: 'teacher' });
  const accepts = server.on(classes.acceptHand);
  hands.push({ id: randomUUID() });
  await enter();
  await show();
  await press('Accept Asha Rao');
  expect(accepts.mock.calls).toMatchObject([[{ params: hands[0] }]]);
  expect(client.sending).toMatchObject({ microphone: true, camera: true });

  await press('Mute');
  await sees(/You are muted/);
  const lost = server.socketTo('/room');
  await act(async () => lost.onclose());
  await pass(SECOND);
  expect(server.socketTo('/room')).not.toBe(lost);
  expect(client.sending).toMatchObject({ microphone: false, camera: true });

  await tell({ type: 'dismissed', reason: 'ended' });
  await sees('The class has ended');
});

test('the host is asked before going back out of a class, and not again after ending it', async () => {
  const { server, enter, show } = await aLiveClass({ role: 'teacher' });
  server.on(classes.end);
  await enter();
  await show();
  for (const button of ['Back', 'Keep teaching']) await press(button);
  expect(await screen.findByLabelText('12 in class')).toBeOnTheScreen();
  for (const button of ['Back', 'Leave']) await press(button);
  expect(screen.queryByLabelText('12 in class')).toBeNull();

  await enter();
  await show();
  for (const button of ['End class', 'End class']) await press(button);
  expect(screen.queryByLabelText('12 in class')).toBeNull();
  expect(screen.queryByText(/Leave while/)).toBeNull();
});

test('a teacher checks camera and microphone before anything is joined, and then goes live', async () => {
  const { server, client, liveClass, enter, show } = await aLiveClass({
    role: 'teacher',
    status: 'scheduled',
  });
  server.on(classes.start, () => void (liveClass.status = 'live'));
  await enter();
  await press('Start Live');
  await sees(/Say something/);
  expect(screen.getByLabelText('Your camera')).toBeOnTheScreen();
  await act(async () => client.watchLevel.mock.lastCall[1](0.3));
  await sees('Your microphone works.');
  await press('Turn camera off');
  expect(client.join).not.toHaveBeenCalled();

  await press('Go live');
  await show();
  expect(await screen.findByLabelText('12 in class')).toBeOnTheScreen();
  expect(client.sending).toMatchObject({ microphone: true, camera: false });
});

test('someone who has been in keeps trying through a long outage, and gets back in unaided', async () => {
  const { server, enter, show } = await aLiveClass();
  await enter();
  await show();
  server.online = false;
  await act(async () => server.socketTo('/room').onclose());
  await pass(2 * MINUTE);
  await sees('Class unavailable, retrying');

  server.online = true;
  await pass(6 * SECOND);
  await sees('12 in class');
});

test('a student swaps the pictures, goes full screen, and has the choice to save data kept', async () => {
  const { client, enter, show } = await aLiveClass();
  await enter();
  await show();
  const largest = () =>
    screen.getAllByLabelText(/Teacher’s/).find(({ props }) => !props.onTop).props['aria-label'];
  expect(largest()).toBe('Teacher’s screen');
  await press('Swap screen and camera');
  await press('Full screen');
  expect(largest()).toBe('Teacher’s camera');
  await press('Leave full screen');

  await press('Save data');
  await press(/Slides and sound/);
  await press('Leave');
  client.limitQuality.mockClear();
  await enter();
  expect(client.limitQuality.mock.calls).toEqual([['slides']]);
});
