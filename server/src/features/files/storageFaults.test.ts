import { once } from 'node:events';
import { createServer } from 'node:http';
import { files, MEGABYTE } from '@online-classes/contract';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { s3Store } from '../../../adapters/s3';
import { anAssignment, aSubmission, submissionOf } from '../../../test/factories/assignments';
import { aBatch, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, RIGHT } from '../../../test/factories/exams';
import { aFile, aPhoto, put, startUpload, transfer } from '../../../test/factories/files';
import { ownInstitute, sharedInstitute } from '../../../test/harness';
import { storedKeys } from '../../../test/traces';

const options = { logLevel: 'silent' };
const institute = sharedInstitute({ options });
afterEach(() => vi.restoreAllMocks());

test('a nearly full disk refuses an upload before a byte is sent, and keeps room for answers', async () => {
  const batch = await aBatch(institute);
  vi.spyOn(institute.services.files, 'freeBytes').mockResolvedValue(200 * MEGABYTE);
  await expect(startUpload(batch.student, 'submission', 1000)).toBeRefused('storage_full');
  const sitting = await aFinishedSitting(institute, batch.student, await anExam(institute, batch), [RIGHT]);
  expect((await sitting.figures()).score).toBe(4);
});

test('a disk that fills half-way says so, leaves earlier work whole, and takes the same file once there is room', async () => {
  const batch = await aBatch(institute);
  const { student } = batch;
  const assignment = await anAssignment(institute, batch);
  await aSubmission(institute, student, assignment);

  const photo = await aPhoto();
  const { id, target, finish } = await startUpload(student, 'submission', photo.length);
  await put(institute, target, photo);
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(institute.services.files, 'write').mockRejectedValueOnce(noSpace);
  await expect(finish()).toBeRefused('storage_full');

  await expect(aSubmission(institute, student, assignment, { fileIds: [id] })).toBeRefused(
    'file_not_uploaded',
  );
  expect((await storedKeys(institute)).filter((key) => key.includes(id))).toEqual([]);
  expect((await transfer(institute, (await submissionOf(student, assignment)).files[0].url)).status).toBe(
    200,
  );

  await aFile(institute, student, 'submission', { id });
  expect(await aSubmission(institute, student, assignment, { fileIds: [id] })).toMatchObject({ version: 2 });
});

test('a bucket that stops answering is named as the cause, and is used again when it is back', async () => {
  // It knows the bucket, and holds nothing.
  const bucket = createServer(({ url }, reply) => reply.writeHead(url === '/classes/' ? 200 : 404).end());
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  const { port } = bucket.address();
  const endpoint = `http://127.0.0.1:${port}`;
  const store = await s3Store({
    bucket: 'classes',
    region: 'local',
    endpoint,
    accessKeyId: 'id',
    secretAccessKey: 'key',
  });
  const { admin, url } = await ownInstitute({ files: store, options });
  const stopBucket = () => bucket.close().closeAllConnections();
  onTestFinished(stopBucket);

  const upload = await startUpload(admin, 'material', 1000);
  stopBucket();
  await expect(upload.finish()).toBeRefused('storage_unavailable');
  await once(bucket.listen(port, '127.0.0.1'), 'listening');
  await expect(admin.call(files.finishUpload, byId(upload))).toBeRefused('file_not_uploaded');

  const policy = (await fetch(`${url}/privacy`)).headers.get('content-security-policy');
  expect(policy.split('; ').filter((directive) => directive.includes(endpoint))).toHaveLength(3);
});
