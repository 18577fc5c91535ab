import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startUpload } from '../test/factories/files';
import { fileStoreSuite } from '../test/fileStoreSuite';
import { sharedInstitute } from '../test/harness';
import { testClock } from '../test/institute';

const institute = sharedInstitute({ clock: testClock(Date) });

fileStoreSuite(institute);

test('an upload that breaks off leaves nothing behind', async () => {
  const { id, target, finish } = await startUpload(institute.admin, 'material', 1000);
  const staged = () => readdir(join(institute.filesFolder, 'staging', id));
  const sending = request(institute.url + target.url, {
    method: 'PUT',
    headers: { ...target.headers, 'content-length': 1000 },
  });
  sending.on('error', () => {}).write('%PDF-1.4');
  await expect.poll(staged).toHaveLength(1);
  sending.destroy();
  await expect.poll(staged).toHaveLength(0);
  await expect(finish()).toBeRefused('file_not_uploaded');
});
