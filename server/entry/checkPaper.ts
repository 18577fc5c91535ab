import { readFile, stat } from 'node:fs/promises';
import {
  type ErrorCode,
  MAX_READ_QUESTIONS,
  type PaperWarning,
  Refusal,
  spellKeys,
  uploadProblem,
} from '@online-classes/contract';
import { readPaper } from '../src/features/papers/reading/read';
import { stop } from './startup';

const WARNINGS: Record<PaperWarning['code'], string> = {
  text_missing: 'The question has no text',
  text_cut: 'Text was too long, and its end was cut off',
  options_missing: 'No options were found',
  option_empty: 'An option is empty',
  option_is_date: 'An option is a date, which a spreadsheet may have made of a fraction or a ratio',
  options_too_many: 'Options after the sixth were left out',
  options_repeated: 'Two questions may have run together',
  text_after_options: 'Text after the last option was kept in it',
  passage_added: 'A passage was added to this question alone',
  cells_beyond_headings: 'The row has more cells than there are headings',
  marks_unreadable: 'The marks could not be read',
  key_missing: 'No key was found',
  key_unreadable: 'The key does not fit the question',
  key_ambiguous: 'The key could be an option’s number or its text',
  keys_disagree: 'The file gives different keys',
  kind_changed: 'The options and key do not fit the stated type',
  formula_invalid: 'A formula will not draw',
  formula_unclosed: 'LaTeX stands outside a formula',
  mathtype_object: 'A MathType or old-style equation was replaced by [?]',
  object_left_out: 'A drawing, chart or embedded object was left out',
  picture_left_out: 'A picture was left out',
  picture_moved: 'A picture inside a sentence was moved below the text',
  text_left_out: 'Text that belongs to no question was left out',
  columns_left_out: 'Columns were not used',
  number_skipped: 'No question was found with this number',
  key_without_question: 'The answer key has entries that match no question',
  keys_count_from_zero: 'Keys were read as counting the options from 0',
  legacy_font: 'Text in a font that is not Unicode will be garbled',
};

const CAUSES: Partial<Record<ErrorCode, string>> = {
  file_empty: 'The file is empty.',
  file_too_large: 'The file is over 30 MB.',
  file_damaged: 'The file is damaged.',
  file_not_utf8: 'The file’s encoding is not UTF-8. Save it as "CSV UTF-8", or as UTF-8 text.',
  file_not_a_table: 'The file is not a spreadsheet that can be read. Save it as .xlsx or CSV.',
  file_quote_not_closed: 'A quotation mark opens a cell and never closes it.',
  file_unpacks_too_large: 'The file unpacks to more than can be read.',
  paper_wrong_type:
    'Only .docx, .xlsx, CSV and text files can be read. Save it as one of these, with no password.',
  paper_has_no_questions: 'No questions were found in the file.',
  paper_columns_missing: 'No row of headings with a "Question" column was found.',
  paper_too_long: `The file is too long. It may hold up to ${MAX_READ_QUESTIONS} questions.`,
};

const causeOf = (error: unknown) =>
  (error instanceof Refusal ? CAUSES[error.code] : undefined) ??
  (error instanceof Error ? error.message : String(error));

const inWords = ({ code, about }: PaperWarning) =>
  about ? `${WARNINGS[code]}: ${about}` : `${WARNINGS[code]}.`;

async function paperAt(path: string) {
  const problem = uploadProblem('import', (await stat(path)).size);
  if (problem) throw new Refusal(problem);
  return readPaper({ name: path, bytes: await readFile(path) });
}

/** Prints what an import of the file would give. */
export async function checkPaper(path: string) {
  const { questions, warnings } = await paperAt(path).catch((error: unknown) => stop(causeOf(error)));
  const report = {
    questions: questions.map((question) => ({
      kind: question.kind,
      text: question.text,
      options: question.options.map(({ text }) => text),
      answer: spellKeys(question) || null,
      pictures:
        [question, ...question.options].flatMap(({ pictures }) => pictures).length +
        question.solutionPictures.length,
      warnings: question.warnings.map(inWords),
    })),
    warnings: warnings.map(inWords),
  };
  console.log(JSON.stringify(report, null, 2));
}
