import { randomUUID } from 'node:crypto';
import { type ImportedPaper, type ImportedQuestion, Pictures, Refusal } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import type { ReadPaper, ReadQuestion } from '../../core/paperWorker';
import { storeExtracted } from '../files/intake';

/** Makes a read paper's pictures the teacher's own uploads, one at a time so that they take one core at most. */
export async function withStoredPictures(ctx: Caller, paper: ReadPaper): Promise<ImportedPaper> {
  async function store(question: ReadQuestion, purpose: 'question' | 'solution', positions: number[]) {
    const stored = [];
    for (const bytes of positions.flatMap((position) => paper.pictures[position] ?? [])) {
      try {
        stored.push(await storeExtracted(ctx, purpose, bytes, 'Figure'));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        question.warnings.push({ code: 'picture_left_out', about: '' });
      }
    }
    return Pictures.parse(stored);
  }

  const questions: ImportedQuestion[] = [];
  for (const question of paper.questions) {
    const options = [];
    for (const { text, pictures } of question.options)
      options.push({ text, pictures: await store(question, 'question', pictures) });
    questions.push({
      ...question,
      id: randomUUID(),
      options,
      pictures: await store(question, 'question', question.pictures),
      solutionPictures: await store(question, 'solution', question.solutionPictures),
    });
  }
  return { questions, warnings: paper.warnings };
}
