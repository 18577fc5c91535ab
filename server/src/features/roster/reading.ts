import {
  Email,
  MAX_ROSTER_ROWS,
  Paise,
  paiseIn,
  Phone,
  Refusal,
  type RosterProblem,
  RosterRefusal,
  ShortName,
} from '@online-classes/contract';
import { sumBy, uniq } from 'es-toolkit';
import { readTables, type Table } from '../../core/tables';
import { type Column, columnOf, RELATIVE_ORDER } from './headings';

export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

export interface RosterRow extends Contact {
  sheet: string;
  row: number;
  rollNumber: string | null;
  batch: string | null;
  group: string | null;
  /** Their name is empty where only a contact is given. */
  parent: Contact | null;
  concession: number | null;
  opening: number | null;
}

export type Roster = Awaited<ReturnType<typeof readRoster>>;

export const isRefused = ({ code }: RosterProblem) => RosterRefusal.safeParse(code).success;

const STANDS_FOR_NOTHING = /^([-–—.]*|n\/?a|n\.a\.?|nil|none|null|#n\/a)$/i;

/** "2500,50" and "12.500,00" can only have a decimal comma. "12,50" could as well be a slip for 12,500. */
const withDecimalPoint = (amount: string) =>
  /^(0|\d{3,}|\d{1,3}([. ]\d{3})+),\d{1,2}$/.test(amount)
    ? amount.replaceAll('.', '').replace(',', '.')
    : amount;

function readRow(
  sheet: string,
  columns: (Column | undefined)[],
  { number: row, cells }: Table['rows'][number],
) {
  const problems: RosterProblem[] = [];
  function report(code: RosterProblem['code'], value = '') {
    problems.push({ sheet, row, code, value: value.slice(0, 100) });
    return null;
  }

  /** Those of these columns that hold anything. Spreadsheets mark text as '0123 or ="0123". */
  const filled = (...wanted: Column[]) =>
    wanted
      .flatMap((column) => cells.filter((_, index) => columns[index] === column))
      .map((text) =>
        text
          .normalize('NFKC')
          .replace(/^'|^="(.*)"$/s, '$1')
          .replace(/[\s\u200b]+/g, ' ')
          .trim(),
      )
      .filter((text) => !STANDS_FOR_NOTHING.test(text));
  const cell = (...wanted: Column[]) => filled(...wanted)[0] ?? null;

  const short = (text: string | null) => text && (ShortName.safeParse(text).data ?? report('too_long', text));

  function phone(column: Column) {
    const typed = cell(column);
    if (!typed) return null;
    if (/^\d[.,]\d+e\+?\d+$/i.test(typed)) return report('phone_rounded', typed);
    const [first, second] = typed
      .replace(/[.,]0{1,2}$/, '')
      .replace(/,(?=\d{2,3}(,|$))/g, '')
      .split(/\s*[/,;]\s*/);
    if (second) report('second_phone', typed);
    return Phone.safeParse(first).data ?? report('phone_invalid', typed);
  }

  function email(column: Column) {
    const typed = cell(column);
    return typed && (Email.safeParse(typed.replace(/^mailto:/i, '')).data ?? report('email_invalid', typed));
  }

  function paise(column: Column) {
    const amounts = filled(column).filter((text) => paiseIn(text) !== 0);
    // They could be instalments to add up, or one could include the other.
    if (amounts.length > 1) return report('several_amounts', amounts.join(' · '));
    const typed = amounts[0] ?? cell(column);
    return typed === null
      ? null
      : (Paise.safeParse(paiseIn(withDecimalPoint(typed))).data ?? report('amount_invalid', typed));
  }

  function parent(): Contact | null {
    // One who can be reached comes before one who is only named.
    const who =
      RELATIVE_ORDER.find((each) => cell(`${each}Phone`, `${each}Email`)) ??
      RELATIVE_ORDER.find((each) => cell(`${each}Name`));
    if (!who) return null;
    const name =
      who === 'parent' ? cell('parentName', 'fatherName', 'motherName') : cell(`${who}Name`, 'parentName');
    return { name: short(name) ?? '', phone: phone(`${who}Phone`), email: email(`${who}Email`) };
  }

  const name =
    (cell('firstName') && cell('name')) ??
    [cell('firstName', 'name'), cell('middleName'), cell('lastName')].filter(Boolean).join(' ');
  if (!/[\p{L}\d]/u.test(name)) report('name_missing');
  else if (/^((grand|sub) ?)?total\b/i.test(name)) report('total_row', name);
  else if (cells.slice(columns.length).some(Boolean)) report('extra_cells', name);
  if (problems.length > 0) return { problems };

  const student: RosterRow = {
    sheet,
    row,
    name: short(name) ?? '',
    phone: phone('phone'),
    email: email('email'),
    rollNumber: short(cell('rollNumber', 'admissionNumber')?.replace(/^(\d+)\.0$/, '$1') ?? null),
    batch: short(cell(columns.includes('batch') ? 'batch' : 'class')),
    group: short(cell('group')),
    parent: parent(),
    concession: paise('concession'),
    opening: paise(cell('totalPaid') ? 'totalPaid' : 'paid'),
  };
  return { problems, student: problems.some(isRefused) ? undefined : student };
}

function headingsKnown(cells: string[]) {
  const columns = uniq(cells.flatMap((cell) => (cell.length < 60 && columnOf(cell)) || []));
  return columns.includes('name') || columns.includes('firstName') ? columns.length : 0;
}

/** Reads a roster with no database. Every row that is not empty becomes a student, or a problem that says why not. */
export async function readRoster(bytes: Uint8Array) {
  const tables = await readTables(bytes, headingsKnown);
  if (tables.length === 0) throw new Refusal('roster_has_no_names');
  if (sumBy(tables, ({ rows }) => rows.length) > MAX_ROSTER_ROWS) throw new Refusal('roster_too_long');

  const read = tables.flatMap(({ sheet, headings, rows }) => {
    const columns = headings.map(columnOf);
    return rows.map((row) => readRow(tables.length > 1 ? sheet : '', columns, row));
  });
  return {
    students: read.flatMap(({ student }) => student ?? []),
    problems: read.flatMap(({ problems }) => problems),
    ignoredColumns: uniq(
      tables.flatMap(({ headings }) => headings.filter((heading) => heading && !columnOf(heading))),
    ),
  };
}
