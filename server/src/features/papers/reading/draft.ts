import { type PaperWarning, type QuestionKind, spansOf } from '@online-classes/contract';

/** A question as a reader found it, before its key is understood and its limits are checked. */
export interface Draft {
  /** As printed. */
  number?: number;
  text: string;
  options: string[];
  /** The options were labelled 1, 2, 3, so a key of "2" can only be a label. */
  numberedOptions?: boolean;
  /** Each statement of the key that the file has. */
  keys: string[];
  solution: string;
  /** What a column or a heading says that it is. */
  statedKind?: QuestionKind;
  section?: string;
  subject?: string;
  chapter?: string;
  marks?: string;
  warnings: PaperWarning[];
}

export interface Drafts {
  drafts: Draft[];
  warnings: PaperWarning[];
}

// A Word file is read as text, in which these private-use characters stand for what is not text.
export const pictureMark = (index: number) => `\ue000${index}\ue001`;
export const PICTURE_MARKS = /\ue000(\d+)\ue001/g;
export const HEADING_MARK = '\ue002';
export const LOSS_MARKS = {
  mathtype_object: '\ue003',
  object_left_out: '\ue004',
  picture_left_out: '\ue005',
};

const EXCERPT_LENGTH = 160;

export function warning(code: PaperWarning['code'], about = ''): PaperWarning {
  const plain = about
    .replace(PICTURE_MARKS, '▣')
    .replace(/[\s\ue002-\ue005]+/g, ' ')
    .trim();
  return { code, about: plain.length > EXCERPT_LENGTH ? `${plain.slice(0, EXCERPT_LENGTH)}…` : plain };
}

/** The same length of text with its formulas blanked, so that nothing in one is taken for a label or a new line. */
export const withoutFormulas = (text: string) =>
  spansOf(text)
    .map((span) => (span.tex ? '▪'.repeat(span.text.length) : span.text))
    .join('');

export const cellsOf = (line: string) =>
  /^\|\s.*\|$/s.test(line)
    ? line
        .slice(1, -1)
        .split(/(?<=\s)\|(?=\s)/)
        .map((cell) => cell.trim())
    : undefined;

export const tableRow = (cells: string[]) => `| ${cells.join(' | ')} |`;

/** "MCQ" and "multiple choice" say nothing, since people use them for both kinds. */
export function kindNamed(words: string): QuestionKind | undefined {
  if (/multi(?!(ple)?[\s_-]*choice)|\bmsq\b|more than one|one or more|एक से अधिक/i.test(words))
    return 'multiple';
  if (/numeric|integer|\bnat\b|संख्यात्मक/i.test(words)) return 'numeric';
  return /single|only one|\bscq\b/i.test(words) ? 'single' : undefined;
}
