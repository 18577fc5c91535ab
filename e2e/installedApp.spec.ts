import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { aBatch } from '../server/test/factories/batches';
import { anExamWithPicture } from '../server/test/factories/examPictures';
import { answer, expectScore, startWriting, submit } from './support/exams';
import { INSTALLABLE, seesPicture, untilInstalled } from './support/files';
import { asUser, expect, test } from './support/fixtures';

// A copy of the build, since this test releases a new version of it.
test.use({ setup: { entry: 'next' } });
const inBuilds = (path) => join(process.env.WEB_APPS, path);
test.beforeAll(() => cp(inBuilds('dev'), inBuilds('next'), { recursive: true }));

test('a first visit offers no update, even when the worker is slow to start', async ({ institute, open }) => {
  const student = await open(await institute.person('student'), {
    ...INSTALLABLE,
    // The page hears nothing of the worker after it has been installed.
    before: (page) =>
      page.addInitScript(() => {
        let installed = null;
        Object.defineProperty(ServiceWorkerRegistration.prototype, 'waiting', { get: () => installed });
        ServiceWorker.prototype.addEventListener = function (type, listener) {
          EventTarget.prototype.addEventListener.call(this, type, (event) => {
            if (installed) return;
            installed = event.target;
            listener(event);
            setTimeout(() => (window.hasWaited = true), 500);
          });
        };
      }),
  });
  await student.page.waitForFunction(() => window.hasWaited);
  await student.sees('You are not enrolled yet');
  await student.seesNo('A new version is ready');
});

test('a test keeps its pictures offline, and a new version waits until it is over', async ({
  institute,
  open,
}) => {
  const batch = await aBatch(institute);
  const { exam } = await anExamWithPicture(institute, batch);
  const student = await startWriting(open, batch.student, exam, INSTALLABLE);
  await untilInstalled(student);
  await student.setOffline(true);
  await student.page.reload();
  await answer(student, 'AA');
  await seesPicture(student, 'Figure 1');
  await student.setOffline(false);

  await appendFile(inBuilds('next/serviceWorker.js'), '\n// The next version');
  const otherTab = asUser(await student.page.context().newPage());
  await otherTab.page.goto('/');
  await otherTab.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await otherTab.press('Update');
  await otherTab.sees('The app is open in another tab too');
  await otherTab.page.close();

  await expect(student.role('button', 'Update')).toHaveCount(0);
  await submit(student);
  await expectScore(student, '8 out of 16');
  await student.press('Back');
  // The app may be busy with the server at the moment of the press.
  await student.page.evaluate(() => void setInterval(() => fetch('/api/health').catch(() => {}), 10));
  await Promise.all([student.page.waitForEvent('load'), student.press('Update')]);
  await student.sees('Notebook');
  expect(await student.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});
