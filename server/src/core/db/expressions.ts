import { type Expression, sql, type SqlBool } from 'kysely';

/** Unlike `in (…)`, its text is the same for any number of ids, so it is prepared once. */
export const isAnyOf = (column: string, ids: readonly string[]) =>
  sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;

/** `in (query)` for a query of few rows. They are found first, so a page never walks a whole table in search of them. */
export const isAmong = (column: string, few: Expression<unknown>) =>
  sql<SqlBool>`${sql.ref(column)} = any(array${few})`;

const matchingBy =
  (fold: 'lower' | 'folded') =>
  (search: string | undefined, columns: string[]): Expression<SqlBool> => {
    if (!search) return sql`true`;
    const plain = sql.raw(fold);
    const tests = columns.map((column) => sql`strpos(${plain}(${sql.ref(column)}), ${plain}(${search})) > 0`);
    return sql`(${sql.join(tests, sql` or `)})`;
  };

/** True when any column holds the typed text, in any letter case, and when nothing was typed. */
export const matches = matchingBy('lower');

/** It also overlooks accents, which would cost too much on long texts. */
export const nameMatches = matchingBy('folded');

export const alphabetical = (column: string) => sql<string>`lower(${sql.ref(column)})`;
