import { sheet } from '../../core/spreadsheet';

const HEADINGS = [
  'Question',
  'Option A',
  'Option B',
  'Option C',
  'Option D',
  'Answer',
  'Type',
  'Marks',
  'Subject',
  'Chapter',
  'Solution',
];

const EXAMPLES = [
  'What is the SI unit of force?|Joule|Newton|Watt|Pascal|B|Single|4|Physics|Units|$F = ma$',
  'Which are roots of $x^2 - 5x + 6 = 0$?|1|2|3|6|B, C|Multiple|4|Mathematics|Quadratics|$(x-2)(x-3) = 0$',
  String.raw`How many grams are in 0.5 mol of $\ce{H2O}$?|||||8.9 to 9.1|Numerical|4|Chemistry|Mole concept|`,
].map((row) => row.split('|'));

export const templateSheet = () =>
  sheet(
    'Questions',
    EXAMPLES,
    HEADINGS.map((title, index) => ({ title, cell: (row) => row[index] ?? null })),
  );
