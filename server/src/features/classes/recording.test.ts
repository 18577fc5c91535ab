import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { classes, files, MINUTE, notifications } from '@online-classes/contract';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { standInMediaServer } from '../../../dev/standInMediaServer';
import { bytesOf } from '../../../test/downloads';
import { aBatch, byId, unenrol } from '../../../test/factories/batches';
import { aLiveClass, anEndedClass } from '../../../test/factories/classes';
import { aFile, AN_MP4 } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

const recorder = { name: 'scripted', deliver: vi.fn(), discard: vi.fn() };
const institute = sharedInstitute({ media: { ...standInMediaServer(), recorderOf: () => recorder } });

const delivering = (bytes) => async (_, keep) => {
  const folder = await mkdtemp(join(tmpdir(), 'recording-'));
  await writeFile(join(folder, 'video'), bytes);
  await keep({ path: join(folder, 'video'), seconds: 150.2 }).finally(() => rm(folder, { recursive: true }));
  return true;
};

beforeEach(() => {
  recorder.deliver.mockReset().mockImplementation(delivering(AN_MP4));
  recorder.discard.mockReset();
});

/** Runs the jobs until none is left, without the waits between a job's tries. */
async function finishJobs() {
  const hurry = sql`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`;
  do {
    await hurry.execute(institute.db);
    await institute.background.catchUp();
  } while ((await sql`select from graphile_worker.jobs`.execute(institute.db)).rows.length > 0);
}

const eventsOf = async (person) =>
  (await itemsOf(person, notifications.list, {}))
    .map(({ content }) => content.event)
    .filter((event) => event.startsWith('record'));

async function aHeldClass() {
  const batch = await aBatch(institute);
  const held = byId(await anEndedClass(institute, batch));
  return { ...batch, batch, held, read: () => batch.student.call(classes.get, held) };
}

test('an ended class is being prepared, then turns Recorded, the batch is told once, and the pieces go', async () => {
  const { student, teacher, held, read } = await aHeldClass();
  expect(await read()).toMatchObject({ status: 'ended', recording: 'preparing' });

  await finishJobs();
  await teacher.call(classes.end, held);
  await teacher.call(classes.retryRecording, held);
  await finishJobs();

  expect(await read()).toMatchObject({ status: 'recorded', recording: null });
  const { file, seconds } = await student.call(classes.recording, held);
  expect([file.name, file.size, seconds]).toEqual(['Laws of motion.mp4', AN_MP4.length, 151]);
  expect(await bytesOf(institute, file)).toEqual(AN_MP4);
  expect(await eventsOf(student)).toEqual(['recorded']);
  expect(recorder.discard.mock.calls).toEqual([[held.params.id]]);
});

test('a class that ends itself is recorded too', async () => {
  const batch = await aBatch(institute);
  const abandoned = await aLiveClass(institute, batch);
  institute.clock.advance(15 * MINUTE);
  await finishJobs();
  expect((await batch.student.call(classes.get, byId(abandoned))).status).toBe('recorded');
});

test('a recorder that is away for a while costs nothing', async () => {
  recorder.deliver.mockRejectedValueOnce(new Error('Connection refused'));
  const { teacher, read } = await aHeldClass();
  await finishJobs();
  expect([(await read()).status, await eventsOf(teacher)]).toEqual(['recorded', []]);
});

test('a damaged result keeps the pieces, tells the staff alone, and can be prepared again', async () => {
  recorder.deliver.mockImplementation(delivering(AN_MP4.subarray(0, 500)));
  const { student, teacher, held, read } = await aHeldClass();
  await finishJobs();
  expect(await read()).toMatchObject({ status: 'ended', recording: 'failed' });
  expect([await eventsOf(teacher), await eventsOf(student)]).toEqual([['recording_failed'], []]);
  expect(recorder.discard).not.toHaveBeenCalled();

  recorder.deliver.mockImplementation(delivering(AN_MP4));
  await teacher.call(classes.retryRecording, held);
  await finishJobs();
  expect((await read()).status).toBe('recorded');
});

test('where nothing was recorded, staff upload a video, and can replace and remove it', async () => {
  recorder.deliver.mockResolvedValue(false);
  const { student, teacher, held, read } = await aHeldClass();
  await finishJobs();
  expect((await read()).recording).toBe('failed');
  const set = (fileId) => teacher.call(classes.setRecording, { ...held, body: { fileId } });

  for (const name of ['First', 'Second'])
    await set((await aFile(institute, teacher, 'recording', { bytes: AN_MP4, name })).id);
  const { file } = await student.call(classes.recording, held);
  expect([file.name, (await read()).status, await eventsOf(student)]).toEqual([
    'Second.mp4',
    'recorded',
    ['recorded'],
  ]);

  await set(null);
  expect(await read()).toMatchObject({ status: 'ended', recording: null });
  await expect(student.call(files.get, byId(file))).toBeRefused('no_access');
});

test('a class that is not over takes no recording, and nobody attaches another’s upload', async () => {
  const { batch, teacher, held } = await aHeldClass();
  await finishJobs();
  const body = { fileId: (await aFile(institute, institute.admin, 'recording', { bytes: AN_MP4 })).id };
  await expect(teacher.call(classes.setRecording, { ...held, body })).toBeRefused('file_not_uploaded');
  const live = byId(await aLiveClass(institute, batch));
  await expect(institute.admin.call(classes.setRecording, { ...live, body })).toBeRefused('class_not_over');
});

test('the recording’s file is for the batch alone, and only while enrolled', async () => {
  const { batch, student, held } = await aHeldClass();
  await finishJobs();
  const file = byId((await student.call(classes.recording, held)).file);
  expect((await student.call(files.get, file)).kind).toBe('video');
  await expect((await aBatch(institute)).student.call(files.get, file)).toBeRefused('no_access');
  await unenrol(institute, batch, student);
  await expect(student.call(files.get, file)).toBeRefused('no_access');
});

test('watching counts each minute of the recording once, apart from live attendance', async () => {
  const { student, teacher, held } = await aHeldClass();
  await finishJobs();
  for (const minutes of [
    [0, 0],
    [2, 0],
    [3, 900],
  ])
    await student.call(classes.watched, { ...held, body: { minutes } });

  expect((await student.call(classes.recording, held)).watchedMinutes).toBe(2);
  expect(await itemsOf(teacher, classes.attendance, held)).toMatchObject([
    { watchedMinutes: 2, attendance: { minutes: 0, present: false } },
  ]);
});
