import { type Expression, sql, type SqlBool } from 'kysely';

/** Unlike `in (…)`, its text is the same for any number of ids, so it is prepared once. */
export const isAnyOf = (column: string, ids: readonly string[]) =>
  sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;

/** `in (query)` for a query of few rows. They are found first, so a page never walks a whole table in search of them. */
export const isAmong = (column: string, few: Expression<unknown>) =>
  sql<SqlBool>`${sql.ref(column)} = any(array${few})`;

/** True when any column holds the typed text, in any letter case, and when nothing was typed. */
export function matches(search: string | undefined, columns: string[]): Expression<SqlBool> {
  if (!search) return sql`true`;
  const tests = columns.map((column) => sql`strpos(lower(${sql.ref(column)}), lower(${search})) > 0`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

export const alphabetical = (column: string) => sql<string>`lower(${sql.ref(column)})`;
