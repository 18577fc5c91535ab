import { files } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { anExamWithPicture } from '../../../test/factories/examPictures';
import { aSitting } from '../../../test/factories/exams';
import { transfer } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';

const institute = sharedInstitute();

test('a question’s picture is out of reach until Start, which brings it with the paper', async () => {
  const batch = await aBatch(institute);
  const { exam, picture } = await anExamWithPicture(institute, batch);
  await expect(batch.student.call(files.get, byId(picture))).toBeRefused('no_access');

  const sitting = await aSitting(institute, batch.student, exam);
  expect(sitting.sections[0].questions[1].pictures).toEqual([{ id: picture.id, width: 60, height: 80 }]);
  expect((await transfer(institute, sitting.pictureUrls[0].url)).status).toBe(200);
  expect((await batch.student.call(files.get, byId(picture))).id).toBe(picture.id);
});

test('a teacher cannot put another’s picture in a test', async () => {
  const { picture } = await anExamWithPicture(institute, await aBatch(institute));
  await expect(anExamWithPicture(institute, await aBatch(institute), picture)).toBeRefused(
    'file_not_uploaded',
  );
});
