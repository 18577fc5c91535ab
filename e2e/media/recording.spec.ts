import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { classes } from '@online-classes/contract';
import { chunk } from 'es-toolkit';
import { execa } from 'execa';
import { byId } from '../../server/test/factories/batches';
import { expect } from '../support/fixtures';
import { expectMovingPicture } from '../support/media';
import { shareSlides } from '../support/slides';
import { STUDENT_HZ, TEACHER_HZ, test } from './fixtures';
import { expectToHear, listenFor } from './instruments';

async function ask(room, teacher, student) {
  await student.press('Raise Hand');
  await teacher.press(`Accept ${room.student.name}`);
  await expectToHear(teacher, STUDENT_HZ);
  await student.press('Turn camera on');
  await listenFor(3, student);
  await teacher.press(`Mute ${room.student.name}`);
}

/** The lengths, in seconds, of the stretches in which a video has that tone. */
async function stretchesOf(hertz, url) {
  const onlyTheTone = Array(3).fill(`bandpass=f=${hertz}:width_type=h:w=100`).join();
  const { stdout } = await execa('ffmpeg', ['-i', url, '-af', onlyTheTone, '-ar', '8000', '-f', 'u8', '-'], {
    encoding: 'buffer',
  });
  const tenths = Array.from({ length: stdout.length / 800 }, (_, at) =>
    Math.max(...stdout.subarray(at * 800, at * 800 + 800)) > 138 ? '#' : ' ',
  );
  return (tenths.join('').match(/#+/g) ?? []).map(({ length }) => length / 10);
}

/** What fills the frame, as it changes: the white slides, the green of Chromium's test camera, or black. */
async function scenesOf(url) {
  const { stdout } = await execa(
    'ffmpeg',
    ['-i', url, '-vf', 'fps=2,format=rgb24,crop=1:1:iw*0.9:ih*0.1', '-f', 'rawvideo', '-'],
    { encoding: 'buffer' },
  );
  const names = chunk([...stdout], 3).map(([red, green]) =>
    red > 200 ? 'screen' : green > 50 ? 'camera' : 'black',
  );
  return names.filter((name, at) => name !== names[at - 1]).join();
}

/** Ends the class, and has the student find its recording, seek in it and play it at 2x. Gives the recording's URL. */
async function endAndWatch({ room, institute, janus }, teacher, student) {
  const { id } = room.liveClass;
  expect((await readdir(join(janus.folder, id))).filter((name) => /^question.*video/.test(name))).toEqual([]);
  await teacher.press('End class');
  await teacher.press('End class');
  await teacher.sees('The recording is being prepared');
  await institute.background.catchUp();
  const { file, seconds } = await room.student.call(classes.recording, byId(room.liveClass));
  expect(await readdir(janus.folder)).toEqual([]);

  await student.page.goto('/notifications');
  await student.press(/The recording of Laws of motion is ready/);
  await student.sees(/Save for offline \(.+B\)/);
  await student.choose('2x');
  const played = await student.page
    .getByLabel('Recording of Laws of motion', { exact: true })
    .evaluate(async (video) => {
      const event = (name) => new Promise((resolve) => video.addEventListener(name, resolve, { once: true }));
      await video.play();
      const landings = [];
      for (const target of [Math.floor(video.duration) - 1, 0]) {
        video.pause();
        video.currentTime = target;
        await event('seeked');
        landings.push(Math.abs(video.currentTime - target));
      }
      await video.play();
      await event('ended');
      return { landings, rate: video.playbackRate, seconds: Math.ceil(video.duration) };
    });
  expect(played).toEqual({ landings: [0, 0], rate: 2, seconds });
  await student.sees('You have watched 1 min');
  return new URL(file.url, institute.url).href;
}

test('a class whose teacher drops and returns gives one recording, with the question in it', async ({
  room,
  institute,
  janus,
}) => {
  const [first, student] = await Promise.all([room.enter(room.teacher), room.enter(room.student)]);
  await expectToHear(student, TEACHER_HZ);
  await listenFor(2, student);

  const teacher = await first.reopen(() => student.sees('Waiting for the teacher'));
  await teacher.sees('2 in class');
  await expectToHear(student, TEACHER_HZ);
  await expectMovingPicture(student);
  await shareSlides(teacher.page);
  await ask(room, teacher, student);
  await teacher.press('Stop sharing');
  await listenFor(2, student);

  const url = await endAndWatch({ room, institute, janus }, teacher, student);
  expect(await scenesOf(url)).toContain('camera,black,camera,screen,camera');
  expect((await stretchesOf(TEACHER_HZ, url)).filter((length) => length > 1.5).length).toBeGreaterThanOrEqual(
    2,
  );
  expect(Math.max(...(await stretchesOf(STUDENT_HZ, url)))).toBeGreaterThan(2);
});

test('so does a class with no picture', async ({ room, institute, janus }) => {
  const [teacher, student] = await Promise.all([
    room.enter(room.teacher, { permissions: ['microphone'] }),
    room.enter(room.student),
  ]);
  await expectToHear(student, TEACHER_HZ);
  await ask(room, teacher, student);
  await listenFor(2, student);

  const url = await endAndWatch({ room, institute, janus }, teacher, student);
  expect(await scenesOf(url)).toBe('black');
  for (const hertz of [TEACHER_HZ, STUDENT_HZ])
    expect(Math.max(...(await stretchesOf(hertz, url)))).toBeGreaterThan(2);
});

test('so does a class whose Janus was killed, and the class itself goes on', async ({
  room,
  institute,
  janus,
}) => {
  const [teacher, student] = await Promise.all([room.enter(room.teacher), room.enter(room.student)]);
  await student.press('Raise Hand');
  await teacher.press(`Accept ${room.student.name}`);
  await expectToHear(teacher, STUDENT_HZ);
  await listenFor(5, student);

  await janus.crash();
  await student.sees('Class unavailable, retrying');
  await teacher.press(`Mute ${room.student.name}`);
  await janus.startAgain();
  await expectToHear(student, TEACHER_HZ);
  await listenFor(3, student);

  const url = await endAndWatch({ room, institute, janus }, teacher, student);
  expect(await scenesOf(url)).toContain('camera,black,camera');
  expect(Math.max(...(await stretchesOf(STUDENT_HZ, url)))).toBeGreaterThan(2);
});
