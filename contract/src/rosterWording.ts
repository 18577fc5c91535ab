import type { RosterProblem } from './roster';

/** In English, for the app's catalogue and the command line alike. */
export const rosterProblemsInEnglish: Record<RosterProblem['code'], (value: string) => string> = {
  name_missing: () => 'There is no name.',
  too_long: (value) => `“${value}” is longer than 80 characters.`,
  phone_invalid: (value) => `“${value}” is not a 10-digit mobile number.`,
  phone_rounded: (value) =>
    `Excel has rounded a phone number to “${value}”. Format the column as Text and type it again.`,
  email_invalid: (value) => `“${value}” is not an e-mail address.`,
  amount_invalid: (value) => `“${value}” is not an amount in rupees. Write it like 12,500.`,
  several_amounts: (value) =>
    `What was paid or waived is in several columns (${value}). Put its total in one.`,
  extra_cells: () =>
    'The row has more cells than there are headings. A value may hold a comma that is not in quotes.',
  total_row: (value) => `“${value}” looks like a total, not a student.`,
  repeated: (row) =>
    `This is the same student as in row ${row}. If it is not, give each their own roll number and phone.`,
  batch_unknown: (value) => `There is no batch “${value}”. Choose a course for new batches.`,
  batch_ambiguous: (value) => `More than one course has a batch “${value}”. Choose the course.`,
  email_shared: (value) =>
    `${value} is given for more than one person, so it signs nobody in. Each gets a slip.`,
  second_phone: (value) => `Only the first number of “${value}” is kept.`,
  group_without_batch: (value) => `The group “${value}” is left out, since there is no batch.`,
  no_fee_plan: () => 'There is no fee plan yet. The amounts are kept, and set against the first invoices.',
  amount_already_used: () =>
    'A larger amount is already set against invoices, and stays. Reverse it on the invoice, then import again.',
};
