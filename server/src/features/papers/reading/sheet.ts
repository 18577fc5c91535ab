import { attempt, dropRightWhile } from 'es-toolkit';
import * as z from 'zod';
import type { Table } from '../../../core/tables';
import { type Draft, type Drafts, kindNamed, warning } from './draft';
import { withoutLatexLayout } from './latex';
import { splitOptions } from './options';

/** Matched against a heading in lower case, with only its letters and digits. */
const HEADINGS = {
  text: /^((questions?|ques|que|qn|q|problem)(text|statement|title|body|stem|name)?|stem|prompt|प्रश्न|सवाल)$/,
  key: /^((correct|right)(answers?|ans|options?|opt|choice)?|answers?|ans|(answer)?key|gold|(सही)?उत्तर|सहीविकल्प)(no|number|letter|index|option|text)?$/,
  options: /^(options|choices|विकल्प)$/,
  kind: /^((question|ques|q)?(type|kind)|प्रकार)$/,
  solution: /^((worked|detailed|answer)?(solution|explanation)s?(text)?|sol|exp|rationale|हल|व्याख्या)$/,
  marks: /^((positive|correct|max)?(marks?|points?)|score|अंक)$/,
  subject: /^(subject(name)?|विषय)$/,
  chapter: /^((chapter|topic|unit|lesson)(name)?|अध्याय)$/,
  section: /^(section(name)?|खंड)$/,
  passage: /^(passage|paragraph|directions?|गद्यांश)$/,
  picture: /^(question)?(image|picture|figure|diagram)(url|link)?$/,
  number: /^((s|sr|sl|serial|q|ques|question)?(no|num|number|id)|क्रमांक)$/,
};

const OPTION_HEADING =
  /^(?:(?:answer)?(?:option|opt|op|choice)|answer|ans|विकल्प)?([a-h1-8कखगघ])(?:option|text)?$/;

/** What Excel makes of "1/2": the first form in a workbook, and the second when that is saved as CSV. */
const SPREADSHEET_DATE = /^(\d{4}-\d\d-\d\d|\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec))$/;

type Column = keyof typeof HEADINGS | number | undefined;

/** A field's name, or an option's position. */
function columnOf(heading: string): Column {
  // A note in brackets, as in "Answer (A/B/C/D)", is no part of the name. The letter of "Option (A)" is.
  const name = heading
    .toLowerCase()
    .replace(/\([^)]{2,}\)/g, '')
    .replace(/[^\p{L}\p{M}\d]/gu, '');
  const letter = OPTION_HEADING.exec(name)?.[1];
  if (letter) return Math.max(...['abcdefgh', '12345678', 'कखगघ'].map((letters) => letters.indexOf(letter)));
  return (Object.keys(HEADINGS) as (keyof typeof HEADINGS)[]).find((field) => HEADINGS[field].test(name));
}

/** How many of a row's cells are headings that we know. Without one for the question, none counts. */
export function knownHeadings(cells: string[]) {
  const columns = new Set(cells.map(columnOf).filter((column) => column !== undefined));
  return columns.has('text') ? columns.size : 0;
}

/** For a file that may be no sheet at all. In a paper, "Q | 1 | 2 | 3" heads a list of keys, and "A | B | C | Q" a truth table. */
export const surelyHeadings = (cells: string[]) =>
  knownHeadings(cells.filter((cell) => !/^(\d+|q)\W*$/i.test(cell))) > 3;

/** All the options in one cell: as a list in JSON, labelled, or with something between them. */
function listedOptions(cell: string) {
  const [, json] = attempt(() => z.array(z.coerce.string()).parse(JSON.parse(cell)));
  const { text, options } = splitOptions(cell);
  if (json || (options.length > 0 && !text.trim())) return json ?? options;
  const separator = ['\n', '|', ';', ','].find((each) => cell.includes(each));
  return (separator ? cell.split(separator) : [cell]).map((option) => option.trim());
}

function draftOf(columns: Column[], typed: string[], sheet: string): Draft {
  const cells = typed.map((cell) => withoutLatexLayout(cell.replace(/\r\n?/g, '\n')));
  const all = (column: Column) => cells.filter((cell, index) => columns[index] === column && cell !== '');
  const one = (column: Column) => all(column).join('\n');
  const statedKind = kindNamed(one('kind'));
  // Where both "Q" and "Question" are there, the first holds the number.
  const texts = all('text').filter((text, _, { length }) => length === 1 || !/^\d+\.?$/.test(text));
  const text = [...all('passage'), ...texts].join('\n');

  const inColumns = Array.from({ length: 8 }, (_, position) => one(position));
  const isUnused = (option: string) =>
    option === '' || (statedKind === 'numeric' && /^(-+|n\/?a)$/i.test(option));
  const options = dropRightWhile(one('options') ? listedOptions(one('options')) : inColumns, isUnused);
  const parts =
    options.length > 0 || statedKind === 'numeric' ? { text, options, warnings: [] } : splitOptions(text);

  const beyond = cells.slice(columns.length).filter(Boolean);
  return {
    ...parts,
    statedKind,
    keys: all('key'),
    solution: one('solution'),
    marks: one('marks'),
    subject: all('subject')[0],
    chapter: all('chapter')[0],
    section: all('section')[0] ?? sheet,
    warnings: [
      ...parts.warnings,
      ...options
        .filter((option) => SPREADSHEET_DATE.test(option))
        .map((date) => warning('option_is_date', date)),
      ...all('picture').map((link) => warning('picture_left_out', link)),
      ...(beyond.length > 0 ? [warning('cells_beyond_headings', beyond.join(', '))] : []),
    ],
  };
}

/** A question a row. The sheets of a workbook become sections. */
export function readSheets(tables: Table[]): Drafts {
  const unused = new Set(
    tables.flatMap(({ headings }) =>
      headings.filter((heading) => heading && columnOf(heading) === undefined),
    ),
  );
  return {
    drafts: tables.flatMap(({ headings, rows, sheet }) => {
      const columns = dropRightWhile(headings, (heading) => heading === '').map(columnOf);
      return rows
        .filter(({ cells }) => /[\p{L}\p{N}]/u.test(cells.join()))
        .map(({ cells }) => draftOf(columns, cells, tables.length > 1 ? sheet : ''));
    }),
    warnings: unused.size > 0 ? [warning('columns_left_out', [...unused].join(', '))] : [],
  };
}
