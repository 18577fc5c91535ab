import { expect } from '../support/fixtures';
import { expectMovingPicture } from '../support/media';
import { shareSlides } from '../support/slides';
import { TEACHER_HZ, test } from './fixtures';
import { expectToHear, READABLE, sharpnessFor } from './instruments';
import { aLine } from './line';

test('a change of network and a restart of the backend each mend by themselves', async ({
  room,
  institute,
}) => {
  const line = aLine();
  const [teacher, student] = await Promise.all([
    room.enter(room.teacher),
    room.enter(room.student, { before: line.attach }),
  ]);
  await shareSlides(teacher.page);
  async function expectTheWholeClass() {
    await student.sees('2 in class');
    await expectToHear(student, TEACHER_HZ);
    await expectMovingPicture(student);
    await expect.poll(() => sharpnessFor(student, teacher)).toBeGreaterThan(READABLE);
  }
  await expectTheWholeClass();

  line.cut();
  await student.page.getByText('Class unavailable, retrying').waitFor();
  await expectTheWholeClass();

  // It stays down for longer than the three tries that a first join gets.
  await institute.restart(async () => {
    for (let tries = 0; tries < 3; tries++)
      await student.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/join'));
  });
  await expectTheWholeClass();
  line.cut();
});
