import { accounts, exams, fees, files } from '@online-classes/contract';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import { bytesOf, pdfTextOf } from '../../server/test/downloads';
import { aBatch, byId } from '../../server/test/factories/batches';
import { anExamWithPicture } from '../../server/test/factories/examPictures';
import { anInvoice } from '../../server/test/factories/fees';
import { aMaterial } from '../../server/test/factories/study';
import { itemsOf } from '../../server/test/reading';
import { startSentryReceiver } from '../../server/test/sentryReceiver';
import { answer, expectScore, submit } from '../support/exams';
import { seesPicture } from '../support/files';
import { asUser, PHONE } from '../support/fixtures';
import { signedInProfile } from '../support/session';
import { runDocumented, test } from './release';

test('the release, installed outside the checkout, runs a test, and its backup restores whole', async ({
  machine,
  browser,
}) => {
  const [RELEASE, BACKUP] = [await machine.emptyFolder(), await machine.emptyFolder()];
  const sentry = await startSentryReceiver();
  const settings = { ...(await machine.freshSettings()), SENTRY_DSN: sentry.dsn };

  await test.step('install', async () => {
    await execa('npm', ['run', 'build']);
    await runDocumented('install', { RELEASE });
    const inRelease = execa({ cwd: RELEASE, env: settings, reject: false });
    expect((await inRelease`ls node_modules`).stdout).not.toMatch(/^(eslint|react|vite|vitest)$/m);
    expect(await inRelease`grep -rl --include=*.js stand-in: app/dist server/dist`).toMatchObject({
      exitCode: 1,
    });
    expect((await inRelease`node server/dist/cli.js grant-admin owner@gmail.com`).stdout).toContain(
      'an admin',
    );
  });

  const institute = await machine.start(RELEASE, settings);
  institute.admin = await institute.person('admin');
  const batch = await aBatch(institute);
  const { student, teacher } = batch;
  const { exam, picture } = await anExamWithPicture(institute, batch);

  await test.step('serve', async () => {
    const body = { idToken: 'stand-in:owner@gmail.com', keepIn: 'token' };
    await expect(institute.call(accounts.signIn, { body })).rejects.toThrow('sign_in_rejected');
    expect(await (await fetch(`http://127.0.0.1:${settings.METRICS_PORT}/metrics`)).text()).toContain(
      'open_sockets',
    );

    const profile = await signedInProfile(browser, institute.url, student, PHONE);
    const phone = asUser(await profile.newPage());
    await phone.page.goto(`/tests/${exam.id}`);
    await phone.press('Start test');
    await answer(phone, 'AA');
    await seesPicture(phone, 'Figure 1');
    await submit(phone);
    await expectScore(phone, '8 out of 16');
    await profile.close();
  });

  await test.step('back up and restore', async () => {
    const [notes, invoice] = [await aMaterial(institute, batch), await anInvoice(institute, student)];
    const payment = { id: await invoice.record('payment', 200_000) };
    const download = async (file) => bytesOf(institute, await student.call(files.get, byId(file)));
    const receiptFor = async (entry) => pdfTextOf(institute, await student.call(fees.receipt, byId(entry)));
    const everything = async () => ({
      ranks: await itemsOf(teacher, exams.ranks, byId(exam)),
      files: [await download(notes.file), await download(picture)],
      receipt: await receiptFor(payment),
    });
    const before = await everything();
    expect(before.receipt).toContain('/000001');

    await runDocumented('backup', { ...settings, BACKUP });
    expect(await institute.stop()).toMatchObject({ exitCode: 0 });
    const elsewhere = await machine.freshSettings();
    await runDocumented('restore', { ...elsewhere, BACKUP });
    await machine.start(RELEASE, elsewhere);

    expect(await everything()).toEqual(before);
    expect(await receiptFor({ id: await invoice.record('payment', 300_000) })).toContain('/000002');
    expect(await invoice.read()).toMatchObject({ balanceMinor: 0 });
  });

  expect(sentry.requests).toEqual([]);
  sentry.stop();
});
