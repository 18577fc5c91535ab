import { status } from '@online-classes/contract';
import getPort from 'get-port';
import { afterEach, expect, test, vi } from 'vitest';
import { janusMediaServer } from '../../../adapters/janus/mediaServer';
import { aBatch } from '../../../test/factories/batches';
import { anEndedClass } from '../../../test/factories/classes';
import { anInvoice } from '../../../test/factories/fees';
import { A_PDF } from '../../../test/factories/files';
import { aMaterial } from '../../../test/factories/study';
import { sharedInstitute } from '../../../test/harness';

const institute = sharedInstitute({ options: { logLevel: 'silent' } });
const read = () => institute.admin.call(status.get);
afterEach(() => vi.restoreAllMocks());

test('it tells the storage in use and the last webhook', async () => {
  const { gateway, clock } = institute;
  expect((await read()).payments).toEqual({ lastWebhookAt: null });
  await aMaterial(institute, await aBatch(institute));
  await gateway.sendWebhook(
    'payment.failed',
    gateway.charge(await (await anInvoice(institute)).start(), 'failed'),
  );
  expect(await read()).toMatchObject({
    storage: {
      answers: true,
      freeBytes: expect.any(Number),
      used: [{ purpose: 'material', bytes: A_PDF.length }],
    },
    payments: { lastWebhookAt: clock.in(0) },
  });
});

test('it tells which media server and store do not answer', async () => {
  const { media, files } = institute.services;
  const url = `ws://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  Object.assign(media.pings, janusMediaServer({ servers: { stopped: { url } } }).pings);
  vi.spyOn(files, 'sizeOf').mockRejectedValue(new Error('EIO'));
  expect(await read()).toMatchObject({
    storage: { answers: false },
    mediaServers: [
      { name: 'stand-in', answers: true },
      { name: 'stopped', answers: false },
    ],
  });
});

test('it lists failed recordings and jobs, and the jobs can be tried again at once', async () => {
  const { admin, background, db, services } = institute;
  vi.spyOn(services.media, 'closeRoom').mockRejectedValueOnce(new Error('Janus is down'));
  const { id } = await anEndedClass(institute, await aBatch(institute));
  await db.updateTable('classes').set({ recording: 'failed' }).execute();
  await background.catchUp();
  expect(await read()).toMatchObject({ failedJobs: [{ count: 1 }], failedRecordings: [{ id }] });

  await admin.call(status.retryJobs);
  await background.catchUp();
  expect((await read()).failedJobs).toEqual([]);
});
