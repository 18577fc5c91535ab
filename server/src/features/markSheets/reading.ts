import { MEGABYTE, paperScore, Refusal, type UnreadRow } from '@online-classes/contract';
import { countBy, groupBy } from 'es-toolkit';
import { readTables } from '../../core/tables';

/** Ten thousand students take a quarter of it. */
const MAX_BYTES = 2 * MEGABYTE;

interface Student {
  id: string;
  name: string;
  rollNumber: string | null;
  enrolmentCode: string | null;
}

const HEADINGS = {
  rollNumber: /^(roll(no|num|number)?|रोल(नंबर|नं)?|अनुक्रमांक)$/,
  enrolmentCode: /^((enroll?ment|student)?code|कोड)$/,
  name: /^((students?|candidates?|full)?name|nameof(the)?(student|candidate)|student|(छात्रका|विद्यार्थीका)?नाम)$/,
  obtained: /^((total)?(marks?|score)(obtained|scored)|obtained(marks)?|प्राप्तांक)(outof)?\d*$/,
  total: /^((grand)?total(marks|score)?|कुल(अंक)?)(outof)?\d*$/,
  marks: /^(marks?|score|अंक)(outof)?\d*$/,
};
type Field = keyof typeof HEADINGS;

const IDENTIFIERS = ['rollNumber', 'enrolmentCode', 'name'] as const;

const squeezed = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** A spreadsheet makes 7 or 7.0 of the roll number 007. */
const comparable = (text: string | null) =>
  squeezed((text ?? '').replace(/\.0+$/, '')).replace(/^0+(?=.)/, '');

const fieldOf = (heading: string) =>
  (Object.keys(HEADINGS) as Field[]).find((field) =>
    HEADINGS[field].test(squeezed(heading.replace(/\(.*\)/, ''))),
  );

/** Beside "Marks obtained", "Total" is the maximum. Beside plain "Marks" it could be that or the sum. */
function scoreColumn(fields: (Field | undefined)[]) {
  const wanted: unknown[] = fields.includes('obtained') ? ['obtained'] : ['total', 'marks'];
  const [column, another] = fields.flatMap((field, index) => (wanted.includes(field) ? index : []));
  if (another !== undefined) throw new Refusal('marks_columns_ambiguous');
  return column;
}

function studentFinder(students: Student[]) {
  const indexes = IDENTIFIERS.map(
    (field) => new Map(Object.entries(groupBy(students, (student) => `=${comparable(student[field])}`))),
  );

  return (given: string[]): Student | UnreadRow['code'] => {
    const [roll = '', code = ''] = given;
    const found = given.flatMap((value, index) => {
      const matching = value && indexes[index]?.get(`=${comparable(value)}`);
      return matching ? [matching] : [];
    });
    if (found.length === 0) return 'student_unknown';
    // A namesake from elsewhere has another roll number or code.
    const agrees = (typed: string, own: string | null) =>
      !typed || !own || comparable(typed) === comparable(own);
    const [student, another] = found
      .reduce((common, matching) => common.filter((each) => matching.includes(each)))
      .filter(({ rollNumber, enrolmentCode }) => agrees(roll, rollNumber) && agrees(code, enrolmentCode));
    return another ? 'student_ambiguous' : (student ?? 'student_mismatch');
  };
}

/** Each row becomes an entry or is named in `unread`. No mark goes to a student by a guess. */
export async function readMarks(bytes: Uint8Array, students: Student[], maxScore: number) {
  if (bytes.length > MAX_BYTES) throw new Refusal('file_too_large');
  const find = studentFinder(students);
  const tables = await readTables(bytes, (cells) => new Set(cells.map(fieldOf).filter(Boolean)).size);
  const rows = tables.flatMap(({ headings, rows: own }) => {
    const fields = headings.map(fieldOf);
    const column = scoreColumn(fields);
    if (column === undefined || !IDENTIFIERS.some((field) => fields.includes(field))) return [];
    return own.map(({ number, cells }) => {
      const given = IDENTIFIERS.map((field) => cells[fields.indexOf(field)] ?? '');
      // An unquoted "12,5" spills into a cell that has no heading.
      const typed = [cells[column] ?? '', ...cells.slice(headings.length).filter(Boolean)].join();
      return {
        row: number,
        about: [...given, typed].filter(Boolean).join(', '),
        student: find(given),
        typed,
      };
    });
  });
  if (rows.length === 0) throw new Refusal('marks_columns_missing');

  const timesNamed = countBy(rows, ({ student }) => (typeof student === 'string' ? '' : student.id));
  const entries = [];
  const unread: UnreadRow[] = [];
  for (const { student, typed, ...row } of rows) {
    const score = paperScore(typed, maxScore);
    if (typeof student === 'string') unread.push({ ...row, code: student });
    else if (timesNamed[student.id] !== 1) unread.push({ ...row, code: 'student_repeated' });
    else if (score === undefined) unread.push({ ...row, code: 'marks_unreadable' });
    else entries.push({ studentId: student.id, score });
  }
  return { entries, unread };
}
