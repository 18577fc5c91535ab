import { randomUUID } from 'node:crypto';
import { DAY, files, MINUTE, study } from '@online-classes/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { pass, press, sees, tap } from '../../../test/acting';
import { aSignedFile } from '../../../test/files';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

async function inChapter(kind, type, role = 'student') {
  const phone = aPhone(aUser(role));
  const { server } = phone;
  const facts = { id: randomUUID(), kind, type };
  const course = { id: randomUUID(), title: 'JEE' };
  const chapter = {
    id: randomUUID(),
    title: 'Optics',
    courseId: course.id,
    courseTitle: 'JEE',
    materialCount: 1,
    newCount: 0,
  };
  const material = {
    id: randomUUID(),
    chapterId: chapter.id,
    chapterTitle: 'Optics',
    title: 'Lenses',
    url: null,
    isNew: false,
  };
  server.on(study.courses, () => page(course));
  server.on(study.chapters, () => page(chapter));
  server.on(study.chapter, () => chapter);
  server.on(study.materials, () =>
    page({ ...material, file: aSignedFile(server, facts), updatedAt: server.in(0) }),
  );
  server.on(files.get, () => aSignedFile(server, facts));
  await phone.signIn();
  if (role === 'teacher') await tap('tab', 'More');
  await tap(role === 'teacher' ? 'button' : 'tab', 'Study');
  await press(/^Optics/);
  return phone;
}

const view = () => screen.getByLabelText('Showing Lenses');

async function viewReports(event, ...details) {
  await fireEvent(view(), event, ...details);
  await pass();
}

test('check 12: a saved PDF opens under the Offline banner after a restart three days later, until sign-out', async () => {
  const phone = await inChapter('pdf', 'application/pdf');
  await press('Save Lenses for offline');
  await pass(MINUTE);
  await phone.kill();

  phone.server.online = false;
  jest.setSystemTime(Date.now() + 3 * DAY);
  await phone.launch();
  await tap('tab', 'Study');
  await sees('Offline');
  await sees('Optics');
  await press(/^Lenses/);
  expect(view().props.uri).toBe('file:///downloaded');

  for (const button of ['Back', 'Profile', 'Sign out']) await press(button);
  expect(await phone.capabilities.storage.files.keys()).toEqual([]);
});

test('a teacher’s row has one button, which unfolds its options in words', async () => {
  const { server } = await inChapter('pdf', 'application/pdf', 'teacher');
  const removed = server.on(study.removeMaterial, () => ({}));
  expect(screen.queryByText('Move up')).toBeNull();
  await press('Options for Lenses');
  for (const option of ['Move up', 'Move down', 'Edit', 'Replace file']) await sees(option);
  await press('Remove: Lenses');
  await press('Remove');
  expect(removed).toHaveBeenCalledTimes(1);
});

test('a video resumes from the server’s place, and carries on from a fresh URL when it fails or stalls', async () => {
  const { server } = await inChapter('video', 'video/mp4');
  server.on(files.position, () => ({ position: { seconds: 300, at: server.in(-DAY) } }));
  const saved = server.on(files.savePosition, () => ({}));
  await press(/^Lenses/);
  await tap('radio', '1.5x');
  expect(view().props).toMatchObject({ speed: 1.5, source: { startAt: 300 } });

  for (const [trouble, position] of [
    ['error', 900],
    ['stall', 1800],
  ]) {
    const { uri } = view().props.source;
    await viewReports('stall');
    expect(view().props.source.uri).toBe(uri);
    await viewReports('progress', position);
    await pass(15 * MINUTE);
    await viewReports(trouble);
    expect(view().props.source).toEqual({
      uri: expect.not.stringContaining(uri),
      startAt: position,
      playing: true,
    });
  }
  await press('Back');
  expect(saved.mock.lastCall[0].body.seconds).toBe(1800);
});
