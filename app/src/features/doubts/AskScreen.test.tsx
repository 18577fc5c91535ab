import { randomUUID } from 'node:crypto';
import { batches, doubts, files, MINUTE, SECOND } from '@online-classes/contract';
import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { pass, press, sees, tap } from '../../../test/acting';
import { scriptedFiles } from '../../../test/files';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

async function asking(overrides) {
  const phone = aPhone(aUser(), overrides);
  const course = { id: randomUUID(), title: 'JEE', description: '', subjects: ['Physics'], archived: false };
  const batch = { id: randomUUID(), name: 'Morning', archived: false, course, teachers: [], studentCount: 1 };
  phone.server.on(batches.list, () => page(batch));
  phone.server.on(doubts.list, () => page());
  const asked = phone.server.on(doubts.ask, () => ({}));
  await phone.signIn();
  await tap('tab', 'Doubts');
  await press('Ask a doubt');
  await tap('radio', 'Physics');
  return { phone, asked, ...phone.capabilities };
}

async function sendPhoto(from = 'Gallery') {
  await press(from);
  await press('Send');
}

test('check 8: with the camera denied, it explains and offers the gallery', async () => {
  const { asked, pickers, transfers, storage } = await asking({
    permissions: { request: async () => false },
  });
  await press('Camera');
  await sees(/not allowed to use the camera/);
  await sendPhoto('Choose from gallery');

  expect(pickers.camera).not.toHaveBeenCalled();
  expect([transfers.upload.mock.calls.length, asked.mock.calls.length]).toEqual([1, 1]);
  expect(await storage.files.keys()).toEqual([]);
});

test('Send waits for a photo that is still being compressed', async () => {
  const { asked, photos, transfers } = await asking();
  await press('Gallery');
  const { toJpeg } = photos;
  photos.toJpeg = (photo) => delay(3 * SECOND).then(() => toJpeg(photo));
  await sendPhoto();
  expect(asked).not.toHaveBeenCalled();

  await pass(3 * SECOND);
  await press('Send');
  expect([transfers.upload.mock.calls.length, asked.mock.calls.length]).toEqual([2, 1]);
});

test('an upload is retried three times, each on a fresh URL, and then waits for Retry', async () => {
  const { asked, transfers } = await asking();
  transfers.upload.mockResolvedValue({ status: 403 });
  await sendPhoto();
  await pass(MINUTE);
  expect(new Set(transfers.upload.mock.calls.map(([{ url }]) => url)).size).toBe(4);

  transfers.upload.mockResolvedValue({ status: 200 });
  await press('Upload failed – Retry');
  expect(asked).toHaveBeenCalledTimes(1);
});

test.each([
  ['storage_full', files.startUpload, /storage is full/],
  ['storage_unavailable', files.finishUpload, /storage is not answering/],
])('on %s it says so, keeps the photo, and sends it on Retry', async (code, endpoint, explanation) => {
  const { phone, asked, storage } = await asking();
  phone.server.refuse(endpoint, code);
  await sendPhoto();
  await pass(MINUTE);
  await sees(explanation);
  expect(await storage.files.keys()).toHaveLength(1);

  scriptedFiles(phone.server);
  await press('Retry');
  expect(asked).toHaveBeenCalledTimes(1);
});

test('being offline spends no retries, and a kill in mid-upload loses nothing', async () => {
  const { phone, asked, transfers } = await asking();
  phone.server.online = false;
  await sendPhoto();
  await pass(3 * MINUTE);
  await sees('Waiting to send');

  transfers.upload.mockImplementationOnce(
    (_target, _bytes, { onProgress }) => new Promise(() => onProgress(0.4)),
  );
  phone.server.online = true;
  await pass(30 * SECOND);
  await sees('40%');
  await phone.kill();
  await phone.launch();
  expect(asked).toHaveBeenCalledTimes(1);
});

test('a photo that the server refuses is not retried, and stays with the cause until it is discarded', async () => {
  const { phone, transfers, storage } = await asking();
  phone.server.refuse(files.finishUpload, 'file_damaged');
  await sendPhoto();
  await pass(MINUTE);
  await sees(/cut off or damaged/);
  await press('Discard');
  expect(screen.queryByText('Physics doubt')).toBeNull();
  expect([transfers.upload.mock.calls.length, await storage.files.keys()]).toEqual([1, []]);
});
