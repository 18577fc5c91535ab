import { classes, files, MEGABYTE, MINUTE } from '@online-classes/contract';
import { act, screen } from '@testing-library/react-native';
import { pass, press, sees, tap } from '../../../test/acting';
import { aClass } from '../../../test/classes';
import { aLocalPhoto, aSignedFile } from '../../../test/files';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

async function onAClassPage(role, state) {
  const { server, capabilities, signIn } = aPhone(aUser(role));
  const held = aClass(server, { status: 'ended', ...state });
  const file = aSignedFile(server, { kind: 'video', type: 'video/mp4', size: 96 * MEGABYTE });
  server.on(classes.list, ({ query }) => (query.when === 'past' ? page(held) : page()));
  server.on(classes.get, () => held);
  server.on(classes.attendance, () => page());
  server.on(classes.recording, () => ({ file, seconds: 3600, watchedMinutes: 0 }));
  server.on(files.savePosition);
  await signIn();
  await tap('tab', 'Classes');
  await tap('radio', 'Recorded');
  await press(/Friction/);
  return { server, capabilities, held };
}

test('a student is told how a coming class is joined', async () => {
  await onAClassPage('student', { status: 'scheduled' });
  await sees(/^You can join from here or from Home/);
});

test('minutes that are watched offline are counted once the network is back, and skipped ones never', async () => {
  const { server } = await onAClassPage('student', { status: 'recorded' });
  const watched = server.on(classes.watched);
  await press('Save for offline (96 MB)');
  await sees('Saved offline');

  server.online = false;
  const { source, onProgress, onEnd } = (await screen.findByLabelText('Showing Recording of Friction')).props;
  expect(source.playing).toBe(false);
  await act(async () => {
    for (const [from, to] of [
      [0, 80],
      [600, 602],
      [1200, 1230],
    ])
      for (let at = from; at <= to; at++) onProgress(at);
    onEnd();
  });
  server.online = true;
  await pass(MINUTE);
  expect(watched.mock.calls.flatMap(([{ body }]) => body.minutes)).toEqual([0, 1, 20]);
});

test('a teacher takes a class that went live by mistake out of attendance, and can count it again', async () => {
  const { server, held } = await onAClassPage('teacher');
  server.on(classes.setNotHeld, ({ body }) => void Object.assign(held, body));
  await press('Mark as not held');
  await press('Mark as not held');
  await sees(/counts in nobody’s attendance/);
  expect(screen.queryByText('Attendance')).toBeNull();

  await press('Count it again');
  await sees('Attendance');
});

test('a substitute is offered only what they may do with a class that is yet to start', async () => {
  await onAClassPage('teacher', { status: 'scheduled', standsIn: true, repeats: true });
  await sees('Cancel class');
  expect(screen.queryByRole('button', { name: /Move or edit|and following/ })).toBeNull();
});

test('a student is told that a recording failed, and is offered nothing to do about it', async () => {
  await onAClassPage('student', { recording: 'failed' });
  await sees(/Your teacher has been told/);
  expect(screen.queryByRole('button', { name: /Prepare again|Upload/ })).toBeNull();
});

test('a teacher has a failed recording prepared again, or uploads one', async () => {
  const { server, capabilities, held } = await onAClassPage('teacher', { recording: 'failed' });
  const retries = server.on(classes.retryRecording);
  await press('Prepare again');
  expect(retries).toHaveBeenCalledTimes(1);

  server.on(classes.setRecording, () => void Object.assign(held, { status: 'recorded', recording: null }));
  capabilities.pickers.documents.mockResolvedValue([aLocalPhoto({ name: 'class.mp4', type: 'video/mp4' })]);
  await press('Upload a recording');
  expect(await screen.findByLabelText('Showing Recording of Friction')).toBeOnTheScreen();
});
