import { anExam } from './exams';
import { aFile } from './files';

/** Its second question has the picture. */
export async function anExamWithPicture(institute, batch, given) {
  const picture = given ?? (await aFile(institute, batch.teacher, 'question'));
  const exam = await anExam(institute, batch);
  exam.questions[1].pictures = [picture];
  await exam.save();
  return { exam, picture };
}
