import { allTexts, MAX_READ_QUESTIONS, MEGABYTE, Refusal, strayTexIn, texIn } from '@online-classes/contract';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import type { PaperFile, ReadPaper, ReadQuestion } from '../../../core/paperWorker';
import { boundedZip, readTables, textOf } from '../../../core/tables';
import { type Drafts, warning } from './draft';
import { finish } from './finish';
import { keyStyleOf } from './keys';
import { readProse } from './prose';
import { knownHeadings, readSheets, surelyHeadings } from './sheet';
import { mainPartOf, readWord } from './word';

const MAX_TEXT_BYTES = 10 * MEGABYTE;

async function draftsIn({ name, bytes }: PaperFile): Promise<Drafts & { pictures?: Uint8Array[] }> {
  const format = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  const isPacked = /zip$|openxmlformats|macroenabled/i.test(format);
  if (isPacked) {
    const parts = unzipSync(boundedZip(bytes));
    const mainPart = mainPartOf(parts);
    if (mainPart) return readWord(parts, mainPart);
  } else if (/^(application|image|video)\//.test(format)) throw new Refusal('paper_wrong_type');
  else if (bytes.length > MAX_TEXT_BYTES) throw new Refusal('paper_too_long');

  const isSheet = isPacked || /\.[ct]sv$/i.test(name);
  const tables = await readTables(bytes, (cells) =>
    isSheet || surelyHeadings(cells) ? knownHeadings(cells) : 0,
  );
  if (tables.some(({ rows }) => rows.length > MAX_READ_QUESTIONS)) throw new Refusal('paper_too_long');
  if (tables.length > 0) return readSheets(tables);
  if (isSheet) throw new Refusal('paper_columns_missing');
  return readProse(textOf(bytes));
}

async function warnOfFormulas(questions: ReadQuestion[]) {
  const tex = texIn(allTexts(questions));
  const { failures = [] } = tex.length > 0 ? (await import('../typesetting/typeset')).typeset(tex) : {};
  const reasons = new Map(failures.map((failure) => [failure.tex, failure.reason]));
  for (const question of questions) {
    const texts = allTexts([question]);
    for (const each of texIn(texts)) {
      const reason = reasons.get(each);
      if (reason) question.warnings.push(warning('formula_invalid', `${reason}: ${each}`));
    }
    question.warnings.push(...strayTexIn(texts).map((stray) => warning('formula_unclosed', stray)));
  }
}

/** The one reader behind imports and `check-paper`. It needs no database. */
export async function readPaper(file: PaperFile): Promise<ReadPaper> {
  const { drafts, warnings, pictures = [] } = await draftsIn(file);
  if (drafts.length === 0) throw new Refusal('paper_has_no_questions');
  if (drafts.length > MAX_READ_QUESTIONS) throw new Refusal('paper_too_long');

  const style = keyStyleOf(drafts);
  if (style === 'from_zero') warnings.push(warning('keys_count_from_zero'));
  const questions = drafts.map((draft) => finish(draft, style));
  await warnOfFormulas(questions);
  return { questions, pictures, warnings };
}
