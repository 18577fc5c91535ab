import { expect, test } from 'vitest';
import { readMarks } from './reading';

const STUDENTS = [
  { id: 'asha', name: 'Asha Rao', rollNumber: '007', enrolmentCode: 'AAAA3333' },
  { id: 'ravi', name: 'Ravi Kumar', rollNumber: '8', enrolmentCode: 'CCCC4444' },
  { id: 'namesake', name: 'Ravi Kumar', rollNumber: '9', enrolmentCode: 'EEEE6666' },
  { id: 'meena', name: 'मीना शर्मा', rollNumber: null, enrolmentCode: 'FFFF7777' },
];

test.each([
  ['7,,,10', 'asha 10'],
  [',cccc-4444,,AB', 'ravi null'],
  [',,मीना  शर्मा,१२.5', 'meena 12.5'],
  ['9,,RAVI KUMAR,0', 'namesake 0'],
  ['7,,Aasha R,10', 'asha 10'],
  [',,Ravi Kumar,10', 'student_ambiguous'],
  ['8,,Asha Rao,10', 'student_mismatch'],
  ['99,,Asha Rao,10', 'student_mismatch'],
  [',,Nobody,10', 'student_unknown'],
  ['7,,,10\n,,Asha Rao,20', 'student_repeated,student_repeated'],
  ['7,,,-3', 'asha 0'],
  ['7,,,51', 'marks_unreadable'],
  ['7,,,12,5', 'marks_unreadable'],
  ['7,,,8/10', 'marks_unreadable'],
])('the row %s gives %s', async (row, outcome) => {
  const { entries, unread } = await readMarks(
    Buffer.from(`Roll,Code,Student Name,Score\n${row}`),
    STUDENTS,
    50,
  );
  expect(
    [
      ...entries.map(({ studentId, score }) => `${studentId} ${score}`),
      ...unread.map(({ code }) => code),
    ].join(),
  ).toBe(outcome);
});

test('the column of marks is never guessed', async () => {
  const read = (text) => readMarks(Buffer.from(text), STUDENTS, 50);
  expect((await read('Roll,Total marks,Marks obtained\n7,50,31')).entries[0].score).toBe(31);
  await expect(read('Roll,Marks,Total\n7,31,50')).toBeRefused('marks_columns_ambiguous');
  await expect(read('Roll,Physics\n7,31')).toBeRefused('marks_columns_missing');
});
