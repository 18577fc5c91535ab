import { MAX_READ_QUESTIONS } from '@online-classes/contract';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { outlineOf } from '../../../../test/papers';

const read = (text) => outlineOf(text, 'paper.csv');

test.each([
  ['options inside the question', 'question,answer\n"Which?\n(A) p\n(B) q",b', ['Which? | p, q | B']],
  [
    'options in one cell',
    'Question,Choices,Answer\nOne?,"[""p"",""q""]",q\nTwo?,r | s,r',
    ['One? | p, q | B', 'Two? | r, s | A'],
  ],
  [
    'keys that are positions',
    'Question,A,B,Key\nOne?,2,1,1\nTwo?,p,q,2',
    ['One? | 2, 1 | A', 'Two? | p, q | B'],
  ],
  ['keys that are texts', 'Question,A,B,Key\nOne?,2,1,1\nTwo?,p,q,q', ['One? | 2, 1 | B', 'Two? | p, q | B']],
  ['a key that could be either', 'Question,A,B,Key\nOne?,2,1,1', ['One? | 2, 1 | key_ambiguous']],
  [
    'keys that count from 0',
    'Question,A,B,Key\nOne?,p,q,0\nTwo?,p,q,1',
    ['One? | p, q | A', 'Two? | p, q | B', 'keys_count_from_zero: '],
  ],
  [
    'a row that slipped',
    'Question,A,B,Key\nOne, two?,p,q,A',
    ['One | two?, p | cells_beyond_headings | key_unreadable'],
  ],
  [
    'gaps and strange columns',
    'Question,A,B,C,Key,Level\n,p,,r,A,hard',
    ['p, , r | A | text_missing | option_empty', 'columns_left_out: Level'],
  ],
  [
    'a LaTeX table',
    'Question,Answer\n"See \\begin{tabular}{cc}\\hline $x$ & y \\\\ 1 & 2\\end{tabular}",3',
    ['See\n| $x$ | y |\n| 1 | 2 | | 3'],
  ],
])('reads %s', async (_, text, outline) => expect(await read(text)).toEqual(outline));

test('a workbook’s percentages and sums read as Excel shows them, and a fraction that became a date is flagged', async () => {
  const rows = [
    ['Question', 'A', 'B', 'Key'],
    ['Profit?', { value: 0.07, format: '0%' }, { value: 0.125, format: '0.0%' }, 'A'],
    ['Half?', 0.1 + 0.2, { value: new Date('2027-02-01'), format: 'd-mmm' }, 'B'],
  ];
  expect(await outlineOf(await writeExcelFile(rows).toBuffer())).toEqual([
    'Profit? | 7%, 12.5% | A',
    'Half? | 0.3, 2027-02-01 | B | option_is_date',
  ]);
});

test('a sheet reads the same under any usual headings, separator and order of columns', async () => {
  const cell = fc
    .string({ unit: fc.constantFrom('x', 'प्र', ',', ';', '"', '=', ' y'), minLength: 1, maxLength: 5 })
    .map((text) => `w${text}`);
  const row = fc.tuple(cell, cell, cell, fc.constantFrom('A', 'B', 'AB'));
  const headings = fc.constantFrom(
    ['Question', 'Option A', 'Option B', 'Answer'],
    ['question_text', 'option_1', 'option_2', 'correct_option'],
    ['QUES.', 'Choice (A)', 'Choice (B)', 'Correct Answer (A/B)'],
    ['प्रश्न', 'विकल्प क', 'विकल्प ख', 'सही उत्तर'],
  );
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 1 }),
      headings,
      order,
      fc.constantFrom(',', ';', '\t'),
      async (rows, header, columns, delimiter) => {
        const grid = [header, ...rows].map((cells) => columns.map((column) => cells[column]));
        expect(await read(Papa.unparse([['Unit test'], [], ...grid], { delimiter }))).toEqual(
          rows.map(([text, one, other, key]) => `${text} | ${one}, ${other} | ${key}`),
        );
      },
    ),
  );
});

test.each([
  ['Name,Phone\nAsha,1', 'paper_columns_missing'],
  ['Question,Answer', 'paper_has_no_questions'],
  ['%PDF-1.4\n', 'paper_wrong_type'],
  [`Question,Answer${'\nx,1'.repeat(MAX_READ_QUESTIONS + 1)}`, 'paper_too_long'],
])('refusal %#', (text, code) => expect(read(text)).toBeRefused(code));
