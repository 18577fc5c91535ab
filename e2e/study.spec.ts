import { readFile } from 'node:fs/promises';
import { DAY, files, MINUTE } from '@online-classes/contract';
import { handout } from '../server/dev/demo/papers';
import { aBatch, byId, enrol } from '../server/test/factories/batches';
import { aMaterial } from '../server/test/factories/study';
import { aFileOf, INSTALLABLE, pickFiles, untilInstalled } from './support/files';
import { expect, test } from './support/fixtures';

const pdf = async (name, heading) => aFileOf(name, await handout({ [heading]: [] }), 'application/pdf');

test('acceptance 2: material reaches a new student; acceptance 12: a saved PDF opens offline, after a restart three days later too', async ({
  institute,
  open,
}) => {
  const [batch, newcomer] = [await aBatch(institute), await institute.person('student')];
  const [teacher, student] = await Promise.all([
    open(batch.teacher, { path: '/study' }),
    open(newcomer, INSTALLABLE),
  ]);
  await teacher.press('New chapter');
  await teacher.fill('Title', 'Motion');
  await teacher.press('Save');
  const empty = aFileOf('Blank.pdf', '', 'application/pdf');
  await pickFiles(
    teacher,
    'Upload Material',
    await pdf('गति के नियम.pdf', 'Three laws'),
    empty,
    await pdf('Sums.pdf', 'Sums'),
  );
  await teacher.sees('Blank.pdf: This file is empty');
  await teacher.press('Options for Sums');
  await teacher.press('Move up: Sums');

  await student.sees('You are not enrolled yet');
  await enrol(institute, batch, newcomer);
  await student.press('Save गति के नियम for offline');
  await expect(student.role('button', 'Remove गति के नियम from this device')).toBeVisible();
  await student.goTo('Study');
  await student.sees('2 new');
  await untilInstalled(student);
  await student.setOffline(true);

  async function readsOffline(user) {
    await user.sees('Showing what is saved on this device');
    await user.sees('Motion');
    await user.press(/^गति के नियम/);
    await user.sees('Three laws');
    await user.press('Back');
  }
  await readsOffline(student);
  await readsOffline(
    await student.reopen(() => student.page.context().clock.setSystemTime(Date.now() + 3 * DAY)),
  );
});

test('a video plays past its URL’s expiry, and resumes on another device', async ({ institute, open }) => {
  const batch = await aBatch(institute);
  const bytes = await readFile(new URL('../server/dev/demo/lecture.webm', import.meta.url));
  const { file } = await aMaterial(institute, batch, { bytes });
  const path = `/files/${file.id}`;
  const state = (user) =>
    user.page
      .locator('video')
      .evaluate(({ currentTime, playbackRate, paused }) => ({ currentTime, playbackRate, paused }));
  const reaches = (user, seconds) =>
    expect.poll(async () => (await state(user)).currentTime, { intervals: [100] }).toBeGreaterThan(seconds);

  // A slow line: the first URL delivers only the first half before it expires.
  let firstUrl, expire;
  const expired = new Promise((resolve) => (expire = resolve));
  const before = (page) =>
    page.route('/transfer?*', async (route) => {
      if (firstUrl) return expired.then(() => route.continue());
      firstUrl = route.request().url();
      await route.fulfill({
        response: await route.fetch({ headers: { range: `bytes=0-${Math.floor(bytes.length / 2)}` } }),
      });
    });
  const phone = await open(batch.student, { path, before });
  await phone.choose('2x');
  await reaches(phone, 0.5);
  await phone.page.locator('video').evaluate((video) => (video.currentTime = 24));
  const refused = phone.page.waitForResponse(
    (response) => response.url() === firstUrl && response.status() === 403,
  );
  institute.clock.advance(16 * MINUTE);
  expire();
  await refused;
  await reaches(phone, 37);
  expect(await state(phone)).toMatchObject({ playbackRate: 2, paused: false });

  await phone.press('Back');
  await expect
    .poll(async () => (await batch.student.call(files.position, byId(file))).position?.seconds)
    .toBeGreaterThanOrEqual(35);
  const laptop = await open(batch.student, { path });
  await reaches(laptop, 0);
  expect((await state(laptop)).currentTime).toBeGreaterThanOrEqual(35);
});
