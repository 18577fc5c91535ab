import {
  allTexts,
  type ExamDetails,
  type Formulas,
  glyphsOf,
  type KeyedSection,
  MAX_FORMULAS,
  NO_FORMULAS,
  questionsOf,
  Refusal,
  shownTexts,
  strayTexIn,
  texIn,
} from '@online-classes/contract';
import type { Context } from '../../core/context';
import type { Db } from '../../core/db/database';

interface Revision {
  id: string;
  revision: number;
}

/** A draft may hold LaTeX that will not draw. A published test may not. */
export async function drawPaper({ services }: Context, { sections, published }: ExamDetails) {
  const texts = allTexts(questionsOf(sections));
  if (published && strayTexIn(texts).length > 0) throw new Refusal('formula_invalid');
  const tex = texIn(texts);
  if (tex.length === 0) return NO_FORMULAS;
  if (tex.length > MAX_FORMULAS) throw new Refusal('paper_too_long');
  const { formulas, failures } = await services.paperWorker.typeset(tex);
  if (published && failures.length > 0) throw new Refusal('formula_invalid');
  return formulas;
}

export const storeFormulas = (db: Db, examId: string, formulas: Formulas) =>
  db
    .insertInto('examFormulas')
    .values({ examId, formulas: JSON.stringify(formulas) })
    .onConflict((conflict) =>
      conflict.column('examId').doUpdateSet((eb) => ({ formulas: eb.ref('excluded.formulas') })),
    )
    .execute();

/** Those of the solutions too. */
export const formulasOf = ({ db, memo }: Context, { id, revision }: Revision) =>
  memo.remember(`formulas/${id}/${revision}`, async () => {
    const stored = await db
      .selectFrom('examFormulas')
      .select('formulas')
      .where('examId', '=', id)
      .executeTakeFirst();
    return stored?.formulas ?? NO_FORMULAS;
  });

/** Only those that a student sees during the test, since a solution's formula can give the answer away. */
export const questionFormulas = (ctx: Context, exam: Revision, paper: KeyedSection[]) =>
  ctx.memo.remember(`questionFormulas/${exam.id}/${exam.revision}`, async (): Promise<Formulas> => {
    const shown = new Set(texIn(shownTexts(questionsOf(paper))));
    if (shown.size === 0) return NO_FORMULAS;
    const all = await formulasOf(ctx, exam);
    const drawings = all.drawings.filter(({ tex }) => shown.has(tex));
    const used = new Set(
      drawings.flatMap(({ pieces }) => pieces.flatMap(glyphsOf)).map(({ outline }) => outline),
    );
    return { drawings, outlines: all.outlines.filter(({ id }) => used.has(id)) };
  });
