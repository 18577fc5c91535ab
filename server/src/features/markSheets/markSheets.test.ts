import { DAY, exams, markSheets, performance } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, aSitting, RIGHT } from '../../../test/factories/exams';
import { aFile } from '../../../test/factories/files';
import { aMarkSheet } from '../../../test/factories/markSheets';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

test('paper marks count in ranks and Performance like any other, also after they are corrected', async () => {
  const batch = await aBatch(institute, { students: 4 });
  const [asha, ravi, meena, absent] = batch.students;
  await aFinishedSitting(institute, asha, await anExam(institute, batch), [RIGHT]);
  institute.clock.advance(DAY);
  const sheet = await aMarkSheet(institute, batch);
  await expect(asha.call(exams.get, byId(sheet))).toBeRefused('no_access');
  await sheet.enter([asha, 37.5], [ravi, 45], [meena, 37.5], [absent, null]);
  expect(await asha.call(exams.get, byId(sheet))).toMatchObject({ onPaper: true, attempt: { score: 37.5 } });
  await expect(aSitting(institute, absent, sheet)).toBeRefused('exam_closed');
  institute.clock.advance(DAY);

  const standing = async (student) => (await itemsOf(student, performance.tests, byId(student)))[0].result;
  expect((await itemsOf(batch.teacher, exams.ranks, byId(sheet))).map(({ rank }) => rank)).toEqual([
    1,
    2,
    2,
    null,
  ]);
  expect([await standing(asha), await standing(absent)]).toEqual([
    { score: 37.5, percent: 75, rank: 2, outOf: 3 },
    null,
  ]);
  expect((await asha.call(performance.summary, { ...byId(asha), query: {} })).figures).toMatchObject({
    testsSat: 2,
    testAverage: 50,
  });

  await sheet.enter([ravi, null], [meena, 0]);
  expect([await standing(asha), await standing(ravi), await standing(meena)]).toMatchObject([
    { rank: 1, outOf: 2 },
    null,
    { score: 0, rank: 2 },
  ]);
  expect(await feedOf(meena, 'exam')).toEqual(['published', 'released', 'rescored']);
});

test('marks above the maximum, a stranger’s marks and a test yet to be held are refused', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  const sheet = await aMarkSheet(institute, batch);
  await expect(sheet.enter([batch.student, 51])).toBeRefused('marks_above_maximum');
  await expect(sheet.enter([other.student, 5])).toBeRefused('not_in_batch');
  await expect(sheet.save({ heldAt: institute.clock.in(DAY) })).toBeRefused('held_in_future');
  await sheet.enter([batch.student, 40]);
  await expect(sheet.save({ maxScore: 30 })).toBeRefused('marks_above_maximum');
  const online = await anExam(institute, batch);
  await expect(batch.teacher.call(markSheets.save, { ...byId(online), body: sheet.details })).toBeRefused(
    'no_access',
  );
});

test('an uploaded sheet is matched to the batch and saves nothing', async () => {
  const batch = await aBatch(institute);
  await institute.db
    .updateTable('users')
    .set({ rollNumber: 'J-12' })
    .where('id', '=', batch.student.id)
    .execute();
  const sheet = await aMarkSheet(institute, batch);
  const file = await aFile(institute, batch.teacher, 'import', {
    bytes: Buffer.from('Unit test\n\nRoll No.;Marks (50)\nj12;41/50'),
  });
  expect(await batch.teacher.call(markSheets.read, { ...byId(sheet), body: { fileId: file.id } })).toEqual({
    entries: [{ studentId: batch.student.id, score: 41 }],
    unread: [],
  });
  expect((await batch.teacher.call(markSheets.get, byId(sheet))).students).toMatchObject([
    { rollNumber: 'J-12', score: null },
  ]);
});
