import { papers } from '@online-classes/contract';
import { sql } from 'kysely';
import { matches } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { bareRoute, ownRows, route } from '../../core/route';
import { offerWorkbook } from '../../core/spreadsheet';
import { questionColumns } from '../exams/paper';
import { taughtExams } from '../exams/scopes';
import { readImport } from '../files/imports';
import { withStoredPictures } from './pictures';
import { templateSheet } from './template';

export const papersFeature: Feature = {
  routes: [
    bareRoute(papers.read, {
      authorize: async (ctx, { body }) =>
        'text' in body ? { name: '', bytes: Buffer.from(body.text) } : readImport(ctx, body.fileId),
      handle: async (ctx, file) => withStoredPictures(ctx, await ctx.services.paperWorker.read(file)),
    }),

    bareRoute(papers.template, {
      authorize: ownRows,
      handle: (ctx) => offerWorkbook(ctx, 'Questions', [templateSheet()]),
    }),

    bareRoute(papers.typeset, {
      authorize: ownRows,
      handle: ({ services }, _, { body }) => services.paperWorker.typeset(body.tex),
    }),

    route(papers.questions, {
      authorize: taughtExams,
      handle(_, taught, { query }) {
        const words = query.search?.split(/\s+/).slice(0, 8) ?? [];
        const questions = taught
          .innerJoin('questions', 'questions.examId', 'exams.id')
          .select([...questionColumns, 'examId', 'exams.title as examTitle'])
          // An answer grid's questions mean nothing without their PDF.
          .where('pdfId', 'is', null)
          .where((eb) =>
            eb.and(words.map((word) => matches(word, ['text', 'subject', 'chapter', 'exams.title']))),
          );
        return paginate(questions, query, ['exams.opensAt', 'exams.id', 'sectionId', sql`-position`], 'desc');
      },
    }),
  ],
};
