import { exams } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, aGroup, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, RIGHT, WRONG } from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';

const institute = sharedInstitute();

test('ranks in the batch and overall, and the group’s figures, follow a corrected key', async () => {
  const { admin } = institute;
  const batches = await Promise.all([3, 1, 1].map((students) => aBatch(institute, { students })));
  const students = batches.flatMap((batch) => batch.students);
  await aGroup(institute, batches[0], 'Alpha', students.slice(0, 2));
  const exam = await anExam(institute, { teacher: admin }, { batchIds: batches.map(({ id }) => id) });
  const answers = [[WRONG, RIGHT], [RIGHT, RIGHT], [null, RIGHT, RIGHT, RIGHT], [RIGHT, RIGHT], [WRONG]];
  const sittings = await Promise.all(
    answers.map((options, index) => aFinishedSitting(institute, students[index], exam, options)),
  );
  const standings = async () =>
    (await Promise.all(sittings.map(({ figures }) => figures()))).map(
      ({ score, rank, outOf, overall, comparison: { groupName, average } }) =>
        `${score}: ${rank}/${outOf}, ${overall.rank}/${overall.outOf}, ${groupName ?? 'batch'} ${average}`,
    );
  expect(await standings()).toEqual([
    '3: 3/3, 4/5, Alpha 5.5',
    '8: 2/3, 2/5, Alpha 5.5',
    expect.stringMatching(/^12: 1\/3, 1\/5, batch 7\.6/),
    '8: 1/1, 2/5, batch 8',
    '0: 1/1, 5/5, batch 0',
  ]);

  const { details, revision } = await admin.call(exams.paper, byId(exam));
  details.sections[0].questions[0].key = { options: [WRONG] };
  const body = { details, basedOn: revision, editorId: exam.id, reason: 'It is B' };
  await admin.call(exams.save, { ...byId(exam), body });
  expect(await standings()).toEqual([
    '8: 2/3, 2/5, Alpha 5.5',
    '3: 3/3, 4/5, Alpha 5.5',
    expect.stringMatching(/^12: 1\/3, 1\/5, batch 7\.6/),
    '3: 1/1, 4/5, batch 3',
    '4: 1/1, 3/5, batch 4',
  ]);
});
