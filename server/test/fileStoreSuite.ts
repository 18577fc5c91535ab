import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, files, MINUTE } from '@online-classes/contract';
import { parse } from 'content-disposition';
import { expect, test } from 'vitest';
import { storeLocalFile } from '../src/features/files/intake';
import { sign, storedFiles } from '../src/features/files/attachments';
import { bytesOf } from './downloads';
import { aBatch, byId } from './factories/batches';
import { A_PDF, aFile, AN_MP4, mp4Box, put, startUpload, transfer } from './factories/files';
import { aMaterial } from './factories/study';

/** What every file store must do, tried through the API. The institute's clock must follow the real one. */
export function fileStoreSuite(institute) {
  const bytesAt = (url, request) => bytesOf(institute, { url }, request);
  const statusAt = async (url, request) => (await transfer(institute, url, request)).status;
  const aPdf = (name) => aFile(institute, institute.admin, 'material', { bytes: A_PDF, name });

  /** S3 goes by its own clock, so the server's must come back to the present. */
  async function shifted(ms, work) {
    institute.clock.advance(ms);
    return work().finally(() => institute.clock.advance(-ms));
  }

  test('a file comes back whole or by range, under its Hindi name, and never as a page', async () => {
    const { url, name } = await aPdf('गति के नियम "भाग 1".PDF');
    const { headers } = await transfer(institute, url);
    expect(name).toBe('गति के नियम "भाग 1".pdf');
    expect(parse(headers.get('content-disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: name },
    });
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(await bytesAt(url)).toEqual(A_PDF);

    const part = await transfer(institute, url, { headers: { range: 'bytes=1-3' } });
    expect([part.status, await part.text()]).toEqual([206, 'PDF']);
  });

  test('a photo gets a thumbnail', async () => {
    const { thumbnailUrl } = await aFile(institute, institute.admin, 'question');
    expect((await bytesAt(thumbnailUrl)).toString('hex', 0, 2)).toBe('ffd8');
  });

  test('URLs last 15 minutes', async () => {
    const file = await aPdf();
    const urlFrom = async (minutesAgo) =>
      (await shifted(-minutesAgo * MINUTE, () => institute.admin.call(files.get, byId(file)))).url;
    expect([await statusAt(await urlFrom(14)), await statusAt(await urlFrom(16))]).toEqual([200, 403]);

    const { target } = await shifted(-16 * MINUTE, () =>
      startUpload(institute.admin, 'material', A_PDF.length),
    );
    expect((await put(institute, target, A_PDF)).status).toBe(403);
  });

  test('a URL allows only what it was signed for', async () => {
    const { url } = await aPdf();
    const { target, finish } = await startUpload(institute.admin, 'material', A_PDF.length);
    expect({
      writingToDownload: await statusAt(url, { method: 'PUT', body: A_PDF }),
      readingFromUpload: await statusAt(target.url),
      altered: await statusAt(
        url.replace(/(signature=)(.)/i, (_, name, first) => name + (first === 'a' ? 'b' : 'a')),
      ),
      moreBytes: (await put(institute, target, Buffer.concat([A_PDF, A_PDF]))).status,
    }).toEqual({ writingToDownload: 403, readingFromUpload: 403, altered: 403, moreBytes: 403 });
    await expect(finish()).toBeRefused('file_not_uploaded');
  });

  test('a finished file cannot be replaced through its upload URL', async () => {
    const { id, target, finish } = await startUpload(institute.admin, 'material', A_PDF.length);
    await put(institute, target, A_PDF);
    await Promise.all([finish(), finish()]);
    await put(institute, target, Buffer.alloc(A_PDF.length, '<'));
    expect((await startUpload(institute.admin, 'material', 5, 'Other', id)).target).toBeNull();
    expect(await bytesAt((await finish()).url)).toEqual(A_PDF);
  });

  test('a file that the server made is stored whole', async () => {
    const { db, services, clock, filesFolder } = institute;
    const [ctx, path] = [{ db, services, now: clock.in(0) }, join(filesFolder, 'made')];
    const video = Buffer.concat([AN_MP4, mp4Box('free', Buffer.alloc(12_000_000, 'class'))]);
    await writeFile(path, video);
    const id = await storeLocalFile(ctx, 'recording', path, 'Optics');
    const file = await sign(ctx, await storedFiles(db).where('id', '=', id).executeTakeFirst());
    expect([file.name, (await bytesAt(file.url)).equals(video)]).toEqual(['Optics.mp4', true]);
  });

  test('abandoned uploads and unattached files are swept, and attached ones stay', async () => {
    const { file: attached } = await aMaterial(institute, await aBatch(institute));
    const unattached = await aPdf();
    const abandoned = await startUpload(institute.admin, 'material', A_PDF.length);
    await put(institute, abandoned.target, A_PDF);
    const stagedSize = () => institute.services.files.sizeOf(`staging/${abandoned.id}/content`);
    const stateAfter = async (days) => {
      await shifted(days * DAY, institute.background.catchUp);
      return [await stagedSize(), await statusAt(unattached.url), await statusAt(attached.url)];
    };
    expect(await stateAfter(0)).toEqual([A_PDF.length, 200, 200]);
    expect(await stateAfter(2)).toEqual([undefined, 200, 200]);
    expect(await stateAfter(15)).toEqual([undefined, 404, 200]);
  });
}
