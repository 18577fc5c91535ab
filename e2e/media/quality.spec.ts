import { busyCameraIn } from '../support/camera';
import { expect } from '../support/fixtures';
import { expectMovingPicture } from '../support/media';
import { shareSlides } from '../support/slides';
import { TEACHER_HZ, test as onJanus } from './fixtures';
import { arrivedAt, expectToHear, growthOver, packetsAt, READABLE, sharpnessFor } from './instruments';
import { aLine } from './line';

const test = onJanus.extend({
  launchOptions: [
    async ({ launchOptions }, use) =>
      use({ ...launchOptions, args: [...launchOptions.args, await busyCameraIn(process.env.WEB_APPS)] }),
    { scope: 'worker' },
  ],
});

/** The share of the sound that the browser may have to make up. */
const UNBROKEN = 0.01;
/** What was already on its way when a line narrowed takes this long to clear. */
const SETTLING_SECONDS = 5;
/** Long enough to take in a try at the next quality up. */
const LISTENING_SECONDS = 16;

const cameraWidthAt = (user) => async () => (await arrivedAt(user, 'camera')).frameWidth;

async function soundMissedOver(seconds, user) {
  const madeUp = async () => (await arrivedAt(user, 'microphone')).concealedSamples / 48_000;
  return (await growthOver(seconds, user, madeUp)) / seconds;
}

test('quality follows a student’s line down to sound alone, and back up', async ({ institute, room }) => {
  // Without the server's heartbeat, the teacher takes a quiet socket for lost and rejoins, which breaks the sound.
  institute.background.start();
  const line = aLine();
  const teacher = await room.enter(room.teacher);
  const slides = await shareSlides(teacher.page);
  const student = await room.enter(room.student, { before: line.attach });
  await expect.poll(cameraWidthAt(student)).toBe(640);

  line.kbits = 400;
  await student.sees('Your connection is weak');
  await expect.poll(cameraWidthAt(student)).toBe(320);
  await soundMissedOver(SETTLING_SECONDS, student);
  const [missedAt400] = await Promise.all([soundMissedOver(LISTENING_SECONDS, student), slides.next()]);
  const sharpness = await sharpnessFor(student, teacher);

  line.kbits = 100;
  await student.sees('you get only the sound');
  await soundMissedOver(SETTLING_SECONDS, student);
  const missedAt100 = await soundMissedOver(LISTENING_SECONDS, student);

  console.log({ sharpness, missedAt400, missedAt100 });
  expect(sharpness).toBeGreaterThan(READABLE);
  expect(Math.max(missedAt400, missedAt100)).toBeLessThan(UNBROKEN);

  line.kbits = Infinity;
  await expect(student.text('Your connection is weak')).toHaveCount(0, { timeout: 90_000 });
  await expect.poll(cameraWidthAt(student)).toBe(640);
  await expect.poll(() => sharpnessFor(student, teacher)).toBeGreaterThan(READABLE);
  line.cut();
});

test('a student who saves data is sent no picture, in this class and after a reload', async ({ room }) => {
  const [, student] = await Promise.all([room.enter(room.teacher), room.enter(room.student)]);
  await expectMovingPicture(student);
  await student.press('Save data');
  await student.press(/Sound only/);
  await student.page.reload();
  await expectToHear(student, TEACHER_HZ);
  expect(await growthOver(2, student, packetsAt(student, 'camera'))).toBe(0);

  await student.press('Sound only');
  await student.press(/Smaller picture/);
  await expectMovingPicture(student);
  await expect.poll(cameraWidthAt(student)).toBe(320);
});
