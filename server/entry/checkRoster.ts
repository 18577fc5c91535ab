import { readFile } from 'node:fs/promises';
import { type ErrorCode, MAX_ROSTER_ROWS, Refusal, rosterProblemsInEnglish } from '@online-classes/contract';
import { readRoster } from '../src/features/roster/reading';
import { stop } from './startup';

const CAUSES: Partial<Record<ErrorCode, string>> = {
  file_empty: 'it is empty',
  file_damaged: 'it is damaged or cut off',
  file_not_utf8: 'its text is not UTF-8. Save it as "CSV UTF-8" or as .xlsx',
  file_not_a_table: 'it is not a CSV or .xlsx file. Save it as .xlsx, with no password',
  file_quote_not_closed: 'a quotation mark is opened and never closed',
  file_unpacks_too_large: 'it unpacks to more than 150 MB',
  roster_has_no_names: 'no column is headed "Name", "Student name" or "First name"',
  roster_too_long: `it has more than ${MAX_ROSTER_ROWS} rows`,
};

export async function checkRoster(path: string) {
  const { students, problems } = await readFile(path)
    .then(readRoster)
    .catch((error: unknown) =>
      stop(
        `Could not read ${path}: ${(error instanceof Refusal && CAUSES[error.code]) || (error as Error).message}.`,
      ),
    );
  const report = {
    students: students.map(({ name, phone, email, rollNumber, batch, parent }) => ({
      name,
      phone,
      email,
      rollNumber,
      batch,
      parentName: parent?.name ? parent.name : null,
      parentPhone: parent?.phone ?? null,
    })),
    problems: problems.map(({ sheet, row, code, value }) => ({
      row,
      message: (sheet && `Sheet “${sheet}”: `) + rosterProblemsInEnglish[code](value),
    })),
  };
  console.log(JSON.stringify(report));
}
