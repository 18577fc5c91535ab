import * as z from 'zod';
import { feature, STAFF } from './core/endpoint';
import { Download, Id, Search } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { KeyedQuestion, MAX_TEXT_LENGTH } from './questionShapes';
import { Typeset } from './richText';

export const MAX_READ_QUESTIONS = 5000;
export const MAX_PASTED_LENGTH = 1_000_000;
export const MAX_FORMULAS = 20_000;

export const PaperWarning = z.object({
  code: z.enum([
    // About one question.
    'text_missing',
    'text_cut',
    'options_missing',
    'option_empty',
    'option_is_date',
    'options_too_many',
    'options_repeated',
    'text_after_options',
    'passage_added',
    'cells_beyond_headings',
    'marks_unreadable',
    'key_missing',
    'key_unreadable',
    'key_ambiguous',
    'keys_disagree',
    'kind_changed',
    'formula_invalid',
    'formula_unclosed',
    'mathtype_object',
    'object_left_out',
    'picture_left_out',
    'picture_moved',
    // About the file.
    'text_left_out',
    'columns_left_out',
    'number_skipped',
    'key_without_question',
    'keys_count_from_zero',
    'legacy_font',
  ]),
  /** The words of the file that it is about. It may be empty. */
  about: z.string(),
});
export type PaperWarning = z.infer<typeof PaperWarning>;

export const ImportedQuestion = KeyedQuestion.extend({
  /** Absent where the file does not say. */
  marks: KeyedQuestion.shape.marks.optional(),
  /** The heading that it stood under. */
  section: z.string(),
  warnings: z.array(PaperWarning),
});
export type ImportedQuestion = z.infer<typeof ImportedQuestion>;

export const ImportedPaper = z.object({
  questions: z.array(ImportedQuestion),
  warnings: z.array(PaperWarning),
});
export type ImportedPaper = z.infer<typeof ImportedPaper>;

export const papers = feature('papers', {
  read: {
    summary: 'Read the questions of an uploaded Word, Excel, CSV or text file, or of pasted text',
    method: 'POST',
    path: '/papers/read',
    roles: STAFF,
    body: z.union([z.object({ fileId: Id }), z.object({ text: z.string().min(1).max(MAX_PASTED_LENGTH) })]),
    reply: ImportedPaper,
  },
  template: {
    summary: 'A spreadsheet to fill with questions',
    method: 'POST',
    path: '/papers/template',
    roles: STAFF,
    reply: Download,
  },
  typeset: {
    summary: 'Draw formulas for a preview, and name those that will not draw',
    method: 'POST',
    path: '/papers/formulas',
    roles: STAFF,
    body: z.object({ tex: z.array(z.string().max(2 * MAX_TEXT_LENGTH)).max(MAX_FORMULAS) }),
    reply: Typeset,
  },
  questions: {
    summary: 'Find questions in one’s tests by their words, subject, chapter or test',
    method: 'GET',
    path: '/papers/questions',
    roles: STAFF,
    query: PageQuery.extend({ search: Search }),
    reply: pageOf(KeyedQuestion.extend({ examId: Id, examTitle: z.string() })),
  },
});
