import { exams } from '@online-classes/contract';
import { byId } from './batches';
import { anExam } from './exams';
import { aFile } from './files';

/** Its second question has the picture. */
export async function anExamWithPicture(institute, batch, given) {
  const picture = given ?? (await aFile(institute, batch.teacher, 'question'));
  const exam = await anExam(institute, batch);
  exam.details.sections[0].questions[1].pictures = [picture];
  await batch.teacher.call(exams.save, {
    ...byId(exam),
    body: { details: exam.details, basedOn: 1, editorId: crypto.randomUUID() },
  });
  return { exam, picture };
}
