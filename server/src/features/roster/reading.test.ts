import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { claimingSize } from '../../../test/factories/files';
import { readRoster } from './reading';

const read = (content) => readRoster(Buffer.from(content));

const ASHA = {
  name: 'Asha Rao',
  phone: '9876543210',
  rollNumber: '007',
  batch: 'Morning',
  parent: { name: 'Mohan Rao', phone: '9123456780' },
  opening: 1_250_000,
};
const GRID = [
  ['Name', 'Phone', 'Roll no', 'Batch', 'Parent name', 'Parent phone', 'Fee paid'],
  ['Asha Rao', '9876543210', '007', 'Morning', 'Mohan Rao', '9123456780', '12500'],
];

test.each([
  [
    'office headings',
    'S.No,Name of the Student,Mob. No.,ROLL_NO,Class,Father\'s Name,Father\'s Mobile No,Fees Paid (₹)\n1, Asha  Rao ,+91 98765-43210,="007",Morning,Mohan Rao,09123456780,"Rs. 12,500/-"',
  ],
  [
    'first and last names',
    'firstName;lastName;Contact;Admission No;Batch;Guardian;Guardian WhatsApp;Paid\nAsha;Rao;9876543210.0;007;Morning;Mohan Rao;9123456780;12.500,00',
  ],
  ['Hindi headings', `नाम,मोबाइल,रोल नंबर,बैच,पिता का नाम,पिता का मोबाइल,जमा फीस\n${GRID[1].join()}`],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${GRID.map((row) => row.join('\t')).join('\r\n')}`, 'utf16le')],
])('reads %s', async (_, content) => {
  expect(await read(content)).toMatchObject({ students: [ASHA], problems: [] });
});

test('any separator, line ending, title and empty rows give the same student, at the row that a spreadsheet shows', async () => {
  const layout = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  const above = fc.array(fc.constantFrom([''], ['Udaan Academy, Kota'], ['Student list', '2027']), {
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(layout, above, async (options, title) => {
      const { students } = await read(Papa.unparse([...title, GRID[0], [''], GRID[1]], options));
      expect(students).toMatchObject([{ ...ASHA, row: title.length + 3 }]);
    }),
  );
});

test('reads Excel, with numbers in the phone column', async () => {
  const workbook = await writeExcelFile([
    [],
    ['Udaan Academy'],
    GRID[0],
    GRID[1].with(1, 9876543210).with(6, 12500),
  ]).toBuffer();
  expect((await read(workbook)).students).toMatchObject([{ ...ASHA, row: 4 }]);
});

test('each bad row is named with its cause, and the rest are read', async () => {
  const { students, problems } = await read(
    'Name,Phone,Email,Paid\n,9876543210,,\nA,98765,,\nB,9.87654E+09,,\nC,,c@,\nD,,,"12,50"\nE,,,12,500\nF,N/A,-,nil\nTotal,,,9',
  );
  expect(students).toMatchObject([{ name: 'F', phone: null, email: null, opening: null }]);
  expect(problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '2 name_missing',
    '3 phone_invalid',
    '4 phone_rounded',
    '5 email_invalid',
    '6 amount_invalid',
    '7 extra_cells',
    '9 total_row',
  ]);
});

test.each([
  ['file_empty', ''],
  ['roster_has_no_names', 'Asha,9876543210'],
  ['file_not_utf8', Buffer.from('Name\nRené', 'latin1')],
  ['file_quote_not_closed', 'Name,Phone\n"Asha,1\nRavi,2'],
  ['file_not_a_table', '%PDF-1.4 Name'],
  ['file_unpacks_too_large', claimingSize(zipSync({ 'xl/workbook.xml': randomBytes(1e6) }), 9e8)],
  ['roster_too_long', `Name\n${'A\n'.repeat(25_001)}`],
])('a whole file is refused with %s', async (code, content) => {
  await expect(read(content)).toBeRefused(code);
});

test.each([
  ['Fee after discount,Paid,Received by', '28000,5000,Meera'],
  ['Discounted fee,Books received,Not paid,Paid', '28000,4,23000,5000'],
  ['1st paid,2nd paid,Total paid', '3000,2000,5000'],
  ['Cash paid,UPI paid', '0,5000'],
])('under “%s”, only what was paid is taken as money', async (headings, cells) => {
  expect((await read(`Name,${headings}\nAsha,${cells}`)).students).toMatchObject([
    { concession: null, opening: 500_000 },
  ]);
});

test('payments in several columns with no total are refused, and none is dropped', async () => {
  expect(await read('Name,1st instalment paid,2nd instalment paid\nAsha,5000,5000')).toMatchObject({
    students: [],
    problems: [{ row: 2, code: 'several_amounts' }],
  });
});
