import { once } from 'node:events';
import { get, request } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE } from '@online-classes/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { AN_MP4, mp4Box, startUpload } from '../test/factories/files';
import { fileStoreSuite } from '../test/fileStoreSuite';
import { sharedInstitute } from '../test/harness';
import { testClock } from '../test/institute';
import { startSeaweed } from '../test/seaweed';
import { s3Store } from './s3';

const MEGABYTES = 1024;
const HEAD = Buffer.concat([AN_MP4, mp4Box('mdat', Buffer.alloc(0), MEGABYTES * MEGABYTE)]);
const SIZE = HEAD.length + MEGABYTES * MEGABYTE;

describe.each(['disk', 'S3'])('%s', (store) => {
  const services = { clock: testClock(Date) };
  if (store === 'S3') {
    let seaweed;
    beforeAll(async () => {
      seaweed = await startSeaweed();
      services.files = await s3Store(seaweed.settings);
    });
    afterAll(() => seaweed.stop());
  }
  const institute = sharedInstitute(services);

  fileStoreSuite(institute);

  test('memory stays flat while 1 GB goes up and comes down', async () => {
    const before = process.memoryUsage.rss();
    let peak = before;
    const watching = setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 20);

    const { target, finish } = await startUpload(institute.admin, 'material', SIZE);
    const sending = request(new URL(target.url, institute.url), {
      method: 'PUT',
      headers: { ...target.headers, 'content-length': SIZE },
    });
    await Promise.all([
      once(sending, 'response'),
      pipeline([HEAD, ...Array(MEGABYTES).fill(Buffer.alloc(MEGABYTE))], sending),
    ]);
    const [download] = await once(get(new URL((await finish()).url, institute.url)), 'response');
    let received = 0;
    for await (const chunk of download) received += chunk.length;
    clearInterval(watching);

    const grewBy = Math.round((peak - before) / MEGABYTE);
    console.log(`${store}: the server and its client together grew by ${grewBy} MB`);
    expect(received).toBe(SIZE);
    expect(grewBy).toBeLessThan(150);
  });
});
